import {groupBookings, type BookingSection} from '@miette/domain';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText';
import {CardList} from '../../components/CardList';
import {OfflineBanner} from '../../components/OfflineBanner';
import {InlineQueryState, SkeletonCards} from '../../components/QueryStates';
import {EmptyState, ErrorState} from '../../components/StateViews';
import {SignInBanner} from '../../components/SyncStatus';
import type {LocalBooking} from '../../entities/LocalBooking';
import {useBookings, useBookingsLoader} from '../../hooks/useBooking';
import {useScreenTitle} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useServices} from '../../hooks/useServices';
import {useSignInAction} from '../../hooks/useSignInAction';
import {useUser} from '../../hooks/useUser';
import {hasErrorCode} from '../../utils/AppError';
import {BookingCard} from './BookingCard';
import {useBookingPages} from './useBookingPages';

const INITIAL_ROW_COUNT = 9;

/** A row without a `booking` is its section's heading. */
interface BookingListRow {
    id: string;
    section: BookingSection;
    booking?: LocalBooking;
}

function createRows(bookings: LocalBooking[], now: Date): BookingListRow[] {
    return groupBookings(bookings, now).flatMap(({section, bookings: members}) => [
        {id: section, section},
        ...members.map(booking => ({id: booking.id, section, booking})),
    ]);
}

function SignedOutState(): ReactElement {
    const {t} = useTranslation();
    return (
        <EmptyState
            icon="map-marker-path"
            title={t('myTours.signedOut.title')}
            message={t('myTours.signedOut.message')}
            action={useSignInAction()}
        />
    );
}

function BookingList(): ReactElement {
    const {t} = useTranslation();
    const now = useNow();
    const {adapters} = useServices();
    const bookings = useBookings();
    const rows = useMemo(() => createRows(bookings, now), [bookings, now]);
    const pages = useBookingPages(rows.length);
    const isUnauthorized = hasErrorCode(pages.error, 'unauthorized');

    function renderRow({section, booking}: BookingListRow): ReactElement {
        return booking ? (
            <BookingCard booking={booking} now={now} isFeatured={section === 'current'} />
        ) : (
            <AppText variant="title" role="heading">
                {t(`myTours.sections.${section}`)}
            </AppText>
        );
    }

    if (rows.length === 0 && pages.isPending) {
        return <SkeletonCards />;
    }
    if (rows.length === 0 && pages.error) {
        return isUnauthorized ? <SignedOutState /> : <ErrorState error={pages.error} onRetry={pages.refreshPages} />;
    }
    return (
        <CardList
            items={rows}
            renderCard={renderRow}
            initialCardCount={INITIAL_ROW_COUNT}
            header={
                <>
                    <OfflineBanner hasRefreshFailed={pages.error !== null && !isUnauthorized} />
                    <SignInBanner />
                </>
            }
            footer={
                pages.hasNextPage ? <InlineQueryState error={pages.error} onRetry={pages.fetchNextPage} /> : undefined
            }
            emptyState={
                <EmptyState
                    icon="food-croissant"
                    title={t('myTours.empty.title')}
                    message={t('myTours.empty.message')}
                    action={{label: t('myTours.empty.action'), onPress: () => adapters.navigator.selectTab('explore')}}
                />
            }
            onRefresh={pages.refreshPages}
            onEndReached={pages.handleEndReached}
        />
    );
}

/** Reads SQLite first, so that the list never waits for the network. */
function StoredBookings(): ReactElement {
    const {bookingStore} = useServices();
    const isLoaded = useStore(bookingStore.state, state => state.isLoaded);
    const loader = useBookingsLoader();
    if (isLoaded) {
        return <BookingList />;
    }
    return loader.error ? <ErrorState error={loader.error} onRetry={loader.refetch} /> : <SkeletonCards />;
}

export function MyToursScreen(): ReactElement {
    useScreenTitle(useTranslation().t('common.tabs.myTours'));
    return useUser() ? <StoredBookings /> : <SignedOutState />;
}
