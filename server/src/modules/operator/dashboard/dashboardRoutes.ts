import {dashboardSchema} from '@miette/domain/operator';
import type {Services} from '../../../createServices';
import type {ApiServer} from '../../../http/ApiServer';
import {loadDashboard} from './loadDashboard';

export function registerDashboardRoutes(scope: ApiServer, {dataSource, clock}: Services): void {
    scope.get(
        '/dashboard',
        {schema: {summary: 'Get attendance and task counts', response: {200: dashboardSchema}}},
        () => loadDashboard(dataSource.manager, clock.getNow()),
    );
}
