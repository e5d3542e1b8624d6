import {createStore} from 'zustand/vanilla';
import type {ConfirmationDialog} from '../../../src/adapters/Dialogs';
import type {FakePaymentChoice} from '../../stand-ins/FakePaymentSheet';

interface PromptChoice<Value> {
    value: Value;
    label: string;
    detail?: string;
    isDestructive?: boolean;
}

interface Prompt<Value> {
    layout: 'alert' | 'sheet';
    title: string;
    message: string;
    choices: PromptChoice<Value>[];
}

interface OpenPrompt extends Prompt<unknown> {
    selectChoice(choiceIndex: number): void;
}

/** The system's open dialogs and sheets, oldest first. */
export const promptStore = createStore<{prompts: OpenPrompt[]}>(() => ({prompts: []}));

function showPrompt<Value>(prompt: Prompt<Value>): Promise<Value> {
    return new Promise(resolve => {
        const openPrompt: OpenPrompt = {
            ...prompt,
            selectChoice(choiceIndex) {
                promptStore.setState(({prompts}) => ({prompts: prompts.filter(other => other !== openPrompt)}));
                resolve(prompt.choices[choiceIndex].value);
            },
        };
        promptStore.setState(({prompts}) => ({prompts: [...prompts, openPrompt]}));
    });
}

export function confirmAction(dialog: ConfirmationDialog): Promise<boolean> {
    return showPrompt({
        layout: 'alert',
        title: dialog.title,
        message: dialog.message,
        choices: [
            {value: true, label: dialog.confirmLabel, isDestructive: dialog.isDestructive},
            {value: false, label: dialog.cancelLabel},
        ],
    });
}

export function confirmSetting(settingName: string): Promise<boolean> {
    const message = `Turn on ${settingName} for Miette?`;
    return confirmAction({title: 'Settings', message, confirmLabel: 'Turn on', cancelLabel: 'Not now'});
}

export function confirmPasskey(ceremonyType: 'create' | 'get'): Promise<boolean> {
    const message = ceremonyType === 'create' ? 'Save a passkey for Miette?' : 'Sign in to Miette with your passkey?';
    return confirmAction({title: 'Passkey', message, confirmLabel: 'Continue', cancelLabel: 'Cancel'});
}

/** The last digits are those of Stripe's test cards with the same outcomes. */
export function choosePaymentOutcome(): Promise<FakePaymentChoice> {
    return showPrompt<FakePaymentChoice>({
        layout: 'sheet',
        title: 'Pay with a test card',
        message: 'No money is charged.',
        choices: [
            {value: 'succeeded', label: 'Visa •••• 4242', detail: 'Succeeds'},
            {value: 'declined', label: 'Visa •••• 0002', detail: 'Is declined'},
            {value: 'abandoned', label: 'Visa •••• 3220', detail: '3-D Secure is abandoned'},
            {value: 'cancelled', label: 'Cancel'},
        ],
    });
}
