import {getLocalDate, getLocalTime, type Locale} from '@miette/domain';
import {OPERATOR_TIMEZONE, type Statement} from '@miette/domain/operator';
import {stringify} from 'csv-stringify/sync';
import {sumBy} from 'es-toolkit';
import type {EntityManager} from 'typeorm';
import {BookingEntity, RedemptionEntity} from '../../../entities';
import {loadRowsById} from '../listQueries';
import {getShop} from './shopQueries';

/** A French spreadsheet expects a decimal comma, and therefore semicolons between cells. */
const CSV_FORMATS = {
    en: {
        delimiter: ',',
        columns: ['Shop', 'Redeemed (Paris time)', 'Booking', 'Portions', 'Rate (EUR)', 'Amount (EUR)'],
    },
    fr: {
        delimiter: ';',
        columns: ['Commerce', 'Validation (heure de Paris)', 'Réservation', 'Portions', 'Tarif (EUR)', 'Montant (EUR)'],
    },
};

export async function loadStatement(manager: EntityManager, shopId: string, month: string): Promise<Statement> {
    const shop = await getShop(manager, shopId);
    const redemptions = await manager.find(RedemptionEntity, {
        where: {shopId, statementMonth: month},
        order: {redeemedAt: 'ASC', id: 'ASC'},
    });
    const bookingIds = redemptions.map(redemption => redemption.bookingId);
    const bookings = await loadRowsById(manager.getRepository(BookingEntity), bookingIds);
    const lines = redemptions.map(redemption => ({
        ...redemption,
        redeemedAt: redemption.redeemedAt.toISOString(),
        bookingReference: bookings[redemption.bookingId].bookingReference,
        amountCents: redemption.portionCount * redemption.ratePerPortionCents,
    }));
    return {
        shopName: shop.name,
        month,
        lines,
        portionCount: sumBy(lines, line => line.portionCount),
        totalCents: sumBy(lines, line => line.amountCents),
    };
}

export function formatStatementCsv({shopName, lines, portionCount, totalCents}: Statement, locale: Locale): string {
    const euroFormat = new Intl.NumberFormat(locale, {minimumFractionDigits: 2, useGrouping: false});
    const rows = lines.map(line => [
        shopName,
        `${getLocalDate(line.redeemedAt, OPERATOR_TIMEZONE)} ${getLocalTime(line.redeemedAt, OPERATOR_TIMEZONE)}`,
        line.bookingReference,
        line.portionCount,
        euroFormat.format(line.ratePerPortionCents / 100),
        euroFormat.format(line.amountCents / 100),
    ]);
    const totalRow = [shopName, 'Total', '', portionCount, '', euroFormat.format(totalCents / 100)];
    // Without the byte-order mark, Excel misreads accents.
    return stringify([...rows, totalRow], {...CSV_FORMATS[locale], header: true, bom: true, escape_formulas: true});
}
