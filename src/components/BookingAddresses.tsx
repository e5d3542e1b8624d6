import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocalBooking} from '../entities/LocalBooking';
import {useContentLoader} from '../hooks/useBooking';
import {useLocale} from '../hooks/useLocale';
import {Card} from './Card';
import {InlineQueryState} from './QueryStates';
import {Section} from './Section';
import {Timeline} from './Timeline';

/** The names and addresses that payment reveals. They are fetched while the phone has none. */
export function BookingAddresses({booking}: {booking: LocalBooking}): ReactElement {
    const {t} = useTranslation();
    const locale = useLocale();
    const loader = useContentLoader(booking.id);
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
