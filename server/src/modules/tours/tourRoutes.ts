import {
    availabilityListSchema,
    creditListSchema,
    idParamsSchema,
    tourDetailSchema,
    tourListSchema,
} from '@miette/domain';
import type {Services} from '../../createServices';
import type {ApiServer} from '../../http/ApiServer';
import {listAvailability} from './availability';

/** These routes are served from the cache, so they have no rate limit and log only failures. */
export function registerCatalogueRoutes(scope: ApiServer, services: Services): void {
    const {catalogue, catalogueCache, clock, dataSource} = services;

    scope.get(
        '/tours',
        {logLevel: 'warn', schema: {summary: 'List the published tours', response: {200: tourListSchema}}},
        (request, reply) =>
            catalogueCache.sendResponse(request, reply, {
                key: 'tours',
                schema: tourListSchema,
                loadBody: () => catalogue.listTours(),
            }),
    );

    scope.get(
        '/tours/:id',
        {
            logLevel: 'warn',
            schema: {
                summary: 'Get a tour and its programme',
                params: idParamsSchema,
                response: {200: tourDetailSchema},
            },
        },
        (request, reply) =>
            catalogueCache.sendResponse(request, reply, {
                key: `tours/${request.params.id}`,
                schema: tourDetailSchema,
                loadBody: () => catalogue.getTourDetail(request.params.id),
            }),
    );

    scope.get(
        '/tours/:id/availability',
        {
            logLevel: 'warn',
            schema: {summary: "List a tour's dates", params: idParamsSchema, response: {200: availabilityListSchema}},
        },
        (request, reply) =>
            catalogueCache.sendResponse(request, reply, {
                key: `tours/${request.params.id}/availability`,
                schema: availabilityListSchema,
                loadBody: async () => {
                    const tour = await catalogue.getPublishedTour(request.params.id);
                    return listAvailability(dataSource.manager, tour, clock.getNow());
                },
            }),
    );

    scope.get(
        '/credits',
        {logLevel: 'warn', schema: {summary: 'List the credits of public photos', response: {200: creditListSchema}}},
        (request, reply) =>
            catalogueCache.sendResponse(request, reply, {
                key: 'credits',
                schema: creditListSchema,
                loadBody: () => catalogue.listPhotoCredits(),
            }),
    );
}
