import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {LocalBooking} from '../entities/LocalBooking';
import {useConfirmation} from './useConfirmation';
import {useFormatters, useLocale} from './useLocale';
import {useServices} from './useServices';

/** Resolves with false when the user cancels the confirmation dialog. */
type ConfirmedAction = UseMutationResult<boolean, Error, void>;

export function useSignOut(): ConfirmedAction {
    const {t} = useTranslation();
    const {account} = useServices();
    const runConfirmed = useConfirmation();
    return useMutation({
        mutationFn: () => runConfirmed(t('profile.signOut', {returnObjects: true}), () => account.signOut()),
    });
}

export function useAccountDeletion(): ConfirmedAction {
    const {t} = useTranslation();
    const locale = useLocale();
    const {formatPrice, formatShortDate} = useFormatters();
    const {account, session, signInPrompt} = useServices();
    const runConfirmed = useConfirmation();

    function describeLostBookings(bookings: LocalBooking[]): string {
        const lines = bookings.map(
            ({tour, date, totalCents}) =>
                `• ${tour.title[locale]}, ${formatShortDate(date)} (${formatPrice(totalCents)})`,
        );
        return [t('profile.deletion.lostBookings', {count: bookings.length}), ...lines].join('\n');
    }

    async function requestDeletion(): Promise<boolean> {
        const lostBookings = await account.prepareDeletion();
        const warning = t('profile.deletion.message', {email: session.state.getState().user?.email});
        const message = lostBookings.length === 0 ? warning : `${warning}\n\n${describeLostBookings(lostBookings)}`;
        const text = {title: t('profile.deletion.title'), message, confirmLabel: t('profile.deletion.confirmLabel')};
        return runConfirmed(text, () => account.deleteAccount());
    }

    return useMutation({mutationFn: () => signInPrompt.runSignedIn(requestDeletion)});
}
