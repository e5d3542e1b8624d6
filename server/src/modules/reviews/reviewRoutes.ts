import {idParamsSchema, ownReviewSchema, pageQuerySchema, reviewPageSchema, reviewRequestSchema} from '@miette/domain';
import type {Services} from '../../createServices';
import type {ApiServer} from '../../http/ApiServer';

export function registerPublicReviewRoutes(scope: ApiServer, {catalogue, reviews}: Services): void {
    scope.get(
        '/tours/:id/reviews',
        {
            schema: {
                summary: "List a tour's approved reviews",
                params: idParamsSchema,
                querystring: pageQuerySchema,
                response: {200: reviewPageSchema},
            },
        },
        async ({params, query}) => {
            const tour = await catalogue.getPublishedTour(params.id);
            return reviews.listApprovedReviews(tour.id, query.cursor);
        },
    );
}

export function registerOwnReviewRoutes(scope: ApiServer, {reviews}: Services): void {
    scope.post(
        '/reviews',
        {
            schema: {
                summary: 'Submit a review for moderation',
                body: reviewRequestSchema,
                response: {201: ownReviewSchema},
            },
        },
        async ({caller, body}, reply) => {
            const review = await reviews.submitReview(caller.user.id, body);
            return reply.code(201).send(review);
        },
    );
}
