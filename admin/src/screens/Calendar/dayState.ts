import type {CalendarDay} from '@miette/domain/operator';

export type DayState = 'past' | 'closed' | 'shopClosed' | 'open' | 'notOnSale';

export function getDayState(day: CalendarDay): DayState {
    if (day.isPast) {
        return 'past';
    }
    if (!day.isOpen) {
        return 'closed';
    }
    if (day.closedShopNames.length > 0) {
        return 'shopClosed';
    }
    return day.isBookable ? 'open' : 'notOnSale';
}

export function isDayClosed(state: DayState): boolean {
    return state === 'closed' || state === 'shopClosed';
}
