import type {ListPage, OperatorReview, ReviewListQuery} from '@miette/domain/operator';
import type {EntityManager} from 'typeorm';
import {ReviewEntity, TourEntity} from '../../../entities';
import {createOwnReviewResponse} from '../../reviews/reviewResponses';
import {findListPage, loadRowsById, mapListPage} from '../listQueries';

/** Pending reviews are a queue, oldest first. The others are newest first. */
export async function listReviews(manager: EntityManager, query: ReviewListQuery): Promise<ListPage<OperatorReview>> {
    const page = await findListPage(manager.getRepository(ReviewEntity), query, {
        where: {status: query.status},
        order: {id: query.status === 'pending' ? 'ASC' : 'DESC'},
    });
    const tourIds = page.items.map(review => review.tourId);
    const tours = await loadRowsById(manager.getRepository(TourEntity), tourIds);
    return mapListPage(page, review => ({...createOwnReviewResponse(review), tourTitle: tours[review.tourId].title}));
}
