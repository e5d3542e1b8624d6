import {type ComponentType, type ReactElement, useEffect, useState} from 'react';
import {Navigation} from 'react-native-navigation';

/** Resolves when the modal whose root layout is `modalId` has been dismissed, also by Android's back button. */
export function waitForDismissal(modalId: string): Promise<void> {
    return new Promise(resolve => {
        const subscription = Navigation.events().registerModalDismissedListener(({componentId}) => {
            if (componentId === modalId) {
                subscription.remove();
                resolve();
            }
        });
    });
}

/**
 * Unmounts `Screen` when its `dismissal` prop resolves. iOS unmounts a dismissed modal only when UIKit deallocates its
 * view controller, and the action that Sign-in interrupted must not wait for that.
 */
export function addUnmountOnDismissal<Props extends object>(Screen: ComponentType<Props>): ComponentType<Props> {
    return function DismissibleScreen(props: Props & {dismissal?: Promise<void>}): ReactElement | null {
        const [isDismissed, setIsDismissed] = useState(false);
        useEffect(() => {
            void props.dismissal?.then(() => setIsDismissed(true));
        }, [props.dismissal]);
        return isDismissed ? null : <Screen {...props} />;
    };
}
