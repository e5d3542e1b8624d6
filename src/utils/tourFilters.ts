import type {Locale, Tour} from '@miette/domain';

export const DURATION_RANGES = ['short', 'medium', 'long'] as const;
export type DurationRange = (typeof DURATION_RANGES)[number];

/** Null matches every tour. */
export interface TourFilters {
    area: string | null;
    durationRange: DurationRange | null;
}

export const NO_FILTERS: TourFilters = {area: null, durationRange: null};

export interface FilterOption<Value> {
    value: Value;
    label: string;
}

type TourArea = Pick<Tour, 'city' | 'neighbourhood'>;

/** `Paris · Le Marais`. It is also the filter value, since two cities can have a neighbourhood of the same name. */
export function formatTourArea({city, neighbourhood}: TourArea): string {
    return `${city} · ${neighbourhood}`;
}

export function getDurationRange(durationMin: number): DurationRange {
    if (durationMin <= 120) {
        return 'short';
    }
    return durationMin <= 180 ? 'medium' : 'long';
}

/** Labels name the city only when the tours are in several. */
export function listNeighbourhoodOptions(tours: TourArea[], locale: Locale): FilterOption<string>[] {
    const hasSeveralCities = tours.some(({city}) => city !== tours[0].city);
    const neighbourhoodsByArea = new Map(tours.map(tour => [formatTourArea(tour), tour.neighbourhood]));
    const collator = new Intl.Collator(locale);
    return [...neighbourhoodsByArea]
        .map(([area, neighbourhood]) => ({value: area, label: hasSeveralCities ? area : neighbourhood}))
        .sort((first, second) => collator.compare(first.label, second.label));
}

export function filterTours(tours: Tour[], {area, durationRange}: TourFilters): Tour[] {
    return tours.filter(
        tour =>
            (area === null || formatTourArea(tour) === area) &&
            (durationRange === null || getDurationRange(tour.durationMin) === durationRange),
    );
}
