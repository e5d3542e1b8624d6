import type {TourStatus} from '@miette/domain';
import {tourInputSchema, type EditableTour} from '@miette/domain/operator';
import CheckIcon from '@mui/icons-material/CheckCircleOutline';
import ChecklistIcon from '@mui/icons-material/Checklist';
import {Box, Button, ListItemText, Menu, MenuItem, Stack, Typography} from '@mui/material';
import {useEffect, useState, type ReactElement} from 'react';
import {useFormContext, useFormState, useWatch} from 'react-hook-form';
import type {FieldProblem} from '../../forms/fieldProblems';
import {SaveBar} from '../../forms/SaveBar';
import {SubmitButton} from '../../forms/SchemaForm';
import {useI18n} from '../../hooks/useI18n';
import {ClosedDaysAlert} from './ClosedDaysAlert';
import {StaleDirectionsAlert} from './StaleDirectionsAlert';
import type {TourFormValues} from './tourFormValues';
import {describeField, listTourProblems} from './tourProblems';

function PublicationChecklist({onSelectProblem}: {onSelectProblem: (problem: FieldProblem) => void}): ReactElement {
    const i18n = useI18n();
    const {trigger} = useFormContext<TourFormValues>();
    const {isSubmitted} = useFormState();
    const [anchor, setAnchor] = useState<HTMLElement | null>(null);
    const problems = useWatch({
        compute: (values: TourFormValues) => listTourProblems({...values, status: 'published'}, i18n),
    });

    // react-hook-form revalidates only the edited field, but importing a route can also fix a stop's position.
    useEffect(() => {
        if (isSubmitted) {
            // Without field names, `trigger` would also clear the error of a failed save.
            void trigger(tourInputSchema.keyof().options);
        }
    }, [problems, isSubmitted, trigger]);

    if (problems.length === 0) {
        return (
            <Stack direction="row" spacing={1} sx={{alignItems: 'center', color: 'success.main'}}>
                <CheckIcon fontSize="small" />
                <Typography variant="button">{i18n.translate('tours.complete')}</Typography>
            </Stack>
        );
    }
    return (
        <>
            <Button color="warning" startIcon={<ChecklistIcon />} onClick={event => setAnchor(event.currentTarget)}>
                {i18n.translate('tours.problemCount', {smart_count: problems.length})}
            </Button>
            <Menu
                open={anchor !== null}
                anchorEl={anchor}
                anchorOrigin={{vertical: 'top', horizontal: 'left'}}
                transformOrigin={{vertical: 'bottom', horizontal: 'left'}}
                sx={{maxHeight: 560}}
                onClick={() => setAnchor(null)}
                onClose={() => setAnchor(null)}>
                {problems.map(({path, message}) => (
                    <MenuItem key={path} onClick={() => onSelectProblem({path, message})}>
                        <ListItemText primary={describeField(path, i18n)} secondary={message} />
                    </MenuItem>
                ))}
            </Menu>
        </>
    );
}

function TourAlerts({savedTour}: {savedTour: EditableTour}): ReactElement {
    return (
        <>
            {/* The key refetches the bookings after each save. */}
            <ClosedDaysAlert key={savedTour.revision} tourId={savedTour.id} />
            <StaleDirectionsAlert savedStops={savedTour.stops} />
        </>
    );
}

interface TourSaveBarProps {
    savedTour: EditableTour | null;
    onSelectProblem: (problem: FieldProblem) => void;
}

export function TourSaveBar({savedTour, onSelectProblem}: TourSaveBarProps): ReactElement {
    const {translate} = useI18n();
    const {setValue} = useFormContext<TourFormValues>();
    const isPublished = savedTour?.status === 'published';
    const currentStatus: TourStatus = isPublished ? 'published' : 'draft';
    const otherStatus: TourStatus = isPublished ? 'draft' : 'published';
    return (
        <SaveBar alerts={savedTour && <TourAlerts savedTour={savedTour} />}>
            <Box sx={{mr: 'auto'}}>
                <PublicationChecklist onSelectProblem={onSelectProblem} />
            </Box>
            {/* Enter in a field clicks the first submit button, which must leave the status as it is. */}
            <SubmitButton sx={{order: 1}} onClick={() => setValue('status', currentStatus)}>
                {translate(isPublished ? 'tours.saveChanges' : 'tours.saveDraft')}
            </SubmitButton>
            <SubmitButton variant="outlined" onClick={() => setValue('status', otherStatus)}>
                {translate(isPublished ? 'tours.unpublish' : 'tours.publish')}
            </SubmitButton>
        </SaveBar>
    );
}
