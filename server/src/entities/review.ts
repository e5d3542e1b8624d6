import type {ReviewStatus} from '@miette/domain';
import {EntitySchema} from 'typeorm';
import {allowNull, DATE, DATETIME, INTEGER, PRIMARY_STRING, STRING} from './columns';

export interface ReviewRecord {
    id: string;
    bookingId: string;
    tourId: string;
    userId: string;
    authorDisplay: string;
    rating: number;
    text: string;
    tourDate: string;
    status: ReviewStatus;
    rejectionReason: string | null;
    /** The operator's e-mail address. */
    moderatedBy: string | null;
    createdAt: Date;
    /** Set while `status` is `approved`. */
    publishedAt: Date | null;
}

export const ReviewEntity = new EntitySchema<ReviewRecord>({
    name: 'reviews',
    columns: {
        id: PRIMARY_STRING,
        bookingId: STRING,
        tourId: STRING,
        userId: STRING,
        authorDisplay: STRING,
        rating: INTEGER,
        text: STRING,
        tourDate: DATE,
        status: STRING,
        rejectionReason: allowNull(STRING),
        moderatedBy: allowNull(STRING),
        createdAt: DATETIME,
        publishedAt: allowNull(DATETIME),
    },
});
