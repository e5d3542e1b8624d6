import {z} from 'zod';
import {dateSchema, idSchema} from '../schemas/common';
import {tourSchema} from '../schemas/tour';
import {attendanceSchema, dateRangeSchema, revisionSchema} from './common';
import {stopInputSchema, tourInputSchema} from './tourInput';

/** Item of `GET /operator/tours`. */
export const tourSummarySchema = tourSchema.pick({
    id: true,
    status: true,
    city: true,
    neighbourhood: true,
    title: true,
    durationMin: true,
    distanceM: true,
    coverUrl: true,
    priceTiers: true,
    ratingAvg: true,
    ratingCount: true,
});
export type TourSummary = z.infer<typeof tourSummarySchema>;

/** Body of `PUT /operator/tours/:id`. */
export const tourUpdateSchema = tourInputSchema.extend({revision: revisionSchema});

const editableStopSchema = stopInputSchema.extend({stickerId: z.string().nullable()});

/** Response of `GET /operator/tours/:id` and of a save. */
export const editableTourSchema = tourUpdateSchema.extend({id: idSchema, stops: z.array(editableStopSchema)});
export type EditableTour = z.infer<typeof editableTourSchema>;

/** Item of `GET /operator/tours/:id/calendar/:month`. */
export const calendarDaySchema = attendanceSchema.extend({
    date: dateSchema,
    /** The operator's choice. A day that is open is not bookable when it is past, too far ahead or has a closed shop. */
    isOpen: z.boolean(),
    isBookable: z.boolean(),
    isPast: z.boolean(),
    closedShopNames: z.array(z.string()),
});
export type CalendarDay = z.infer<typeof calendarDaySchema>;

/** Body of `PUT /operator/tours/:id/calendar` and `PUT /operator/shops/:id/closures`. */
export const openingChangeSchema = dateRangeSchema.safeExtend({isOpen: z.boolean()});
export type OpeningChange = z.infer<typeof openingChangeSchema>;
