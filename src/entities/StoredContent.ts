import type {TourContent} from '@miette/domain';
import {EntitySchema} from 'typeorm';

/** `missing` files are downloaded automatically; `removed` files only when the user asks or starts the tour. */
export type FileState = 'missing' | 'verified' | 'removed';

/** A booking's stops, route and file manifest. */
export interface StoredContent {
    bookingId: string;
    userId: string;
    content: TourContent;
    fileState: FileState;
}

export const StoredContentEntity = new EntitySchema<StoredContent>({
    name: 'tour_contents',
    columns: {
        bookingId: {type: 'text', primary: true},
        userId: {type: 'text'},
        content: {type: 'simple-json'},
        fileState: {type: 'text'},
    },
});
