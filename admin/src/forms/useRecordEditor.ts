import {without} from 'es-toolkit';
import {useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {dataProvider} from '../api/dataProvider';
import {hasErrorCode} from '../utils/CodedError';
import {mergeChanges, type FieldConflict, type MergeResult, type Versions} from './mergeChanges';

interface RevisedRecord {
    id: string;
    revision: number;
}

interface RecordEditorOptions<Saved, Values extends FieldValues> {
    resource: string;
    /** Null for a new record. Read once, so that a refetch cannot advance `revision` under older form values. */
    initialRecord: Saved | null;
    form: UseFormReturn<Values>;
    convertToFormValues: (record: Saved) => Values;
    mergeVersions?: (versions: Versions<Values>) => MergeResult<Values>;
}

export interface RecordEditor<Saved> {
    /** The version that the next save replaces. */
    savedRecord: Saved | null;
    conflicts: FieldConflict[];
    dismissConflict: (conflict: FieldConflict) => void;
    /** On `edit_conflict`, merges the other operator's changes into the form and rethrows. */
    saveRecord: (input: object) => Promise<Saved>;
}

export function useRecordEditor<Saved extends RevisedRecord, Values extends FieldValues>(
    options: RecordEditorOptions<Saved, Values>,
): RecordEditor<Saved> {
    const {resource, initialRecord, form, convertToFormValues, mergeVersions = mergeChanges} = options;
    const [savedRecord, setSavedRecord] = useState(initialRecord);
    const [conflicts, setConflicts] = useState<FieldConflict[]>([]);

    function resetToRecord(record: Saved): void {
        setSavedRecord(record);
        form.reset(convertToFormValues(record));
    }

    async function mergeRemoteChanges(baseRecord: Saved): Promise<void> {
        const {data: remoteRecord} = await dataProvider.getOne<Saved>(resource, {id: baseRecord.id});
        const merge = mergeVersions({
            base: convertToFormValues(baseRecord),
            local: form.getValues(),
            remote: convertToFormValues(remoteRecord),
        });
        resetToRecord(remoteRecord);
        form.reset(merge.values, {keepDefaultValues: true});
        setConflicts(merge.conflicts);
    }

    async function updateRecord(baseRecord: Saved, input: object): Promise<{data: Saved}> {
        const {id, revision} = baseRecord;
        try {
            return await dataProvider.update(resource, {id, data: {...input, revision}, previousData: baseRecord});
        } catch (error) {
            if (hasErrorCode(error, 'edit_conflict')) {
                await mergeRemoteChanges(baseRecord);
            }
            throw error;
        }
    }

    return {
        savedRecord,
        conflicts,
        dismissConflict: conflict => setConflicts(without(conflicts, conflict)),
        async saveRecord(input) {
            const {data: record} = savedRecord
                ? await updateRecord(savedRecord, input)
                : await dataProvider.create<Saved, Saved>(resource, {data: input});
            resetToRecord(record);
            return record;
        },
    };
}
