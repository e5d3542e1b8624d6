import {setTimeout as waitForTimeout} from 'node:timers/promises';
import type {Logger} from 'pino';
import {LessThanOrEqual, type DataSource} from 'typeorm';
import {FOR_UPDATE, insertIfAbsent} from '../database/queries';
import {JobScheduleEntity} from '../entities';

export interface Job {
    name: string;
    intervalMs: number;
    /** Must be safe to repeat: when a process dies during a run, another process starts the job again. */
    run(): Promise<void>;
}

/** Runs each job once per interval across all the server processes that share the database. */
export class JobRunner {
    private readonly abortController = new AbortController();
    private loops: Promise<void>[] = [];

    constructor(
        private readonly dataSource: DataSource,
        private readonly logger: Logger,
        private readonly jobs: Job[],
    ) {}

    async startJobs(): Promise<void> {
        const {manager} = this.dataSource;
        for (const {name} of this.jobs) {
            // Inserting a duplicate would wait for the lock of a process that is running the job.
            if (!(await manager.existsBy(JobScheduleEntity, {name}))) {
                await insertIfAbsent(manager, JobScheduleEntity, {name, nextRunAt: new Date()});
            }
        }
        this.loops = this.jobs.map(job => this.repeatJob(job));
    }

    /** Resolves when the runs in progress have finished. */
    async stopJobs(): Promise<void> {
        this.abortController.abort();
        await Promise.all(this.loops);
    }

    private async repeatJob(job: Job): Promise<void> {
        const {signal} = this.abortController;
        while (!signal.aborted) {
            await this.runJobIfDue(job).catch(error => this.logger.error({err: error, job: job.name}, 'job failed'));
            // The timeout rejects only when `stopJobs` aborts it.
            await waitForTimeout(job.intervalMs, undefined, {signal}).catch(() => undefined);
        }
    }

    /** MySQL releases the row lock when a process dies, so there is no lease to expire. */
    private async runJobIfDue(job: Job): Promise<void> {
        await this.dataSource.transaction(async manager => {
            const schedule = await manager.findOne(JobScheduleEntity, {
                where: {name: job.name, nextRunAt: LessThanOrEqual(new Date())},
                lock: {...FOR_UPDATE, onLocked: 'skip_locked'},
            });
            if (schedule) {
                await manager.update(JobScheduleEntity, job.name, {nextRunAt: new Date(Date.now() + job.intervalMs)});
                await job.run();
            }
        });
    }
}
