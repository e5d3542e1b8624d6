import {Button, Card, Dialog, DialogContent, DialogTitle, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {set, useFormContext} from 'react-hook-form';
import {Columns} from '../../components/Columns';
import {useI18n} from '../../hooks/useI18n';
import {describeFieldValue} from './describeFieldValue';
import type {FieldConflict} from './mergeTourChanges';
import type {StopFormValues} from './tourFormValues';
import {describeField} from './tourProblems';

interface VersionCardProps {
    value: unknown;
    buttonLabel: string;
    onChoose: () => void;
}

function VersionCard({value, buttonLabel, onChoose}: VersionCardProps): ReactElement {
    const i18n = useI18n();
    return (
        <Card sx={{p: 2, display: 'grid', alignContent: 'space-between', justifyItems: 'start'}}>
            <Typography sx={{mb: 1.5, whiteSpace: 'pre-wrap'}}>
                {describeFieldValue(value, i18n) || i18n.translate('tours.conflict.emptyValue')}
            </Typography>
            <Button variant="outlined" onClick={onChoose}>
                {buttonLabel}
            </Button>
        </Card>
    );
}

function ConflictChoice({conflict, onResolve}: {conflict: FieldConflict; onResolve: () => void}): ReactElement {
    const i18n = useI18n();
    const {getValues, reset} = useFormContext();
    const stopIndex = getValues('stops').findIndex((stop: StopFormValues) => stop.id === conflict.stopId);
    const path = conflict.stopId === null ? conflict.path : `stops.${stopIndex}.${conflict.path}`;

    function acceptRemoteValue(): void {
        const values = structuredClone(getValues());
        set(values, path, conflict.remoteValue);
        // Unlike `setValue`, `reset` also updates the field arrays inside the value.
        reset(values, {keepDefaultValues: true, keepErrors: true});
        onResolve();
    }

    return (
        <Stack spacing={1}>
            <Typography variant="h3">{describeField(path, i18n)}</Typography>
            <Columns alignItems="stretch">
                <VersionCard
                    value={getValues(path)}
                    buttonLabel={i18n.translate('tours.conflict.keepLocal')}
                    onChoose={onResolve}
                />
                <VersionCard
                    value={conflict.remoteValue}
                    buttonLabel={i18n.translate('tours.conflict.keepRemote')}
                    onChoose={acceptRemoteValue}
                />
            </Columns>
        </Stack>
    );
}

interface ConflictDialogProps {
    conflicts: FieldConflict[];
    onResolve: (conflict: FieldConflict) => void;
}

/** Stays open until the operator has chosen a version of each field that both operators changed. */
export function ConflictDialog({conflicts, onResolve}: ConflictDialogProps): ReactElement {
    const {translate} = useI18n();
    return (
        <Dialog open={conflicts.length > 0} fullWidth maxWidth="md">
            <DialogTitle>{translate('tours.conflict.title')}</DialogTitle>
            <DialogContent>
                <Stack spacing={3}>
                    <Typography>{translate('tours.conflict.hint')}</Typography>
                    {conflicts.map(conflict => (
                        <ConflictChoice
                            key={`${conflict.stopId}.${conflict.path}`}
                            conflict={conflict}
                            onResolve={() => onResolve(conflict)}
                        />
                    ))}
                </Stack>
            </DialogContent>
        </Dialog>
    );
}
