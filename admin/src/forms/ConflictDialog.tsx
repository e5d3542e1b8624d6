import {idSchema} from '@miette/domain';
import {Button, Card, Dialog, DialogContent, DialogTitle, Stack, Typography} from '@mui/material';
import {isPlainObject} from 'es-toolkit';
import type {ReactElement} from 'react';
import {set, useFormContext} from 'react-hook-form';
import {Columns} from '../components/Columns';
import {useI18n, type I18n} from '../hooks/useI18n';
import type {FieldConflict} from './mergeChanges';

/** Photos, audio and shops, which are ids, have no text form. */
export function describeScalarValue(value: unknown, {translate}: I18n): string {
    return isPlainObject(value) || idSchema.safeParse(value).success
        ? translate('conflict.nonTextValue')
        : String(value ?? '');
}

interface VersionCardProps {
    text: string;
    buttonLabel: string;
    onChoose: () => void;
}

function VersionCard({text, buttonLabel, onChoose}: VersionCardProps): ReactElement {
    const {translate} = useI18n();
    return (
        <Card sx={{p: 2, display: 'grid', alignContent: 'space-between'}}>
            <Typography sx={{mb: 1.5, maxHeight: '45vh', overflowY: 'auto', whiteSpace: 'pre-wrap'}}>
                {text || translate('conflict.emptyValue')}
            </Typography>
            <Button variant="outlined" sx={{justifySelf: 'start'}} onClick={onChoose}>
                {buttonLabel}
            </Button>
        </Card>
    );
}

interface ConflictDialogProps {
    conflicts: FieldConflict[];
    describeField: (path: string, i18n: I18n) => string;
    describeValue: (value: unknown, i18n: I18n) => string;
    onResolve: (conflict: FieldConflict) => void;
}

/** Stays open until the operator has chosen a version of each field that both operators changed. */
export function ConflictDialog({
    conflicts,
    describeField,
    describeValue,
    onResolve,
}: ConflictDialogProps): ReactElement {
    const i18n = useI18n();
    const {getValues, reset} = useFormContext();

    function acceptRemoteValue(conflict: FieldConflict): void {
        const values = structuredClone(getValues());
        set(values, conflict.path, conflict.remoteValue);
        // Unlike `setValue`, `reset` also updates the field arrays inside the value.
        reset(values, {keepDefaultValues: true, keepErrors: true});
        onResolve(conflict);
    }

    return (
        <Dialog open={conflicts.length > 0} fullWidth maxWidth="md">
            <DialogTitle>{i18n.translate('conflict.title')}</DialogTitle>
            <DialogContent>
                <Stack spacing={3}>
                    <Typography>{i18n.translate('conflict.hint')}</Typography>
                    {conflicts.map(conflict => (
                        <Stack key={conflict.path} spacing={1}>
                            <Typography variant="h3">{describeField(conflict.path, i18n)}</Typography>
                            <Columns alignItems="stretch">
                                <VersionCard
                                    text={describeValue(getValues(conflict.path), i18n)}
                                    buttonLabel={i18n.translate('conflict.keepLocal')}
                                    onChoose={() => onResolve(conflict)}
                                />
                                <VersionCard
                                    text={describeValue(conflict.remoteValue, i18n)}
                                    buttonLabel={i18n.translate('conflict.keepRemote')}
                                    onChoose={() => acceptRemoteValue(conflict)}
                                />
                            </Columns>
                        </Stack>
                    ))}
                </Stack>
            </DialogContent>
        </Dialog>
    );
}
