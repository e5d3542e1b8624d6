import fastifyMultipart from '@fastify/multipart';
import {MS_PER_MINUTE} from '@miette/domain';
import type {Services} from '../../createServices';
import type {ApiServer} from '../../http/ApiServer';
import type {Job} from '../../jobs/JobRunner';
import {registerAlertRoutes} from './alerts/alertRoutes';
import {registerOperatorBookingRoutes} from './bookings/bookingRoutes';
import {registerCalendarRoutes} from './calendar/calendarRoutes';
import {registerDashboardRoutes} from './dashboard/dashboardRoutes';
import {registerMediaRoutes} from './media/mediaRoutes';
import {registerMessageRoutes} from './messages/messageRoutes';
import {registerPostRoutes} from './posts/postRoutes';
import {registerModerationRoutes} from './reviews/moderationRoutes';
import {ShopNoticeService} from './shops/ShopNoticeService';
import {registerShopRoutes} from './shops/shopRoutes';
import {registerStatementRoutes} from './shops/statementRoutes';
import {registerOperatorTourRoutes} from './tours/tourRoutes';

/** `scope` has the prefix `/operator` and admits only operator sessions. */
export async function registerOperatorRoutes(scope: ApiServer, services: Services): Promise<void> {
    await scope.register(fastifyMultipart);
    registerAlertRoutes(scope, services);
    registerCalendarRoutes(scope, services);
    registerDashboardRoutes(scope, services);
    registerMediaRoutes(scope, services);
    registerMessageRoutes(scope, services);
    registerModerationRoutes(scope, services);
    registerOperatorBookingRoutes(scope, services);
    registerOperatorTourRoutes(scope, services);
    registerPostRoutes(scope, services);
    registerShopRoutes(scope, services);
    registerStatementRoutes(scope, services);
}

export function createOperatorJobs({dataSource, clock, outbox}: Services): Job[] {
    const notices = new ShopNoticeService(dataSource, clock, outbox);
    return [{name: 'sendShopNotices', intervalMs: MS_PER_MINUTE, run: () => notices.sendShopNotices()}];
}
