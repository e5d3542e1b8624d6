import {getLocalDate, type StopProgress, type SyncRequest, type SyncResponse} from '@miette/domain';
import {getMonth} from '@miette/domain/operator';
import type {DataSource, EntityManager} from 'typeorm';
import {v7 as createUuid} from 'uuid';
import {ApiError} from '../../ApiError';
import type {Clock} from '../../Clock';
import {insertIfAbsent, runTransaction} from '../../database/queries';
import {
    BookingChangeEntity,
    BookingEntity,
    RedemptionEntity,
    ShopEntity,
    StopEntity,
    StopProgressEntity,
    TourEntity,
    type RedemptionRecord,
    type StopProgressRecord,
} from '../../entities';
import {lockBooking, requirePayment} from '../bookings/bookingQueries';
import {loadBookingResponse} from '../bookings/bookingResponses';
import {
    deriveBookingProgress,
    findAnomalyReason,
    isValidEventTime,
    type SyncContext,
    type SyncStop,
} from './progressRules';

export interface SyncResult extends SyncResponse {
    /** The stops for which a different redemption was already stored. */
    conflictingStopIds: string[];
}

type Redemption = Pick<RedemptionRecord, 'redeemedAt' | 'method'>;

interface ReceivedRow {
    stop: SyncStop;
    row: StopProgressRecord;
    /** Null unless `stop` is a food stop. */
    redemption: Redemption | null;
}

function parseRow({booking, stops}: SyncContext, input: StopProgress, index: number): ReceivedRow {
    const {stopId, redeemedAt, method} = input;
    const stop = stops.find(({id}) => id === stopId);
    if (!stop) {
        throw new ApiError('invalid_input', `progress.${index}.stopId must be a stop of the tour, received ${stopId}`);
    }
    const redemption = redeemedAt && method ? {redeemedAt: new Date(redeemedAt), method} : null;
    if ((stop.type === 'food') !== (redemption !== null)) {
        throw new ApiError('invalid_input', `progress.${index}.redeemedAt and method must be set on food stops only`);
    }
    const row: StopProgressRecord = {
        bookingId: booking.id,
        stopId,
        completedAt: redemption?.redeemedAt ?? new Date(input.completedAt),
        redeemedAt: redemption?.redeemedAt ?? null,
        method: redemption?.method ?? null,
        quizScore: stop.type === 'quiz' ? input.quizScore : null,
    };
    return {stop, row, redemption};
}

function isSameRedemption(row: StopProgressRecord, redemption: Redemption): boolean {
    return row.redeemedAt?.getTime() === redemption.redeemedAt.getTime() && row.method === redemption.method;
}

function createProgressResponse(row: StopProgressRecord): StopProgress {
    return {
        ...row,
        state: 'done',
        completedAt: row.completedAt.toISOString(),
        redeemedAt: row.redeemedAt?.toISOString() ?? null,
    };
}

/** Merges the progress of a booking's phones. The first row stored for a stop is final. */
export class ProgressService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
    ) {}

    syncProgress(userId: string, request: SyncRequest): Promise<SyncResult> {
        const {bookingId} = request;
        return runTransaction(this.dataSource, async manager => {
            const context = await this.loadContext(manager, userId, bookingId);
            const receivedRows = request.progress.map((input, index) => parseRow(context, input, index));
            const {progress, conflictingStopIds} = await this.mergeRows(manager, context, receivedRows);
            const changes = deriveBookingProgress(context, request, progress);
            await manager.update(BookingEntity, bookingId, changes);
            return {
                booking: await loadBookingResponse(manager, {...context.booking, ...changes}, context.now),
                progress: progress.map(createProgressResponse),
                conflictingStopIds,
            };
        });
    }

    private async loadContext(manager: EntityManager, userId: string, bookingId: string): Promise<SyncContext> {
        const booking = await lockBooking(manager, {id: bookingId, userId});
        requirePayment(booking);
        const tour = await manager.findOneByOrFail(TourEntity, {id: booking.tourId});
        const stops = await manager.find(StopEntity, {
            select: {
                id: true,
                type: true,
                shopId: true,
                firstContentVersion: true,
                lastContentVersion: true,
                archivedAt: true,
            },
            where: {tourId: tour.id},
        });
        return {booking, tour, stops, now: this.clock.getNow()};
    }

    /** Stores every redemption, because the shop served it. Other rows count only within the tour's window. */
    private async mergeRows(
        manager: EntityManager,
        context: SyncContext,
        receivedRows: ReceivedRow[],
    ): Promise<{progress: StopProgressRecord[]; conflictingStopIds: string[]}> {
        const progress = await manager.findBy(StopProgressEntity, {bookingId: context.booking.id});
        const conflictingStopIds: string[] = [];
        for (const {stop, row, redemption} of receivedRows) {
            const storedRow = progress.find(({stopId}) => stopId === stop.id);
            if (storedRow) {
                if (redemption && !isSameRedemption(storedRow, redemption)) {
                    conflictingStopIds.push(stop.id);
                    await this.recordRedemption(manager, context, {...redemption, stop, isDuplicate: true});
                }
            } else if (redemption || isValidEventTime(context, row.completedAt)) {
                progress.push(row);
                await manager.insert(StopProgressEntity, row);
                if (redemption) {
                    await this.recordRedemption(manager, context, {...redemption, stop, isDuplicate: false});
                }
            }
        }
        progress.sort((first, second) => first.completedAt.getTime() - second.completedAt.getTime());
        return {progress, conflictingStopIds};
    }

    /** A unique key on booking, stop, `redeemedAt` and `method` discards the replay of a duplicate. */
    private async recordRedemption(
        manager: EntityManager,
        context: SyncContext,
        {stop, redeemedAt, method, isDuplicate}: Redemption & {stop: SyncStop; isDuplicate: boolean},
    ): Promise<void> {
        const {booking, tour, now} = context;
        const shop = stop.shopId === null ? null : await manager.findOneBy(ShopEntity, {id: stop.shopId});
        const wasBookingMoved = await manager.existsBy(BookingChangeEntity, {bookingId: booking.id});
        const anomalyReason = findAnomalyReason(context, {stop, redeemedAt, isDuplicate, wasBookingMoved});
        await insertIfAbsent(manager, RedemptionEntity, {
            id: createUuid(),
            bookingId: booking.id,
            stopId: stop.id,
            shopId: stop.shopId,
            portionCount: booking.partySize,
            ratePerPortionCents: shop?.ratePerPortionCents ?? 0,
            method,
            redeemedAt,
            receivedAt: now,
            statementMonth: getMonth(getLocalDate(now, tour.timezone)),
            anomalyReason,
            needsReview: anomalyReason !== null,
        });
    }
}
