import type {Anomaly, FailedEmail, FailedRefund} from '@miette/domain/operator';
import {Tab, Tabs, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {DataTable, ListBase} from 'react-admin';
import {useSearchParams} from 'react-router-dom';
import {sendOperatorRequest} from '../../api/apiClient';
import {ActionButton, RecordLink} from '../../components/buttons';
import {ListContent, ListTable, ROWS_PER_PAGE} from '../../components/ListContent';
import {Page} from '../../components/Page';
import {useI18n} from '../../hooks/useI18n';

const AnomalyColumn = DataTable.Col<Anomaly>;
const RefundColumn = DataTable.Col<FailedRefund>;
const EmailColumn = DataTable.Col<FailedEmail>;

function ResolveButton({path}: {path: string}): ReactElement {
    const {translate} = useI18n();
    return (
        <ActionButton
            sendRequest={() => sendOperatorRequest('POST', `${path}/resolution`)}
            successKey="alerts.resolved">
            {translate('alerts.resolve')}
        </ActionButton>
    );
}

function renderBookingLink({bookingId, bookingReference}: Anomaly | FailedRefund): ReactElement {
    return <RecordLink path={`/bookings/${bookingId}`}>{bookingReference}</RecordLink>;
}

function AnomalyTable(): ReactElement {
    const {translate, selectText, formatTimestamp} = useI18n();
    return (
        <ListTable rowClick={false}>
            <AnomalyColumn label={translate('common.booking')} render={renderBookingLink} />
            <AnomalyColumn label={translate('common.redeemedAt')} render={row => formatTimestamp(row.redeemedAt)} />
            <AnomalyColumn label={translate('alerts.stop')} render={row => selectText(row.stopName)} />
            <AnomalyColumn label={translate('common.portions')} render={row => row.portionCount} align="right" />
            <AnomalyColumn
                label={translate('alerts.reason')}
                render={row => translate(`alerts.anomalyReasons.${row.anomalyReason}`)}
            />
            <AnomalyColumn align="right" render={row => <ResolveButton path={`/anomalies/${row.id}`} />} />
        </ListTable>
    );
}

function FailedRefundTable(): ReactElement {
    const {translate, formatPrice, formatTimestamp} = useI18n();
    return (
        <ListTable rowClick={false}>
            <RefundColumn label={translate('common.booking')} render={renderBookingLink} />
            <RefundColumn label={translate('common.date')} render={row => formatTimestamp(row.createdAt)} />
            <RefundColumn
                label={translate('common.amount')}
                render={row => formatPrice(row.amountCents)}
                align="right"
            />
            <RefundColumn label={translate('alerts.stripeReason')} render={row => row.failureReason} />
            <RefundColumn align="right" render={row => <ResolveButton path={`/failed-refunds/${row.id}`} />} />
        </ListTable>
    );
}

function FailedEmailTable(): ReactElement {
    const {translate, formatTimestamp} = useI18n();
    return (
        <ListTable rowClick={false}>
            <EmailColumn label={translate('alerts.recipient')} render={row => row.recipient} />
            <EmailColumn label={translate('common.date')} render={row => formatTimestamp(row.createdAt)} />
            <EmailColumn label={translate('alerts.subject')} render={row => row.subject} />
            <EmailColumn label={translate('alerts.mailServerReason')} render={row => row.failureReason} />
            <EmailColumn
                align="right"
                render={row => (
                    <>
                        <ActionButton
                            sendRequest={() => sendOperatorRequest('POST', `/failed-emails/${row.id}/retry`)}
                            successKey="alerts.emailQueued">
                            {translate('alerts.sendAgain')}
                        </ActionButton>
                        <ResolveButton path={`/failed-emails/${row.id}`} />
                    </>
                )}
            />
        </ListTable>
    );
}

const TABS = [
    {name: 'anomalies', resource: 'anomalies', Table: AnomalyTable},
    {name: 'failedRefunds', resource: 'failed-refunds', Table: FailedRefundTable},
    {name: 'failedEmails', resource: 'failed-emails', Table: FailedEmailTable},
] as const;

export function AlertsScreen(): ReactElement {
    const {translate} = useI18n();
    const [searchParams, setSearchParams] = useSearchParams();
    const {name, resource, Table} = TABS.find(tab => tab.name === searchParams.get('tab')) ?? TABS[0];
    return (
        <Page title={translate('alerts.title')}>
            <Tabs value={name} variant="scrollable" onChange={(_event, tab) => setSearchParams({tab})}>
                {TABS.map(tab => (
                    <Tab key={tab.name} value={tab.name} label={translate(`dashboard.tasks.${tab.name}`)} />
                ))}
            </Tabs>
            <ListBase
                key={resource}
                resource={resource}
                perPage={ROWS_PER_PAGE}
                disableSyncWithLocation
                storeKey={false}>
                <ListContent emptyTitle={translate('alerts.emptyTitle')} emptyHint={translate('alerts.emptyHint')}>
                    <Typography color="textSecondary">{translate(`alerts.hints.${name}`)}</Typography>
                    <Table />
                </ListContent>
            </ListBase>
        </Page>
    );
}
