import {addDays, getLocalDate, isDateBookable, isOpenBetween} from '@miette/domain';
import {
    getMonthRange,
    listDates,
    OPERATOR_TIMEZONE,
    type CalendarDay,
    type OpeningChange,
    type ShopClosure,
} from '@miette/domain/operator';
import {uniq} from 'es-toolkit';
import {In, MoreThanOrEqual, type DataSource} from 'typeorm';
import {requireRecord} from '../../../ApiError';
import type {Clock} from '../../../Clock';
import {FOR_UPDATE, runTransaction} from '../../../database/queries';
import {AvailabilityEntity, ShopClosureEntity, ShopEntity, TourEntity} from '../../../entities';
import {listScheduledStops} from '../../tours/stopQueries';
import type {TourEditor} from '../../tours/TourEditor';
import {listAttendance, sumAttendance} from '../attendance';
import {loadRowsById} from '../listQueries';
import {listShopTourIds} from '../shops/shopQueries';

/** Opens and closes the days of tours and shops. Closing a day leaves its bookings for the operator to move or refund. */
export class CalendarService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
        private readonly tourEditor: TourEditor,
    ) {}

    async listTourDays(tourId: string, month: string): Promise<CalendarDay[]> {
        const {manager} = this.dataSource;
        const now = this.clock.getNow();
        const dates = listDates(getMonthRange(month));
        const tour = requireRecord(await manager.findOneBy(TourEntity, {id: tourId}), `tour ${tourId}`);
        const stops = await listScheduledStops(manager, tourId, addDays(dates[0], -1));
        const foodStops = stops.filter(stop => stop.type === 'food');
        const shopIds = foodStops.flatMap(stop => stop.shopId ?? []);
        const shops = await loadRowsById(manager.getRepository(ShopEntity), shopIds);
        const closedDays = await manager.findBy(AvailabilityEntity, {tourId, date: In(dates), bookable: false});
        const attendance = await listAttendance(manager, {dates, tourIds: [tourId]});

        return dates.map(date => {
            const isOpen = !closedDays.some(day => day.date === date);
            const closedStops = foodStops.filter(stop => !isOpenBetween(stop, date, tour.openTime, tour.closeTime));
            return {
                date,
                isOpen,
                isBookable: isOpen && tour.status === 'published' && isDateBookable(tour, foodStops, date, now),
                isPast: date < getLocalDate(now, tour.timezone),
                closedShopNames: uniq(closedStops.flatMap(stop => (stop.shopId ? shops[stop.shopId].name : []))),
                ...sumAttendance(attendance.filter(row => row.date === date)),
            };
        });
    }

    async changeTourOpening(tourId: string, change: OpeningChange): Promise<void> {
        const {manager} = this.dataSource;
        requireRecord(await manager.findOneBy(TourEntity, {id: tourId}), `tour ${tourId}`);
        const days = listDates(change).map(date => ({tourId, date, bookable: change.isOpen}));
        await manager.upsert(AvailabilityEntity, days, ['tourId', 'date']);
    }

    async listShopClosures(shopId: string): Promise<ShopClosure[]> {
        const {manager} = this.dataSource;
        const closures = await manager.find(ShopClosureEntity, {
            where: {shopId, date: MoreThanOrEqual(getLocalDate(this.clock.getNow(), OPERATOR_TIMEZONE))},
            order: {date: 'ASC'},
        });
        const dates = closures.map(closure => closure.date);
        const tourIds = await listShopTourIds(manager, shopId);
        const attendance = await listAttendance(manager, {dates, tourIds});
        return dates.map(date => ({date, ...sumAttendance(attendance.filter(row => row.date === date))}));
    }

    async changeShopOpening(shopId: string, change: OpeningChange): Promise<void> {
        const dates = listDates(change);
        await runTransaction(this.dataSource, async manager => {
            requireRecord(await manager.findOne(ShopEntity, {where: {id: shopId}, lock: FOR_UPDATE}), `shop ${shopId}`);
            await manager.delete(ShopClosureEntity, {shopId, date: In(dates)});
            const closures = change.isOpen ? [] : dates.map(date => ({shopId, date}));
            await manager.insert(ShopClosureEntity, closures);
            await this.tourEditor.incrementContentVersions(manager, shopId);
        });
    }
}
