import {getBookingStatus} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {ListGroup, ListRow} from '../../components/ListGroup';
import {useBookings} from '../../hooks/useBooking';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../hooks/useNow';
import {useServices} from '../../hooks/useServices';
import {spacing} from '../../styles/theme';

/** Opens the map of each started booking. The app launches on Explore, also after a restart during a tour. */
export function StartedBookings(): ReactElement | null {
    const {t} = useTranslation();
    const locale = useLocale();
    const hasLargeText = useHasLargeText();
    const now = useNow();
    const {navigator} = useServices().adapters;
    const bookings = useBookings().filter(booking => getBookingStatus(booking, now) === 'started');

    function openMap(bookingId: string): Promise<void> {
        navigator.selectTab('myTours');
        return navigator.pushScreen('myTours', 'Tour/Map', {bookingId});
    }

    if (bookings.length === 0) {
        return null;
    }
    return (
        <ScrollView alwaysBounceVertical={false} style={styles.container} contentContainerStyle={styles.content}>
            <ListGroup>
                {bookings.map(({id, bookingReference, tour}) => (
                    <ListRow
                        key={id}
                        hasStrongTitle
                        icon="map-marker-path"
                        title={t('myTours.detail.resume')}
                        subtitle={hasLargeText ? bookingReference : `${tour.title[locale]} · ${bookingReference}`}
                        onPress={() => openMap(id)}
                    />
                ))}
            </ListGroup>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    container: {flexGrow: 0, flexShrink: 0, maxHeight: '40%'},
    content: {paddingHorizontal: spacing.md, paddingVertical: spacing.sm},
});
