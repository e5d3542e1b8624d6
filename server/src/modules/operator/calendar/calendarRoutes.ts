import {idParamsSchema} from '@miette/domain';
import {calendarDaySchema, monthParamsSchema, openingChangeSchema, shopClosureSchema} from '@miette/domain/operator';
import type {Services} from '../../../createServices';
import {NO_CONTENT, type ApiServer} from '../../../http/ApiServer';
import {CalendarService} from './CalendarService';

export function registerCalendarRoutes(scope: ApiServer, {dataSource, clock, tourEditor}: Services): void {
    const calendar = new CalendarService(dataSource, clock, tourEditor);
    const changeSchema = {params: idParamsSchema, body: openingChangeSchema, response: NO_CONTENT};

    scope.get(
        '/tours/:id/calendar/:month',
        {
            schema: {
                summary: 'List the days of a month with their bookings',
                params: monthParamsSchema,
                response: {200: calendarDaySchema.array()},
            },
        },
        ({params}) => calendar.listTourDays(params.id, params.month),
    );

    scope.put(
        '/tours/:id/calendar',
        {schema: {summary: 'Open or close dates of a tour', ...changeSchema}},
        async ({params, body}, reply) => {
            await calendar.changeTourOpening(params.id, body);
            return reply.code(204).send();
        },
    );

    scope.get(
        '/shops/:id/closures',
        {
            schema: {
                summary: 'List the upcoming closures of a shop',
                params: idParamsSchema,
                response: {200: shopClosureSchema.array()},
            },
        },
        ({params}) => calendar.listShopClosures(params.id),
    );

    scope.put(
        '/shops/:id/closures',
        {schema: {summary: 'Add or remove closures of a shop', ...changeSchema}},
        async ({params, body}, reply) => {
            await calendar.changeShopOpening(params.id, body);
            return reply.code(204).send();
        },
    );
}
