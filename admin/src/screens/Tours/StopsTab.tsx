import {MAX_STOP_COUNT} from '@miette/domain/operator';
import DownIcon from '@mui/icons-material/ArrowDownward';
import UpIcon from '@mui/icons-material/ArrowUpward';
import DeleteIcon from '@mui/icons-material/DeleteOutline';
import ErrorIcon from '@mui/icons-material/ErrorOutline';
import {Card, ListItemButton, ListItemText, Stack} from '@mui/material';
import {useState, type ReactElement} from 'react';
import {useFieldArray, useFormState, useWatch} from 'react-hook-form';
import {AddButton, TooltipButton} from '../../components/buttons';
import {Columns} from '../../components/Columns';
import {EmptyState} from '../../components/QueryView';
import {ConfirmDialog} from '../../forms/FormDialog';
import {FieldError} from '../../forms/SchemaForm';
import {useIsUploading} from '../../forms/UploadButton';
import {useI18n} from '../../hooks/useI18n';
import {StopEditor} from './StopEditor';
import {StopNumber} from './StopNumber';
import {createEmptyStop, type TourFormValues} from './tourFormValues';

interface StopListItemProps {
    index: number;
    isSelected: boolean;
    onClick: () => void;
}

function StopListItem({index, isSelected, onClick}: StopListItemProps): ReactElement {
    const {translate, selectText} = useI18n();
    const {name, type} = useWatch<TourFormValues, `stops.${number}`>({name: `stops.${index}`});
    const hasError = useFormState<TourFormValues>().errors.stops?.[index] !== undefined;
    return (
        <ListItemButton selected={isSelected} onClick={onClick} sx={{gap: 1, px: 1, py: 0, borderRadius: 1.5}}>
            <StopNumber index={index} isHighlighted={isSelected} />
            <ListItemText
                primary={selectText(name)}
                secondary={translate(`tours.stopTypes.${type}`)}
                slotProps={{primary: {noWrap: true}}}
            />
            {hasError && <ErrorIcon color="error" fontSize="small" titleAccess={translate('tours.stopHasErrors')} />}
        </ListItemButton>
    );
}

interface StopsTabProps {
    stopIndex: number;
    onSelectStop: (stopIndex: number) => void;
}

export function StopsTab({stopIndex, onSelectStop}: StopsTabProps): ReactElement {
    const {translate} = useI18n();
    const {fields, append, move, remove} = useFieldArray<TourFormValues, 'stops'>({name: 'stops'});
    const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
    const isUploading = useIsUploading();
    const selectedIndex = Math.min(stopIndex, fields.length - 1);

    function addStop(): void {
        append(createEmptyStop(), {shouldFocus: false});
        onSelectStop(fields.length);
    }

    function moveSelectedStop(targetIndex: number): void {
        move(selectedIndex, targetIndex);
        onSelectStop(targetIndex);
    }

    const stopActions = (
        <Stack direction="row" inert={isUploading}>
            <TooltipButton
                label={translate('tours.moveStopEarlier')}
                icon={UpIcon}
                disabled={selectedIndex === 0}
                onClick={() => moveSelectedStop(selectedIndex - 1)}
            />
            <TooltipButton
                label={translate('tours.moveStopLater')}
                icon={DownIcon}
                disabled={selectedIndex === fields.length - 1}
                onClick={() => moveSelectedStop(selectedIndex + 1)}
            />
            <TooltipButton
                label={translate('tours.removeStop')}
                icon={DeleteIcon}
                onClick={() => setIsConfirmingRemoval(true)}
            />
        </Stack>
    );

    // The keys include the index, because the inputs of a moved stop must register under their new names.
    return (
        <Columns template="264px 1fr" gap={3}>
            <Card
                component="section"
                inert={isUploading}
                aria-label={translate('tours.fields.stops')}
                sx={{p: 1, position: {md: 'sticky'}, top: 16, maxHeight: 'calc(100vh - 120px)', overflowY: 'auto'}}>
                {fields.map((field, index) => (
                    <StopListItem
                        key={`${field.id}.${index}`}
                        index={index}
                        isSelected={index === selectedIndex}
                        onClick={() => onSelectStop(index)}
                    />
                ))}
                <AddButton fullWidth size="large" disabled={fields.length >= MAX_STOP_COUNT} onClick={addStop}>
                    {translate('tours.addStop')}
                </AddButton>
                <FieldError name="stops" />
            </Card>
            {fields.length === 0 ? (
                <EmptyState title={translate('tours.noStopsTitle')} hint={translate('tours.noStopsHint')} />
            ) : (
                <StopEditor
                    key={`${fields[selectedIndex].id}.${selectedIndex}`}
                    stopIndex={selectedIndex}
                    actions={stopActions}
                />
            )}
            {isConfirmingRemoval && (
                <ConfirmDialog
                    title={translate('tours.removeStopTitle', {number: selectedIndex + 1})}
                    message={translate('tours.removeStopHint')}
                    submitLabel={translate('tours.removeStop')}
                    onConfirm={async () => remove(selectedIndex)}
                    onClose={() => setIsConfirmingRemoval(false)}
                />
            )}
        </Columns>
    );
}
