import {useState, type ReactElement} from 'react';
import markUrl from '../../../assets/artwork/mark.svg?url';
import type {FakeNotificationScheduler, ScheduledNotification} from '../../stand-ins/FakeNotificationScheduler';
import {usePolledValue} from '../usePolledValue';

/** Shows the newest delivered notification until it is pressed. */
export function NotificationBanner({scheduler}: {scheduler: FakeNotificationScheduler}): ReactElement | null {
    const notification = usePolledValue(() => scheduler.listDelivered().at(-1));
    const [dismissedNotification, setDismissedNotification] = useState<ScheduledNotification>();
    if (!notification || notification === dismissedNotification) {
        return null;
    }
    return (
        <button className="notification" onClick={() => setDismissedNotification(notification)}>
            <img src={markUrl} alt="" />
            <span>
                <strong>{notification.title}</strong>
                {notification.body}
            </span>
        </button>
    );
}
