import {MS_PER_MINUTE} from '@miette/domain';
import type {ApiServer} from './ApiServer';

/** Limits the requests of each client IP address to all routes of `scope` together, in this process. */
export function limitRequestRate(scope: ApiServer, maxPerMinute: number): void {
    scope.addHook('onRequest', scope.rateLimit({max: maxPerMinute, timeWindow: MS_PER_MINUTE}));
}
