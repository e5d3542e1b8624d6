import {editableTourSchema, type EditableTour} from '@miette/domain/operator';
import {useState} from 'react';
import {useNotify} from 'react-admin';
import {useForm, type ResolverResult, type UseFormReturn} from 'react-hook-form';
import {useNavigate} from 'react-router-dom';
import {requestJson} from '../../api/apiClient';
import {convertToFieldErrors} from '../../forms/fieldProblems';
import {useI18n} from '../../hooks/useI18n';
import {hasErrorCode} from '../../utils/CodedError';
import {mergeTourChanges, type FieldConflict} from './mergeTourChanges';
import {convertToFormValues, convertToTourInput, createEmptyTour, type TourFormValues} from './tourFormValues';
import {listTourProblems} from './tourProblems';

interface TourEditorState {
    form: UseFormReturn<TourFormValues>;
    /** The version that the next save replaces. Null for a new tour. */
    savedTour: EditableTour | null;
    conflicts: FieldConflict[];
    dismissConflict: (conflict: FieldConflict) => void;
    saveTour: (values: TourFormValues) => Promise<void>;
}

export function useTourEditor(initialTour: EditableTour | null): TourEditorState {
    const i18n = useI18n();
    const notify = useNotify();
    const navigate = useNavigate();
    const [savedTour, setSavedTour] = useState(initialTour);
    const [conflicts, setConflicts] = useState<FieldConflict[]>([]);
    const form = useForm<TourFormValues>({
        defaultValues: initialTour ? convertToFormValues(initialTour) : createEmptyTour(),
        resolver: (values): ResolverResult<TourFormValues> => {
            const problems = listTourProblems(values, i18n);
            return problems.length === 0
                ? {values, errors: {}}
                : {values: {}, errors: convertToFieldErrors<TourFormValues>(problems)};
        },
    });

    function adoptTour(tour: EditableTour): void {
        setSavedTour(tour);
        form.reset(convertToFormValues(tour));
    }

    async function mergeRemoteChanges(baseTour: EditableTour): Promise<void> {
        const remoteTour = await requestJson(editableTourSchema, 'GET', `/tours/${baseTour.id}`);
        const merge = mergeTourChanges({
            base: convertToFormValues(baseTour),
            local: form.getValues(),
            remote: convertToFormValues(remoteTour),
        });
        adoptTour(remoteTour);
        form.reset(merge.values, {keepDefaultValues: true});
        setConflicts(merge.conflicts);
    }

    async function updateTour(baseTour: EditableTour, values: TourFormValues): Promise<void> {
        const body = {...convertToTourInput(values), revision: baseTour.revision};
        try {
            adoptTour(await requestJson(editableTourSchema, 'PUT', `/tours/${baseTour.id}`, body));
        } catch (error) {
            if (hasErrorCode(error, 'edit_conflict')) {
                await mergeRemoteChanges(baseTour);
            }
            throw error;
        }
    }

    async function createTour(values: TourFormValues): Promise<void> {
        const tour = await requestJson(editableTourSchema, 'POST', '/tours', convertToTourInput(values));
        adoptTour(tour);
        await navigate(`/tours/${tour.id}`, {replace: true});
    }

    return {
        form,
        savedTour,
        conflicts,
        dismissConflict: conflict => setConflicts(conflicts.filter(other => other !== conflict)),
        async saveTour(values) {
            await (savedTour ? updateTour(savedTour, values) : createTour(values));
            notify(`tours.saved.${values.status}`, {type: 'success'});
        },
    };
}
