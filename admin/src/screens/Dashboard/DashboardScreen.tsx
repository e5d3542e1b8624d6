import {dashboardSchema, MAX_TASK_COUNT, type Dashboard, type TourDay} from '@miette/domain/operator';
import NextIcon from '@mui/icons-material/ChevronRight';
import WarningIcon from '@mui/icons-material/WarningAmber';
import {Box, ListItemButton, ListItemText, Stack, Typography} from '@mui/material';
import {sumBy} from 'es-toolkit';
import {lazy, Suspense, type ReactElement, type ReactNode} from 'react';
import {Link} from 'react-router-dom';
import {CreateLinkButton} from '../../components/buttons';
import {Columns} from '../../components/Columns';
import {LabelledValue} from '../../components/LabelledValue';
import {Page} from '../../components/Page';
import {LoadingState, QueryView} from '../../components/QueryView';
import {Section} from '../../components/Section';
import {StatusChip} from '../../components/StatusChip';
import {useI18n} from '../../hooks/useI18n';
import {useOperatorQuery} from '../../hooks/useOperatorQuery';
import {getCalendarPath} from '../Calendar/calendarPath';

const BookingsChart = lazy(async () => ({default: (await import('./BookingsChart')).BookingsChart}));

const TASKS = [
    {name: 'pendingReviews', path: '/reviews', tone: 'warning'},
    {name: 'openMessages', path: '/messages', tone: 'warning'},
    {name: 'anomalies', path: '/alerts?tab=anomalies', tone: 'warning'},
    {name: 'failedRefunds', path: '/alerts?tab=failedRefunds', tone: 'negative'},
    {name: 'failedEmails', path: '/alerts?tab=failedEmails', tone: 'negative'},
] as const;

function LinkRow({path, label, children}: {path: string; label: string; children: ReactNode}): ReactElement {
    return (
        <ListItemButton component={Link} to={path} sx={{gap: 1, mx: -1, px: 1, py: 0.75, borderRadius: 1}}>
            <ListItemText primary={label} />
            {children}
            <NextIcon fontSize="small" color="action" />
        </ListItemButton>
    );
}

function TourDayRow({day, label}: {day: TourDay; label: string}): ReactElement {
    const {formatAttendance} = useI18n();
    return (
        <LinkRow path={getCalendarPath(day)} label={label}>
            <Typography variant="body2" color="textSecondary" sx={{flexShrink: 0, maxWidth: {xs: 112, sm: 'none'}}}>
                {formatAttendance(day)}
            </Typography>
        </LinkRow>
    );
}

function ClosedDaysSection({bookedClosedDays}: Dashboard): ReactElement {
    const {translate, selectText, formatDate} = useI18n();
    return (
        <Section
            title={translate('dashboard.closedDaysTitle')}
            hint={translate('dashboard.closedDaysHint')}
            actions={<WarningIcon color="warning" />}>
            <Box>
                {bookedClosedDays.map(day => (
                    <TourDayRow
                        key={`${day.tourId}.${day.date}`}
                        day={day}
                        label={`${formatDate(day.date)} · ${selectText(day.tourTitle)}`}
                    />
                ))}
            </Box>
        </Section>
    );
}

function TodaySection({todayTours}: Dashboard): ReactElement {
    const {translate, selectText} = useI18n();
    return (
        <Section title={translate('dashboard.today')}>
            <Stack direction="row" spacing={6}>
                <LabelledValue isLarge label={translate('bookings.title')}>
                    {sumBy(todayTours, tour => tour.bookingCount)}
                </LabelledValue>
                <LabelledValue isLarge label={translate('common.people')}>
                    {sumBy(todayTours, tour => tour.headcount)}
                </LabelledValue>
            </Stack>
            <Box>
                {todayTours.length === 0 && (
                    <Typography color="textSecondary">{translate('dashboard.noBookingsToday')}</Typography>
                )}
                {todayTours.map(day => (
                    <TourDayRow key={day.tourId} day={day} label={selectText(day.tourTitle)} />
                ))}
            </Box>
        </Section>
    );
}

function TasksSection({taskCounts}: Dashboard): ReactElement {
    const {translate} = useI18n();
    return (
        <Section title={translate('dashboard.tasksTitle')}>
            <Box>
                {TASKS.map(({name, path, tone}) => (
                    <LinkRow key={name} path={path} label={translate(`dashboard.tasks.${name}`)}>
                        <StatusChip
                            tone={taskCounts[name] === 0 ? 'neutral' : tone}
                            label={taskCounts[name] >= MAX_TASK_COUNT ? `${MAX_TASK_COUNT}+` : String(taskCounts[name])}
                        />
                    </LinkRow>
                ))}
            </Box>
        </Section>
    );
}

export function DashboardScreen(): ReactElement {
    const {translate, formatLongDate} = useI18n();
    const query = useOperatorQuery(dashboardSchema, '/dashboard');
    return (
        <Page title={translate('dashboard.title')} subtitle={query.data && formatLongDate(query.data.today)}>
            <QueryView query={query}>
                {dashboard => (
                    <>
                        {!dashboard.hasTours && (
                            <Section title={translate('dashboard.welcomeTitle')} hint={translate('tours.emptyHint')}>
                                <div>
                                    <CreateLinkButton path="/tours/create" label={translate('tours.create')} />
                                </div>
                            </Section>
                        )}
                        {dashboard.bookedClosedDays.length > 0 && <ClosedDaysSection {...dashboard} />}
                        <Columns template="3fr 2fr" gap={3} alignItems="stretch">
                            <TodaySection {...dashboard} />
                            <TasksSection {...dashboard} />
                        </Columns>
                        <Section title={translate('dashboard.chartTitle')} hint={translate('dashboard.chartHint')}>
                            <Suspense fallback={<LoadingState />}>
                                <BookingsChart bookingsPerDay={dashboard.bookingsPerDay} today={dashboard.today} />
                            </Suspense>
                        </Section>
                    </>
                )}
            </QueryView>
        </Page>
    );
}
