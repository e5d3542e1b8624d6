import type {Services} from '../../createServices';
import type {ApiServer} from '../../http/ApiServer';
import type {Job} from '../../jobs/JobRunner';

/** `scope` has the prefix `/operator` and admits only operator sessions. */
export async function registerOperatorRoutes(_scope: ApiServer, _services: Services): Promise<void> {}

export function createOperatorJobs(_services: Services): Job[] {
    return [];
}
