import {EntitySchema} from 'typeorm';
import {DATETIME, PRIMARY_STRING} from './columns';

/** A process locks a job's row for as long as it runs the job. */
export interface JobScheduleRecord {
    name: string;
    nextRunAt: Date;
}

export const JobScheduleEntity = new EntitySchema<JobScheduleRecord>({
    name: 'job_schedules',
    columns: {
        name: PRIMARY_STRING,
        nextRunAt: DATETIME,
    },
});
