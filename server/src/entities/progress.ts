import type {AnomalyReason, RedemptionMethod} from '@miette/domain';
import {EntitySchema} from 'typeorm';
import {allowNull, BOOLEAN, DATETIME, INTEGER, PRIMARY_STRING, STRING} from './columns';

/** The canonical progress of a done stop. */
export interface StopProgressRecord {
    bookingId: string;
    stopId: string;
    completedAt: Date;
    redeemedAt: Date | null;
    method: RedemptionMethod | null;
    quizScore: number | null;
}

export const StopProgressEntity = new EntitySchema<StopProgressRecord>({
    name: 'stop_progress',
    columns: {
        bookingId: PRIMARY_STRING,
        stopId: PRIMARY_STRING,
        completedAt: DATETIME,
        redeemedAt: allowNull(DATETIME),
        method: allowNull(STRING),
        quizScore: allowNull(INTEGER),
    },
});

/** A tasting that a shop served. Two phones can produce two for one `StopProgressRecord`. */
export interface RedemptionRecord {
    id: string;
    bookingId: string;
    stopId: string;
    shopId: string | null;
    portionCount: number;
    /** The shop's rate when the redemption was stored. */
    ratePerPortionCents: number;
    method: RedemptionMethod;
    /** By the phone's clock. */
    redeemedAt: Date;
    /** By the server's clock. */
    receivedAt: Date;
    /** `YYYY-MM` of `receivedAt` in the tour's time zone. */
    statementMonth: string;
    anomalyReason: AnomalyReason | null;
    /** Set with `anomalyReason`, until an operator clears it. */
    needsReview: boolean;
}

export const RedemptionEntity = new EntitySchema<RedemptionRecord>({
    name: 'redemptions',
    columns: {
        id: PRIMARY_STRING,
        bookingId: STRING,
        stopId: STRING,
        shopId: allowNull(STRING),
        portionCount: INTEGER,
        ratePerPortionCents: INTEGER,
        method: STRING,
        redeemedAt: DATETIME,
        receivedAt: DATETIME,
        statementMonth: STRING,
        anomalyReason: allowNull(STRING),
        needsReview: BOOLEAN,
    },
});
