import type {ReactElement} from 'react';
import {useDataProvider, useNotify} from 'react-admin';
import {useNavigate} from 'react-router-dom';
import {ConfirmDialog} from '../forms/FormDialog';
import {useI18n} from '../hooks/useI18n';
import {DialogButton} from './DialogButton';

interface DeleteRecordButtonProps {
    resource: string;
    id: string;
    name: string;
    /** Runs before the return to the list, which a dirty form would block. */
    onDeleted?: () => void;
}

export function DeleteRecordButton({resource, id, name, onDeleted}: DeleteRecordButtonProps): ReactElement {
    const {translate} = useI18n();
    const dataProvider = useDataProvider();
    const notify = useNotify();
    const navigate = useNavigate();

    async function deleteRecord(): Promise<void> {
        await dataProvider.delete(resource, {id});
        onDeleted?.();
        notify('common.deleted', {type: 'success'});
        await navigate(`/${resource}`);
    }

    return (
        <DialogButton
            variant="text"
            renderDialog={closeDialog => (
                <ConfirmDialog
                    title={translate('common.deleteTitle', {name})}
                    message={translate('common.deleteHint')}
                    submitLabel={translate('common.delete')}
                    onConfirm={deleteRecord}
                    onClose={closeDialog}
                />
            )}>
            {translate('common.delete')}
        </DialogButton>
    );
}
