import {idParamsSchema} from '@miette/domain';
import {
    createListSchema,
    operatorReviewSchema,
    reviewListQuerySchema,
    reviewModerationSchema,
} from '@miette/domain/operator';
import type {Services} from '../../../createServices';
import {NO_CONTENT, type ApiServer} from '../../../http/ApiServer';
import {listReviews} from './reviewQueries';

export function registerModerationRoutes(scope: ApiServer, {dataSource, reviews}: Services): void {
    scope.get(
        '/reviews',
        {
            schema: {
                summary: 'List the reviews of one status',
                querystring: reviewListQuerySchema,
                response: {200: createListSchema(operatorReviewSchema)},
            },
        },
        ({query}) => listReviews(dataSource.manager, query),
    );

    scope.post(
        '/reviews/:id/moderation',
        {
            schema: {
                summary: 'Approve or reject a review',
                params: idParamsSchema,
                body: reviewModerationSchema,
                response: NO_CONTENT,
            },
        },
        async ({params, body, caller}, reply) => {
            await reviews.moderateReview(params.id, {rejectionReason: null, ...body, moderatedBy: caller.user.email});
            return reply.code(204).send();
        },
    );
}
