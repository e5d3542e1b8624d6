import {z} from 'zod';
import {dateSchema, idSchema, localizedTextSchema, timestampSchema} from '../schemas/common';
import {anomalyReasonSchema} from '../schemas/progress';
import {refundSchema} from './booking';
import {attendanceSchema} from './common';

/** Counting stops here, so that a backlog does not slow the dashboard. */
export const MAX_TASK_COUNT = 100;

const tourDaySchema = attendanceSchema.extend({date: dateSchema, tourId: idSchema, tourTitle: localizedTextSchema});
export type TourDay = z.infer<typeof tourDaySchema>;

/** Response of `GET /operator/dashboard`. */
export const dashboardSchema = z.object({
    today: dateSchema,
    todayTours: z.array(tourDaySchema),
    /** Closed days whose bookings are still to be moved or refunded. */
    bookedClosedDays: z.array(tourDaySchema),
    bookingsPerDay: z.array(attendanceSchema.extend({date: dateSchema})),
    hasTours: z.boolean(),
    taskCounts: z.object({
        pendingReviews: z.int(),
        openMessages: z.int(),
        anomalies: z.int(),
        failedRefunds: z.int(),
        failedEmails: z.int(),
    }),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

/** Item of `GET /operator/anomalies`: an unresolved redemption with an `anomalyReason`. */
export const anomalySchema = z.object({
    id: idSchema,
    bookingId: idSchema,
    bookingReference: z.string(),
    stopName: localizedTextSchema,
    portionCount: z.int(),
    redeemedAt: timestampSchema,
    anomalyReason: anomalyReasonSchema,
});
export type Anomaly = z.infer<typeof anomalySchema>;

/** Item of `GET /operator/failed-refunds`. */
export const failedRefundSchema = refundSchema.extend({bookingId: idSchema, bookingReference: z.string()});
export type FailedRefund = z.infer<typeof failedRefundSchema>;

/** Item of `GET /operator/failed-emails`. */
export const failedEmailSchema = z.object({
    id: idSchema,
    recipient: z.string(),
    subject: z.string(),
    failureReason: z.string().nullable(),
    createdAt: timestampSchema,
});
export type FailedEmail = z.infer<typeof failedEmailSchema>;
