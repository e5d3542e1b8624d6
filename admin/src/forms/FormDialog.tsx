import {Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {useForm, type FieldValues} from 'react-hook-form';
import {useI18n} from '../hooks/useI18n';
import {SchemaForm, SubmitButton, SubmitError, type SchemaFormProps} from './SchemaForm';
import {useReportUnsavedChanges} from './unsavedChangesStore';

interface FormDialogProps<Values extends FieldValues> extends SchemaFormProps<Values> {
    title: string;
    submitLabel: string;
    onClose: () => void;
}

export function FormDialog<Values extends FieldValues>(props: FormDialogProps<Values>): ReactElement {
    const {title, submitLabel, form, onSubmit, onClose, children} = props;
    const {translate} = useI18n();
    const {isDirty, isSubmitting} = form.formState;
    useReportUnsavedChanges(isDirty);

    async function submitAndClose(values: Values): Promise<void> {
        await onSubmit(values);
        onClose();
    }

    return (
        // A backdrop click or Escape must not discard a dirty form.
        <Dialog
            open
            fullWidth
            maxWidth="sm"
            disableRestoreFocus
            onClose={isDirty || isSubmitting ? undefined : onClose}>
            <SchemaForm form={form} onSubmit={submitAndClose}>
                <DialogTitle>{title}</DialogTitle>
                <DialogContent>
                    <Stack spacing={2.5}>
                        {children}
                        <SubmitError />
                    </Stack>
                </DialogContent>
                <DialogActions>
                    <Button disabled={isSubmitting} onClick={onClose}>
                        {translate('common.cancel')}
                    </Button>
                    <SubmitButton>{submitLabel}</SubmitButton>
                </DialogActions>
            </SchemaForm>
        </Dialog>
    );
}

interface ConfirmDialogProps {
    title: string;
    message: string;
    submitLabel: string;
    onConfirm: () => Promise<unknown>;
    onClose: () => void;
}

export function ConfirmDialog({message, onConfirm, ...dialogProps}: ConfirmDialogProps): ReactElement {
    const form = useForm();
    return (
        <FormDialog form={form} onSubmit={onConfirm} {...dialogProps}>
            <Typography>{message}</Typography>
        </FormDialog>
    );
}
