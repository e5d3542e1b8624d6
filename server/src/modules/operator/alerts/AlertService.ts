import type {Anomaly, FailedEmail, FailedRefund, ListPage, ListQuery} from '@miette/domain/operator';
import type {DataSource} from 'typeorm';
import {requireRecord} from '../../../ApiError';
import type {Clock} from '../../../Clock';
import {OutboxEmailEntity, RedemptionEntity, RefundEntity, StopEntity} from '../../../entities';
import {addBookingReferences, findListPage, loadRowsById, mapListPage} from '../listQueries';
import {serializeCreatedAt} from '../timestamps';

const UNRESOLVED = {where: {needsReview: true}, order: {id: 'DESC'}} as const;

/** Lists what needs an operator's attention. Resolving an alert that is already resolved does nothing. */
export class AlertService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
    ) {}

    async listAnomalies(query: ListQuery): Promise<ListPage<Anomaly>> {
        const page = await findListPage(this.dataSource.getRepository(RedemptionEntity), query, UNRESOLVED);
        const stopIds = page.items.map(redemption => redemption.stopId);
        const stops = await loadRowsById(this.dataSource.getRepository(StopEntity), stopIds);
        const items = await addBookingReferences(this.dataSource.manager, page.items);
        return mapListPage({...page, items}, redemption => ({
            ...redemption,
            stopName: stops[redemption.stopId].name,
            redeemedAt: redemption.redeemedAt.toISOString(),
            anomalyReason: requireRecord(redemption.anomalyReason, `anomalyReason of redemption ${redemption.id}`),
        }));
    }

    async listFailedRefunds(query: ListQuery): Promise<ListPage<FailedRefund>> {
        const page = await findListPage(this.dataSource.getRepository(RefundEntity), query, UNRESOLVED);
        const items = await addBookingReferences(this.dataSource.manager, page.items);
        return mapListPage({...page, items}, serializeCreatedAt);
    }

    async listFailedEmails(query: ListQuery): Promise<ListPage<FailedEmail>> {
        const page = await findListPage(this.dataSource.getRepository(OutboxEmailEntity), query, {
            where: {status: 'failed'},
            // With an order by `id` alone, MySQL sometimes scans the primary key through every newer sent e-mail.
            order: {nextAttemptAt: 'DESC', id: 'DESC'},
        });
        return mapListPage(page, serializeCreatedAt);
    }

    async resolveAnomaly(id: string): Promise<void> {
        await this.dataSource.manager.update(RedemptionEntity, id, {needsReview: false});
    }

    async resolveFailedRefund(id: string): Promise<void> {
        await this.dataSource.manager.update(RefundEntity, id, {needsReview: false});
    }

    async discardFailedEmail(id: string): Promise<void> {
        await this.dataSource.manager.delete(OutboxEmailEntity, {id, status: 'failed'});
    }

    async retryFailedEmail(id: string): Promise<void> {
        await this.dataSource.manager.update(
            OutboxEmailEntity,
            {id, status: 'failed'},
            {status: 'pending', attemptCount: 0, nextAttemptAt: this.clock.getNow()},
        );
    }
}
