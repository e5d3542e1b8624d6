import {getMonth, statementSchema, type Statement, type StatementLine} from '@miette/domain/operator';
import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import {Stack, Typography} from '@mui/material';
import {useState, type ReactElement} from 'react';
import {DataTable, ListBase} from 'react-admin';
import {sendOperatorRequest} from '../../api/apiClient';
import {ActionButton, RecordLink} from '../../components/buttons';
import {LabelledValue} from '../../components/LabelledValue';
import {ListContent, ListTable, ROWS_PER_PAGE} from '../../components/ListContent';
import {MonthSelector} from '../../components/MonthSelector';
import {QueryView} from '../../components/QueryView';
import {Section} from '../../components/Section';
import {useI18n} from '../../hooks/useI18n';
import {useOperatorQuery} from '../../hooks/useOperatorQuery';
import {getToday} from '../../utils/today';

const Column = DataTable.Col<StatementLine>;

async function downloadFile(path: string, fileName: string): Promise<void> {
    const response = await sendOperatorRequest('GET', path);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
}

function BookingCell({line}: {line: StatementLine}): ReactElement {
    const {translate} = useI18n();
    return (
        <>
            <RecordLink path={`/bookings/${line.bookingId}`}>{line.bookingReference}</RecordLink>
            {line.anomalyReason && (
                <Typography variant="body2" color="warning" sx={{overflowWrap: 'normal'}}>
                    {translate(`alerts.anomalyReasons.${line.anomalyReason}`)}
                </Typography>
            )}
        </>
    );
}

function StatementView({statement, resource}: {statement: Statement; resource: string}): ReactElement {
    const {translate, locale, formatPrice, formatTimestamp} = useI18n();
    const fileName = `Miette ${statement.month} ${statement.shopName}.csv`;
    return (
        <>
            <Stack direction="row" spacing={5} sx={{alignItems: 'center', flexWrap: 'wrap'}}>
                <LabelledValue isLarge label={translate('shops.statement.total')}>
                    {formatPrice(statement.totalCents)}
                </LabelledValue>
                <LabelledValue isLarge label={translate('common.portions')}>
                    {statement.portionCount}
                </LabelledValue>
                <ActionButton
                    variant="outlined"
                    startIcon={<DownloadIcon />}
                    sx={{ml: 'auto'}}
                    sendRequest={() => downloadFile(`/${resource}/csv?locale=${locale}`, fileName)}
                    successKey="shops.statement.downloaded">
                    {translate('shops.statement.download')}
                </ActionButton>
            </Stack>
            <ListBase resource={`${resource}/lines`} perPage={ROWS_PER_PAGE} disableSyncWithLocation storeKey={false}>
                <ListContent
                    emptyTitle={translate('shops.statement.emptyTitle')}
                    emptyHint={translate('shops.statement.emptyHint')}>
                    <ListTable rowClick={false}>
                        <Column
                            label={translate('common.redeemedAt')}
                            render={line => formatTimestamp(line.redeemedAt)}
                        />
                        <Column label={translate('common.booking')} render={line => <BookingCell line={line} />} />
                        <Column label={translate('common.portions')} render={line => line.portionCount} align="right" />
                        <Column
                            label={translate('shops.statement.rate')}
                            render={line => formatPrice(line.ratePerPortionCents)}
                            align="right"
                        />
                        <Column
                            label={translate('common.amount')}
                            render={line => formatPrice(line.amountCents)}
                            align="right"
                        />
                    </ListTable>
                </ListContent>
            </ListBase>
        </>
    );
}

export function StatementSection({shopId}: {shopId: string}): ReactElement {
    const {translate} = useI18n();
    const [month, setMonth] = useState(() => getMonth(getToday()));
    const resource = `shops/${shopId}/statements/${month}`;
    const query = useOperatorQuery(statementSchema, `/${resource}`);
    return (
        <Section
            title={translate('shops.statement.title')}
            actions={<MonthSelector month={month} onChange={setMonth} />}>
            <QueryView query={query}>
                {statement => <StatementView key={resource} statement={statement} resource={resource} />}
            </QueryView>
        </Section>
    );
}
