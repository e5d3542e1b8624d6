import {addDays, getLocalDate, getLocalTime} from '@miette/domain';
import {isEqual, uniq} from 'es-toolkit';
import {In, type DataSource} from 'typeorm';
import type {Clock} from '../../../Clock';
import {runTransaction} from '../../../database/queries';
import {
    BookingEntity,
    ShopEntity,
    ShopNoticeEntity,
    StopEntity,
    TourEntity,
    type BookingRecord,
    type ShopNoticeEntry,
    type ShopRecord,
    type StopRecord,
    type TourRecord,
} from '../../../entities';
import type {Outbox} from '../../email/Outbox';
import {ATTENDING_STATUSES} from '../attendance';
import {createShopNoticeEmail, type ShopNotice} from './shopNoticeEmail';

/** In the tour's time zone. */
const EVENING_NOTICE_TIME = '18:00';

type NoticeStop = Pick<StopRecord, 'tourId' | 'tastingText' | 'archivedAt'>;
type NoticeBooking = Pick<BookingRecord, 'tourId' | 'bookingReference' | 'partySize' | 'startedAt'>;

/** A date's list is kept current from the evening before until the tour closes. */
function listNoticeDates(tour: Pick<TourRecord, 'timezone' | 'closeTime'>, now: Date): string[] {
    const today = getLocalDate(now, tour.timezone);
    const time = getLocalTime(now, tour.timezone);
    return [...(time < tour.closeTime ? [today] : []), ...(time >= EVENING_NOTICE_TIME ? [addDays(today, 1)] : [])];
}

/** A group that set off before a stop was replaced may be offline and still walking to it. */
function isExpectedAtStop({tourId, startedAt}: NoticeBooking, stop: NoticeStop): boolean {
    return tourId === stop.tourId && (stop.archivedAt === null || (startedAt !== null && startedAt < stop.archivedAt));
}

function listEntries(bookings: NoticeBooking[], stops: NoticeStop[]): ShopNoticeEntry[] {
    return bookings.flatMap(booking =>
        stops
            .filter(stop => isExpectedAtStop(booking, stop))
            .map(stop => ({
                bookingReference: booking.bookingReference,
                portionCount: booking.partySize,
                tastingText: stop.tastingText?.fr ?? '',
            })),
    );
}

/** E-mails each shop its list whenever it differs from the last one sent, so no other service has to report a change. */
export class ShopNoticeService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
        private readonly outbox: Outbox,
    ) {}

    async sendShopNotices(): Promise<void> {
        const now = this.clock.getNow();
        const tours = await this.dataSource.manager.find(TourEntity, {
            select: {id: true, timezone: true, closeTime: true},
        });
        for (const date of uniq(tours.flatMap(tour => listNoticeDates(tour, now)))) {
            const dueTourIds = tours.filter(tour => listNoticeDates(tour, now).includes(date)).map(tour => tour.id);
            await this.sendNoticesForDate(date, dueTourIds);
        }
    }

    /** A shop on one of `dueTourIds` gets one list for all its tours. */
    private async sendNoticesForDate(date: string, dueTourIds: string[]): Promise<void> {
        const {manager} = this.dataSource;
        const sentNotices = await manager.findBy(ShopNoticeEntity, {date});
        const stops = await manager.find(StopEntity, {
            select: {id: true, tourId: true, shopId: true, tastingText: true, archivedAt: true},
            where: {type: 'food'},
            order: {id: 'ASC'},
        });
        const bookings = await manager.find(BookingEntity, {
            select: {id: true, tourId: true, bookingReference: true, partySize: true, startedAt: true},
            where: {date, status: In(ATTENDING_STATUSES)},
            order: {bookingReference: 'ASC'},
        });

        for (const shop of await manager.find(ShopEntity)) {
            const shopStops = stops.filter(stop => stop.shopId === shop.id);
            const entries = listEntries(bookings, shopStops);
            const previousEntries = sentNotices.find(notice => notice.shopId === shop.id)?.entries ?? null;
            if (shopStops.some(stop => dueTourIds.includes(stop.tourId)) && !isEqual(entries, previousEntries ?? [])) {
                await this.sendNotice(shop, {shopName: shop.name, date, entries, previousEntries});
            }
        }
    }

    private async sendNotice(shop: ShopRecord, notice: ShopNotice): Promise<void> {
        const record = {shopId: shop.id, date: notice.date, entries: notice.entries, sentAt: this.clock.getNow()};
        await runTransaction(this.dataSource, async manager => {
            await manager.upsert(ShopNoticeEntity, record, ['shopId', 'date']);
            await this.outbox.enqueueEmail(manager, shop.email, createShopNoticeEmail(notice));
        });
    }
}
