import {idParamsSchema} from '@miette/domain';
import {
    createListSchema,
    editableTourSchema,
    listQuerySchema,
    tourInputSchema,
    tourSummarySchema,
    tourUpdateSchema,
} from '@miette/domain/operator';
import type {Services} from '../../../createServices';
import {runTransaction} from '../../../database/queries';
import {TourEntity} from '../../../entities';
import {NO_CONTENT, type ApiServer} from '../../../http/ApiServer';
import {createTourResponse} from '../../tours/tourResponse';
import {findListPage, mapListPage} from '../listQueries';
import {deleteTour} from './deleteTour';

export function registerOperatorTourRoutes(scope: ApiServer, {dataSource, tourEditor}: Services): void {
    scope.get(
        '/tours',
        {
            schema: {
                summary: 'List all tours, drafts included',
                querystring: listQuerySchema,
                response: {200: createListSchema(tourSummarySchema)},
            },
        },
        async ({query}) => {
            const page = await findListPage(dataSource.getRepository(TourEntity), query, {order: {id: 'ASC'}});
            return mapListPage(page, createTourResponse);
        },
    );

    scope.post(
        '/tours',
        {schema: {summary: 'Create a tour', body: tourInputSchema, response: {201: editableTourSchema}}},
        async ({body}, reply) => reply.code(201).send(await tourEditor.createTour(body)),
    );

    scope.get(
        '/tours/:id',
        {
            schema: {
                summary: 'Get a tour with its stops and route',
                params: idParamsSchema,
                response: {200: editableTourSchema},
            },
        },
        ({params}) => tourEditor.getTour(params.id),
    );

    scope.put(
        '/tours/:id',
        {
            schema: {
                summary: 'Replace a tour',
                params: idParamsSchema,
                body: tourUpdateSchema,
                response: {200: editableTourSchema},
            },
        },
        ({params, body: {revision, ...input}}) => tourEditor.updateTour(params.id, input, revision),
    );

    scope.delete(
        '/tours/:id',
        {schema: {summary: 'Delete a tour that was never booked', params: idParamsSchema, response: NO_CONTENT}},
        async ({params}, reply) => {
            await runTransaction(dataSource, manager => deleteTour(manager, params.id));
            return reply.code(204).send();
        },
    );
}
