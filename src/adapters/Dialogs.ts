export interface ConfirmationDialog {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel: string;
    isDestructive?: boolean;
}

export interface Dialogs {
    /** Resolves with false when the dialog is cancelled or dismissed. */
    confirmAction(dialog: ConfirmationDialog): Promise<boolean>;
}
