import {idSchema, priceTierSchema} from '@miette/domain';
import {Button, Card, Dialog, DialogContent, DialogTitle, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {Columns} from '../../components/Columns';
import {useI18n, type I18n} from '../../hooks/useI18n';
import type {FieldConflict} from './mergeTourChanges';
import type {StopFormValues} from './tourFormValues';
import {describeField} from './tourProblems';

function describeValue(value: unknown, {translate, formatPrice}: I18n): string {
    if (value === null || value === '') {
        return translate('tours.conflict.emptyValue');
    }
    if (typeof value !== 'object' && !idSchema.safeParse(value).success) {
        return String(value);
    }
    const priceTiers = priceTierSchema.array().min(1).safeParse(value).data;
    if (!priceTiers) {
        return translate('tours.conflict.nonTextValue');
    }
    return priceTiers
        .map(tier =>
            translate('tours.conflict.priceTier', {
                smart_count: tier.minParty,
                price: formatPrice(tier.pricePerPersonCents),
            }),
        )
        .join('\n');
}

interface VersionCardProps {
    value: unknown;
    buttonLabel: string;
    onChoose: () => void;
}

function VersionCard({value, buttonLabel, onChoose}: VersionCardProps): ReactElement {
    const i18n = useI18n();
    return (
        <Card sx={{p: 2}}>
            <Typography sx={{mb: 1.5, whiteSpace: 'pre-wrap'}}>{describeValue(value, i18n)}</Typography>
            <Button variant="outlined" onClick={onChoose}>
                {buttonLabel}
            </Button>
        </Card>
    );
}

function ConflictChoice({conflict, onResolve}: {conflict: FieldConflict; onResolve: () => void}): ReactElement {
    const i18n = useI18n();
    const {getValues, setValue} = useFormContext();
    const stopIndex = getValues('stops').findIndex((stop: StopFormValues) => stop.id === conflict.stopId);
    const path = conflict.stopId === null ? conflict.path : `stops.${stopIndex}.${conflict.path}`;

    function acceptRemoteValue(): void {
        setValue(path, conflict.remoteValue, {shouldDirty: true});
        onResolve();
    }

    return (
        <Stack spacing={1}>
            <Typography variant="h3">{describeField(path, i18n)}</Typography>
            <Columns>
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
