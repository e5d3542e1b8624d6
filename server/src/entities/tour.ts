import type {Allergen, LocalizedText, Polyline, PriceTier, TourStatus} from '@miette/domain';
import {EntitySchema} from 'typeorm';
import {allowNull, BOOLEAN, DATETIME, INTEGER, JSON_VALUE, PRIMARY_DATE, PRIMARY_STRING, STRING} from './columns';

export interface TourRecord {
    id: string;
    status: TourStatus;
    city: string;
    neighbourhood: string;
    title: LocalizedText;
    description: LocalizedText;
    durationMin: number;
    distanceM: number;
    stopCount: number;
    tastingCount: number;
    openTime: string;
    closeTime: string;
    timezone: string;
    coverUrl: string | null;
    galleryIds: string[];
    allergens: Allergen[];
    priceTiers: PriceTier[];
    /** Sum of the ratings of approved reviews. */
    ratingSum: number;
    ratingCount: number;
    /** Increases whenever a downloaded copy becomes stale. */
    contentVersion: number;
    /** Increases with each save, to detect concurrent edits. */
    revision: number;
    createdAt: Date;
    updatedAt: Date;
}

export const TourEntity = new EntitySchema<TourRecord>({
    name: 'tours',
    columns: {
        id: PRIMARY_STRING,
        status: STRING,
        city: STRING,
        neighbourhood: STRING,
        title: JSON_VALUE,
        description: JSON_VALUE,
        durationMin: INTEGER,
        distanceM: INTEGER,
        stopCount: INTEGER,
        tastingCount: INTEGER,
        openTime: STRING,
        closeTime: STRING,
        timezone: STRING,
        coverUrl: allowNull(STRING),
        galleryIds: JSON_VALUE,
        allergens: JSON_VALUE,
        priceTiers: JSON_VALUE,
        ratingSum: INTEGER,
        ratingCount: INTEGER,
        contentVersion: INTEGER,
        revision: INTEGER,
        createdAt: DATETIME,
        updatedAt: DATETIME,
    },
});

export interface RoutePathRecord {
    tourId: string;
    polyline: Polyline;
}

export const RoutePathEntity = new EntitySchema<RoutePathRecord>({
    name: 'route_paths',
    columns: {
        tourId: PRIMARY_STRING,
        polyline: JSON_VALUE,
    },
});

/** The operator's calendar. A date without a row is open. */
export interface AvailabilityRecord {
    tourId: string;
    date: string;
    bookable: boolean;
}

export const AvailabilityEntity = new EntitySchema<AvailabilityRecord>({
    name: 'availabilities',
    columns: {
        tourId: PRIMARY_STRING,
        date: PRIMARY_DATE,
        bookable: BOOLEAN,
    },
});
