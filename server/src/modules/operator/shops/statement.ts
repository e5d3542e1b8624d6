import {getLocalDate, getLocalTime, type Locale} from '@miette/domain';
import {
    ANOMALY_DESCRIPTIONS,
    OPERATOR_TIMEZONE,
    type ListPage,
    type ListQuery,
    type Statement,
    type StatementLine,
} from '@miette/domain/operator';
import {stringify} from 'csv-stringify/sync';
import type {EntityManager, FindManyOptions} from 'typeorm';
import {RedemptionEntity, type RedemptionRecord} from '../../../entities';
import {addBookingReferences, findListPage} from '../listQueries';
import {getShop} from './shopQueries';

/** A French spreadsheet expects a decimal comma, and therefore semicolons between cells. */
const CSV_FORMATS = {
    en: {
        delimiter: ',',
        columns: ['Shop', 'Redeemed (Paris time)', 'Booking', 'Portions', 'Rate (EUR)', 'Amount (EUR)', 'Note'],
    },
    fr: {
        delimiter: ';',
        columns: [
            'Commerce',
            'Validation (heure de Paris)',
            'Réservation',
            'Portions',
            'Tarif (EUR)',
            'Montant (EUR)',
            'Remarque',
        ],
    },
};

/** The columns of the `redemptions_statement` index, in its order. */
function createLineOptions(shopId: string, month: string): FindManyOptions<RedemptionRecord> {
    return {
        select: {
            id: true,
            redeemedAt: true,
            bookingId: true,
            portionCount: true,
            ratePerPortionCents: true,
            anomalyReason: true,
        },
        where: {shopId, statementMonth: month},
        order: {redeemedAt: 'ASC', id: 'ASC'},
    };
}

async function loadLines(manager: EntityManager, redemptions: RedemptionRecord[]): Promise<StatementLine[]> {
    return (await addBookingReferences(manager, redemptions)).map(redemption => ({
        ...redemption,
        redeemedAt: redemption.redeemedAt.toISOString(),
        amountCents: redemption.portionCount * redemption.ratePerPortionCents,
    }));
}

export async function loadStatement(manager: EntityManager, shopId: string, month: string): Promise<Statement> {
    const shop = await getShop(manager, shopId);
    const [totals] = await manager
        .createQueryBuilder(RedemptionEntity, 'redemption')
        .select('COALESCE(SUM(redemption.portionCount), 0)', 'portionCount')
        .addSelect('COALESCE(SUM(redemption.portionCount * redemption.ratePerPortionCents), 0)', 'totalCents')
        .where({shopId, statementMonth: month})
        .getRawMany<{portionCount: string; totalCents: string}>();
    return {
        shopName: shop.name,
        month,
        portionCount: Number(totals.portionCount),
        totalCents: Number(totals.totalCents),
    };
}

export async function listStatementLines(
    manager: EntityManager,
    shopId: string,
    month: string,
    query: ListQuery,
): Promise<ListPage<StatementLine>> {
    const page = await findListPage(manager.getRepository(RedemptionEntity), query, createLineOptions(shopId, month));
    return {...page, items: await loadLines(manager, page.items)};
}

export async function createStatementCsv(
    manager: EntityManager,
    shopId: string,
    month: string,
    locale: Locale,
): Promise<string> {
    const {shopName, portionCount, totalCents} = await loadStatement(manager, shopId, month);
    const lines = await loadLines(manager, await manager.find(RedemptionEntity, createLineOptions(shopId, month)));
    const euroFormat = new Intl.NumberFormat(locale, {minimumFractionDigits: 2, useGrouping: false});
    const rows = lines.map(line => [
        shopName,
        `${getLocalDate(line.redeemedAt, OPERATOR_TIMEZONE)} ${getLocalTime(line.redeemedAt, OPERATOR_TIMEZONE)}`,
        line.bookingReference,
        line.portionCount,
        euroFormat.format(line.ratePerPortionCents / 100),
        euroFormat.format(line.amountCents / 100),
        line.anomalyReason && ANOMALY_DESCRIPTIONS[locale][line.anomalyReason],
    ]);
    const totalRow = [shopName, 'Total', '', portionCount, '', euroFormat.format(totalCents / 100), ''];
    // Without the byte-order mark, Excel misreads accents.
    return stringify([...rows, totalRow], {...CSV_FORMATS[locale], header: true, bom: true, escape_formulas: true});
}
