import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BookingAddresses} from '../../components/BookingAddresses';
import {BookingGuard} from '../../components/BookingGuard';
import {Button} from '../../components/Button';
import {DownloadStatus} from '../../components/DownloadStatus';
import {Hero} from '../../components/Hero';
import {Screen} from '../../components/Screen';
import type {ScreenParams} from '../../definitions/screens';
import {useNavigation, useScreenTitle} from '../../hooks/useNavigation';
import {useServices} from '../../hooks/useServices';
import {useUser} from '../../hooks/useUser';
import {BookingSummary} from './BookingSummary';

function ViewBookingButton({bookingId}: {bookingId: string}): ReactElement {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {navigator} = useServices().adapters;
    const {mutate: openBooking, isPending} = useMutation({
        async mutationFn() {
            navigator.selectTab('myTours');
            // A push waits for its screen to render, which a stack beneath a modal may not do.
            await navigation.dismissModal();
            await navigator.popToRoot('myTours');
            await navigator.pushScreen('myTours', 'MyTours/BookingDetail', {bookingId});
        },
    });
    return <Button label={t('booking.confirmation.viewBooking')} isLoading={isPending} onPress={openBooking} />;
}

export function ConfirmationScreen({bookingId}: ScreenParams['Booking/Confirmation']): ReactElement {
    const {t} = useTranslation();
    const email = useUser()?.email;
    useScreenTitle(t('booking.confirmation.title'));
    return (
        <BookingGuard bookingId={bookingId}>
            {booking => (
                <Screen footer={<ViewBookingButton bookingId={bookingId} />}>
                    <Hero
                        icon="check-bold"
                        tone="success"
                        title={t('booking.confirmation.heading')}
                        message={t('booking.confirmation.message', {email})}
                    />
                    <BookingSummary booking={booking} />
                    <BookingAddresses booking={booking} />
                    <DownloadStatus booking={booking} />
                </Screen>
            )}
        </BookingGuard>
    );
}
