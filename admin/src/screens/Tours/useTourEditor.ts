import type {EditableTour} from '@miette/domain/operator';
import {useNotify} from 'react-admin';
import {useForm, type ResolverResult, type UseFormReturn} from 'react-hook-form';
import {useNavigate} from 'react-router-dom';
import {convertToFieldErrors} from '../../forms/fieldProblems';
import {useRecordEditor, type RecordEditor} from '../../forms/useRecordEditor';
import {useI18n} from '../../hooks/useI18n';
import {mergeTourChanges} from './mergeTourChanges';
import {convertToFormValues, convertToTourInput, createEmptyTour, type TourFormValues} from './tourFormValues';
import {listTourProblems} from './tourProblems';

interface TourEditorState extends Omit<RecordEditor<EditableTour>, 'saveRecord'> {
    form: UseFormReturn<TourFormValues>;
    saveTour: (values: TourFormValues) => Promise<void>;
}

export function useTourEditor(initialTour: EditableTour | null): TourEditorState {
    const i18n = useI18n();
    const notify = useNotify();
    const navigate = useNavigate();
    const form = useForm<TourFormValues>({
        defaultValues: initialTour ? convertToFormValues(initialTour) : createEmptyTour(),
        resolver: (values): ResolverResult<TourFormValues> => {
            const problems = listTourProblems(values, i18n);
            return problems.length === 0
                ? {values, errors: {}}
                : {values: {}, errors: convertToFieldErrors<TourFormValues>(problems)};
        },
    });

    const {saveRecord, ...editor} = useRecordEditor({
        resource: 'tours',
        initialRecord: initialTour,
        form,
        convertToFormValues,
        mergeVersions: mergeTourChanges,
    });

    async function saveTour(values: TourFormValues): Promise<void> {
        const tour = await saveRecord(convertToTourInput(values));
        notify(`tours.saved.${values.status}`, {type: 'success'});
        if (!initialTour) {
            await navigate(`/tours/${tour.id}`, {replace: true});
        }
    }

    return {...editor, form, saveTour};
}
