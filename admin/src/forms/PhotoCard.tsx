import {mediaSchema, mediaUpdateSchema, type Media} from '@miette/domain/operator';
import {Box, Card, Stack, Typography} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {sendOperatorRequest} from '../api/apiClient';
import {DialogButton} from '../components/DialogButton';
import {QueryView} from '../components/QueryView';
import {useI18n} from '../hooks/useI18n';
import {useOperatorQuery} from '../hooks/useOperatorQuery';
import {useReportSuccess} from '../hooks/useReportSuccess';
import {FormDialog} from './FormDialog';
import {StringInput} from './StringInput';
import {useSchemaForm} from './useSchemaForm';

function CreditDialog({photo, onClose}: {photo: Media; onClose: () => void}): ReactElement {
    const {translate} = useI18n();
    const reportSuccess = useReportSuccess();
    const form = useSchemaForm(mediaUpdateSchema, {credit: photo.credit ?? ''});

    async function saveCredit(values: {credit: string}): Promise<void> {
        await sendOperatorRequest('PUT', `/media/${photo.id}`, values);
        reportSuccess('common.saved');
    }

    return (
        <FormDialog
            title={translate('uploads.creditTitle')}
            submitLabel={translate('common.save')}
            form={form}
            onSubmit={saveCredit}
            onClose={onClose}>
            <Typography>{translate('uploads.creditHint')}</Typography>
            <StringInput source="credit" label={translate('uploads.credit')} autoFocus />
        </FormDialog>
    );
}

interface PhotoCardProps {
    photoId: string;
    label: string;
    actions: ReactNode;
}

export function PhotoCard({photoId, label, actions}: PhotoCardProps): ReactElement {
    const {translate} = useI18n();
    const query = useOperatorQuery(mediaSchema, `/media/${photoId}`);
    return (
        <Card sx={{width: 232, borderRadius: 1.5}}>
            <QueryView query={query}>
                {photo => (
                    <>
                        <Box
                            component="img"
                            src={photo.url}
                            alt={label}
                            sx={{display: 'block', width: '100%', height: 144, objectFit: 'cover'}}
                        />
                        <Box sx={{px: 1.5, pt: 1}}>
                            <Typography variant="h3">{label}</Typography>
                            <Typography variant="body2" color="textSecondary" noWrap>
                                {photo.credit ?? translate('uploads.noCredit')}
                            </Typography>
                        </Box>
                        <Stack direction="row" sx={{alignItems: 'center', p: 0.5}}>
                            <DialogButton
                                variant="text"
                                sx={{mr: 'auto'}}
                                renderDialog={closeDialog => <CreditDialog photo={photo} onClose={closeDialog} />}>
                                {translate('uploads.credit')}
                            </DialogButton>
                            {actions}
                        </Stack>
                    </>
                )}
            </QueryView>
        </Card>
    );
}
