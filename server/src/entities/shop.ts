import {EntitySchema} from 'typeorm';
import {DATETIME, INTEGER, JSON_VALUE, PRIMARY_DATE, PRIMARY_STRING, STRING} from './columns';

export interface ShopNoticeEntry {
    bookingReference: string;
    portionCount: number;
    /** In French. */
    tastingText: string;
}

export interface ShopRecord {
    id: string;
    name: string;
    email: string;
    ratePerPortionCents: number;
    /** Starts at 1 and increases with each save. */
    revision: number;
    createdAt: Date;
}

export const ShopEntity = new EntitySchema<ShopRecord>({
    name: 'shops',
    columns: {
        id: PRIMARY_STRING,
        name: STRING,
        email: STRING,
        ratePerPortionCents: INTEGER,
        revision: INTEGER,
        createdAt: DATETIME,
    },
});

export interface ShopClosureRecord {
    shopId: string;
    date: string;
}

export const ShopClosureEntity = new EntitySchema<ShopClosureRecord>({
    name: 'shop_closures',
    columns: {
        shopId: PRIMARY_STRING,
        date: PRIMARY_DATE,
    },
});

/** The list that a shop was last sent for a date. */
export interface ShopNoticeRecord {
    shopId: string;
    date: string;
    entries: ShopNoticeEntry[];
    sentAt: Date;
}

export const ShopNoticeEntity = new EntitySchema<ShopNoticeRecord>({
    name: 'shop_notices',
    columns: {
        shopId: PRIMARY_STRING,
        date: PRIMARY_DATE,
        entries: JSON_VALUE,
        sentAt: DATETIME,
    },
});
