import {dateSchema} from '@miette/domain';
import {
    calendarDaySchema,
    getMonth,
    tourSummarySchema,
    type CalendarDay,
    type TourSummary,
} from '@miette/domain/operator';
import {Card, MenuItem, Stack, TextField} from '@mui/material';
import type {ReactElement} from 'react';
import {useSearchParams} from 'react-router-dom';
import {sendOperatorRequest} from '../../api/apiClient';
import {ActionButton} from '../../components/buttons';
import {Columns} from '../../components/Columns';
import {DialogButton} from '../../components/DialogButton';
import {MonthSelector} from '../../components/MonthSelector';
import {Page} from '../../components/Page';
import {EmptyState, QueryView} from '../../components/QueryView';
import {Section} from '../../components/Section';
import {OpeningChangeDialog} from '../../forms/OpeningChangeDialog';
import {useI18n} from '../../hooks/useI18n';
import {useAllItems, useOperatorQuery} from '../../hooks/useOperatorQuery';
import {getToday} from '../../utils/today';
import {DayBookings} from '../Bookings/DayBookings';
import {getDayState, isDayClosed} from './dayState';
import {MonthGrid} from './MonthGrid';

function DaySection({tourId, day}: {tourId: string; day: CalendarDay}): ReactElement {
    const {translate, formatLongDate} = useI18n();
    const state = getDayState(day);
    const change = {startDate: day.date, endDate: day.date, isOpen: !day.isOpen};
    return (
        <Section
            title={formatLongDate(day.date)}
            hint={translate(`calendar.stateHints.${state}`, {names: day.closedShopNames.join(', ')})}>
            {!day.isPast && (
                <ActionButton
                    variant="contained"
                    sendRequest={() => sendOperatorRequest('PUT', `/tours/${tourId}/calendar`, change)}
                    successKey="common.saved">
                    {translate(day.isOpen ? 'calendar.closeDay' : 'calendar.openDay')}
                </ActionButton>
            )}
            <DayBookings filter={{tourId, date: day.date}} isClosed={isDayClosed(state)} />
        </Section>
    );
}

function TourCalendar({tours}: {tours: TourSummary[]}): ReactElement {
    const {translate, selectText} = useI18n();
    const [searchParams, setSearchParams] = useSearchParams();
    const tourId = (tours.find(tour => tour.id === searchParams.get('tourId')) ?? tours[0]).id;
    const date = dateSchema.catch(getToday).parse(searchParams.get('date'));
    const daysQuery = useOperatorQuery(calendarDaySchema.array(), `/tours/${tourId}/calendar/${getMonth(date)}`);
    const selectedDay = daysQuery.data?.find(day => day.date === date);

    function updateSelection(selection: {tourId: string} | {date: string}): void {
        setSearchParams({tourId, date, ...selection}, {replace: true});
    }

    return (
        <>
            <Stack direction="row" spacing={2} sx={{justifyContent: 'space-between', flexWrap: 'wrap'}}>
                <TextField
                    select
                    label={translate('common.tour')}
                    value={tourId}
                    onChange={event => updateSelection({tourId: event.target.value})}
                    sx={{maxWidth: 420}}>
                    {tours.map(tour => (
                        <MenuItem key={tour.id} value={tour.id}>
                            {selectText(tour.title)}
                        </MenuItem>
                    ))}
                </TextField>
                <DialogButton
                    renderDialog={closeDialog => (
                        <OpeningChangeDialog
                            path={`/tours/${tourId}/calendar`}
                            hint={translate('calendar.rangeHint')}
                            initialDate={date}
                            onClose={closeDialog}
                        />
                    )}>
                    {translate('calendar.changeRange')}
                </DialogButton>
            </Stack>
            <Columns template="2fr 1fr" gap={3}>
                <Card sx={{p: 2}}>
                    <Stack spacing={1}>
                        <MonthSelector
                            month={getMonth(date)}
                            onChange={month => updateSelection({date: `${month}-01`})}
                        />
                        <QueryView query={daysQuery}>
                            {days => (
                                <MonthGrid
                                    days={days}
                                    selectedDate={date}
                                    onSelect={selectedDate => updateSelection({date: selectedDate})}
                                />
                            )}
                        </QueryView>
                    </Stack>
                </Card>
                {selectedDay && <DaySection tourId={tourId} day={selectedDay} />}
            </Columns>
        </>
    );
}

export function CalendarScreen(): ReactElement {
    const {translate} = useI18n();
    const toursQuery = useAllItems(tourSummarySchema, 'tours');
    return (
        <Page title={translate('calendar.title')}>
            <QueryView query={toursQuery}>
                {tours =>
                    tours.length === 0 ? (
                        <EmptyState title={translate('tours.emptyTitle')} hint={translate('calendar.emptyHint')} />
                    ) : (
                        <TourCalendar tours={tours} />
                    )
                }
            </QueryView>
        </Page>
    );
}
