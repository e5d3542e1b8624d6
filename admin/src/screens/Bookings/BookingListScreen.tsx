import {dateSchema} from '@miette/domain';
import type {BookingSummary} from '@miette/domain/operator';
import type {ReactElement} from 'react';
import {DataTable, FilterLiveForm, ListBase} from 'react-admin';
import {RecordLink} from '../../components/buttons';
import {Columns} from '../../components/Columns';
import {ListContent, ListTable, ROWS_PER_PAGE} from '../../components/ListContent';
import {Page} from '../../components/Page';
import {PickerInput, StringInput} from '../../forms/StringInput';
import {useI18n} from '../../hooks/useI18n';
import {BookingStatusChip} from './BookingStatusChip';

const Column = DataTable.Col<BookingSummary>;

function validateOptionalDate(date: string | undefined): string | undefined {
    return !date || dateSchema.safeParse(date).success ? undefined : 'validation.date';
}

export function BookingListScreen(): ReactElement {
    const {translate, selectText, formatDate, formatPrice} = useI18n();
    return (
        <Page title={translate('bookings.title')}>
            <ListBase perPage={ROWS_PER_PAGE}>
                <FilterLiveForm>
                    <Columns template="420px 200px">
                        <StringInput source="search" type="search" label={translate('bookings.search')} />
                        <PickerInput
                            source="date"
                            type="date"
                            label={translate('bookings.tourDate')}
                            validate={validateOptionalDate}
                        />
                    </Columns>
                </FilterLiveForm>
                <ListContent emptyTitle={translate('bookings.emptyTitle')} emptyHint={translate('bookings.emptyHint')}>
                    <ListTable rowClick="edit">
                        <Column
                            label={translate('bookings.reference')}
                            render={row => <RecordLink path={`/bookings/${row.id}`}>{row.bookingReference}</RecordLink>}
                        />
                        <Column
                            label={translate('bookings.tourDate')}
                            render={row => formatDate(row.date)}
                            sx={{whiteSpace: 'nowrap'}}
                        />
                        <Column label={translate('common.tour')} render={row => selectText(row.tourTitle)} />
                        <Column
                            label={translate('bookings.customer')}
                            render={row => row.email ?? translate('bookings.deletedAccount')}
                        />
                        <Column label={translate('common.people')} render={row => row.partySize} align="right" />
                        <Column
                            label={translate('common.amount')}
                            render={row => formatPrice(row.totalCents)}
                            align="right"
                        />
                        <Column
                            label={translate('common.status')}
                            render={row => <BookingStatusChip status={row.status} />}
                        />
                    </ListTable>
                </ListContent>
            </ListBase>
        </Page>
    );
}
