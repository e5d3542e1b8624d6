import {addDays, getLocalDate} from '@miette/domain';
import {listDates, MAX_TASK_COUNT, OPERATOR_TIMEZONE, type Dashboard, type TourDay} from '@miette/domain/operator';
import {orderBy} from 'es-toolkit';
import type {EntityManager, EntitySchema, FindOptionsWhere, ObjectLiteral} from 'typeorm';
import {
    ContactMessageEntity,
    OutboxEmailEntity,
    RedemptionEntity,
    RefundEntity,
    ReviewEntity,
    TourEntity,
} from '../../../entities';
import {listAttendance, sumAttendance, type TourAttendance} from '../attendance';
import {loadRowsById} from '../listQueries';
import {listBookedClosedDays} from './bookedClosedDays';

/** The chart shows this many days on each side of today. */
const CHART_RADIUS_DAYS = 14;

async function countTasks<Row extends ObjectLiteral>(
    manager: EntityManager,
    entity: EntitySchema<Row>,
    where: FindOptionsWhere<Row>,
): Promise<number> {
    const rows = await manager
        .createQueryBuilder(entity, 'task')
        .select('1')
        .where(where)
        .limit(MAX_TASK_COUNT)
        .getRawMany();
    return rows.length;
}

export async function loadDashboard(manager: EntityManager, now: Date): Promise<Dashboard> {
    const today = getLocalDate(now, OPERATOR_TIMEZONE);
    const dates = listDates({
        startDate: addDays(today, -CHART_RADIUS_DAYS),
        endDate: addDays(today, CHART_RADIUS_DAYS),
    });
    const [attendance, closedDays] = await Promise.all([
        listAttendance(manager, {dates}),
        listBookedClosedDays(manager, today),
    ]);
    const todayAttendance = attendance.filter(row => row.date === today);
    const tourIds = [...todayAttendance, ...closedDays].map(row => row.tourId);
    const tours = await loadRowsById(manager.getRepository(TourEntity), tourIds);
    const addTourTitle = (row: TourAttendance): TourDay => ({...row, tourTitle: tours[row.tourId].title});
    return {
        today,
        todayTours: orderBy(todayAttendance, ['headcount'], ['desc']).map(addTourTitle),
        bookedClosedDays: orderBy(closedDays, ['date'], ['asc']).map(addTourTitle),
        bookingsPerDay: dates.map(date => ({date, ...sumAttendance(attendance.filter(row => row.date === date))})),
        hasTours: await manager.exists(TourEntity),
        taskCounts: {
            pendingReviews: await countTasks(manager, ReviewEntity, {status: 'pending'}),
            openMessages: await countTasks(manager, ContactMessageEntity, {status: 'open'}),
            anomalies: await countTasks(manager, RedemptionEntity, {needsReview: true}),
            failedRefunds: await countTasks(manager, RefundEntity, {needsReview: true}),
            failedEmails: await countTasks(manager, OutboxEmailEntity, {status: 'failed'}),
        },
    };
}
