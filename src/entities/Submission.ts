import type {ContactRequest, ReviewRequest} from '@miette/domain';
import {EntitySchema} from 'typeorm';

export type SubmissionPayload = {type: 'review'; request: ReviewRequest} | {type: 'contact'; request: ContactRequest};

/** A review or contact message that the server has not yet acknowledged. */
export interface Submission {
    id: string;
    userId: string;
    bookingId: string | null;
    payload: SubmissionPayload;
    createdAt: string;
    /** The server does not allow this review. It is not sent again, and its text stays for the author. */
    isRefused: boolean;
}

export const SubmissionEntity = new EntitySchema<Submission>({
    name: 'submissions',
    columns: {
        id: {type: 'text', primary: true},
        userId: {type: 'text'},
        bookingId: {type: 'text', nullable: true},
        payload: {type: 'simple-json'},
        createdAt: {type: 'text'},
        isRefused: {type: 'boolean'},
    },
});
