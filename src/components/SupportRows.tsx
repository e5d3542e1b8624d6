import type {Booking} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLinkOpener} from '../hooks/useLinkOpener';
import {useNavigation} from '../hooks/useNavigation';
import {useServices} from '../hooks/useServices';
import {ListGroup, ListRow} from './ListGroup';
import {AnnouncedNotice} from './Notice';

/** The operator's phone number, which needs no data connection, and the contact form with `booking` attached. */
export function SupportRows({booking}: {booking: Booking}): ReactElement {
    const {t} = useTranslation();
    const {pushScreen} = useNavigation();
    const {supportPhone} = useServices().adapters.config;
    const {openUrl, errorMessage} = useLinkOpener();
    return (
        <>
            <ListGroup>
                <ListRow
                    icon="phone-outline"
                    title={t('myTours.support.call')}
                    subtitle={supportPhone}
                    onPress={() => openUrl(`tel:${supportPhone.replace(/[^+\d]/g, '')}`)}
                />
                <ListRow
                    icon="email-outline"
                    title={t('myTours.support.contact')}
                    subtitle={t('myTours.support.contactHint', {reference: booking.bookingReference})}
                    onPress={() => pushScreen('Profile/Contact', {bookingId: booking.id})}
                />
            </ListGroup>
            <AnnouncedNotice tone="error" message={errorMessage} />
        </>
    );
}
