import {getBookingStatus} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {LocalBooking} from '../entities/LocalBooking';
import {useContentLoader} from '../hooks/useBooking';
import {useLocale} from '../hooks/useLocale';
import {useNow} from '../hooks/useNow';
import {useServices} from '../hooks/useServices';
import {isDownloadOffered} from '../utils/bookingRules';
import {Card} from './Card';
import {InlineQueryState} from './QueryStates';
import {Section} from './Section';
import {Timeline} from './Timeline';

/** The names and addresses that payment reveals. They are fetched while the phone has none. */
export function BookingAddresses({booking}: {booking: LocalBooking}): ReactElement | null {
    const {t} = useTranslation();
    const locale = useLocale();
    const loader = useContentLoader(booking.id);
    const status = getBookingStatus(booking, useNow());
    const hasDownloadActivity = useStore(useServices().downloads.state, state => state[booking.id] !== undefined);

    // `DownloadStatus` already shows the progress, or the error and its retry.
    if (!booking.content && hasDownloadActivity && isDownloadOffered(status)) {
        return null;
    }
    const items = booking.content?.stops.map(({order, name, address}) => ({
        marker: order,
        title: name[locale],
        subtitle: address,
    }));
    return (
        <Section title={t('myTours.detail.addresses')}>
            {items ? (
                <Card>
                    <Timeline items={items} />
                </Card>
            ) : (
                <InlineQueryState error={loader.error} onRetry={loader.refetch} />
            )}
        </Section>
    );
}
