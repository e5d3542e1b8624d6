import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {LocalBooking} from '../entities/LocalBooking';
import {useBooking} from '../hooks/useBooking';
import {useServices} from '../hooks/useServices';
import {useSignInAction} from '../hooks/useSignInAction';
import {useUser} from '../hooks/useUser';
import {EmptyState, LoadingState} from './StateViews';

interface BookingGuardProps {
    bookingId: string;
    children(booking: LocalBooking): ReactElement;
}

/** Replaces a booking's screen when its user signs out, or another signs in, while the screen is open. */
export function BookingGuard({bookingId, children}: BookingGuardProps): ReactElement {
    const {t} = useTranslation();
    const booking = useBooking(bookingId);
    const user = useUser();
    const isLoaded = useStore(useServices().bookingStore.state, state => state.isLoaded);
    const signInAction = useSignInAction();
    if (booking) {
        return children(booking);
    }
    if (user && !isLoaded) {
        return <LoadingState />;
    }
    return (
        <EmptyState
            icon="account-outline"
            title={t('myTours.unavailable.title')}
            message={t('myTours.unavailable.message')}
            action={signInAction}
        />
    );
}
