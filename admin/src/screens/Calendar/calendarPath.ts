import type {TourDay} from '@miette/domain/operator';

export function getCalendarPath({tourId, date}: TourDay): string {
    return `/calendar?tourId=${tourId}&date=${date}`;
}
