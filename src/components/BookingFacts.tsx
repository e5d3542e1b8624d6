import type {Booking} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../hooks/useLocale';
import {IconText} from './IconText';

/** The booking's date, opening window and party size, one a line. */
export function BookingFacts({booking}: {booking: Booking}): ReactElement {
    const {t} = useTranslation();
    const {formatLongDate} = useFormatters();
    const {openTime, closeTime, city} = booking.tour;
    return (
        <>
            <IconText icon="calendar-outline">{formatLongDate(booking.date)}</IconText>
            <IconText icon="clock-outline">{t('common.openingWindow', {openTime, closeTime, city})}</IconText>
            <IconText icon="account-multiple-outline">{t('common.people', {count: booking.partySize})}</IconText>
        </>
    );
}
