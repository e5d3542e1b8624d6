import {PAYMENT_TIMEOUT_MIN} from '@miette/domain';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Hero} from '../../components/Hero';
import type {IconName} from '../../components/Icon';
import {ErrorNotice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import type {ScreenParams} from '../../definitions/screens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useNavigation, useScreenTitle} from '../../hooks/useNavigation';
import {usePayment, type PaymentStatus} from '../../hooks/usePayment';
import {useServices} from '../../hooks/useServices';
import {useSignInAction} from '../../hooks/useSignInAction';
import {hasErrorCode} from '../../utils/AppError';
import {BookingSummary} from './BookingSummary';

type ShownStatus = Exclude<PaymentStatus, 'paid'>;

/** A status without an icon shows a spinner. */
const STATUS_VIEWS: Record<ShownStatus, {icon?: IconName; action?: 'retry' | 'leave'}> = {
    preparing: {},
    confirming: {},
    cancelled: {icon: 'credit-card-clock-outline', action: 'retry'},
    declined: {icon: 'credit-card-off-outline', action: 'retry'},
    failed: {icon: 'credit-card-remove-outline', action: 'retry'},
    unavailable: {icon: 'cloud-off-outline', action: 'retry'},
    rejected: {icon: 'calendar-alert-outline', action: 'leave'},
    expired: {icon: 'timer-sand-complete', action: 'leave'},
    refunded: {icon: 'credit-card-refund-outline', action: 'leave'},
};

export function PaymentScreen(params: ScreenParams['Booking/Payment']): ReactElement {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {adapters, backgroundTasks} = useServices();
    const signInAction = useSignInAction();
    const {status, booking, error, attemptPayment} = usePayment(params);
    const errorMessage = useErrorMessage(error);
    const isFromForm = 'request' in params;
    const paidBookingId = status === 'paid' ? booking?.id : undefined;
    useScreenTitle(t('booking.payment.title'));

    useEffect(() => {
        if (paidBookingId) {
            backgroundTasks.trackTask(navigation.replaceStack('Booking/Confirmation', {bookingId: paidBookingId}));
            if (isFromForm) {
                // Closing Confirmation must not lead back to the form that was just paid.
                backgroundTasks.trackTask(adapters.navigator.popToRoot('explore'));
            }
        }
    }, [adapters, backgroundTasks, isFromForm, navigation, paidBookingId]);

    const shownStatus = status === 'paid' ? 'confirming' : status;
    const {icon, action} = STATUS_VIEWS[shownStatus];
    const title = t(`booking.payment.${shownStatus}.title`);
    const statusMessage = t(`booking.payment.${shownStatus}.message`, {timeoutMin: PAYMENT_TIMEOUT_MIN});
    const message = shownStatus === 'confirming' ? statusMessage : (errorMessage ?? statusMessage);
    useAnnouncement(`${title}. ${message}`);

    const actions = {
        retry: {label: t(status === 'cancelled' ? 'booking.payment.resume' : 'common.retry'), onPress: attemptPayment},
        leave: {label: t(isFromForm ? 'booking.payment.backToForm' : 'common.close'), onPress: navigation.dismissModal},
    };
    return (
        <Screen isCentred={!booking && status !== 'preparing'} footer={action && <Button {...actions[action]} />}>
            <Hero icon={icon} title={title} message={message} />
            {status === 'confirming' && hasErrorCode(error, 'unauthorized') && (
                <ErrorNotice error={error} action={signInAction} />
            )}
            {booking && <BookingSummary booking={booking} />}
        </Screen>
    );
}
