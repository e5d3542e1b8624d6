import type {Tour} from '@miette/domain';
import type {TourRecord} from '../../entities';

export function createTourResponse(tour: TourRecord): Tour {
    const ratingAvg = tour.ratingCount === 0 ? 0 : Math.round((100 * tour.ratingSum) / tour.ratingCount) / 100;
    return {...tour, ratingAvg};
}
