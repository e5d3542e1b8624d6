import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {BookingGuard} from '../../components/BookingGuard';
import {Card} from '../../components/Card';
import {ListGroup, ListRow} from '../../components/ListGroup';
import {Screen} from '../../components/Screen';
import {SupportRows} from '../../components/SupportRows';
import type {ScreenParams} from '../../definitions/screens';
import {useNavigation, useScreenTitle} from '../../hooks/useNavigation';
import {colors} from '../../styles/theme';

export function HelpScreen({bookingId}: ScreenParams['Tour/Help']): ReactElement {
    const {t} = useTranslation();
    const {pushScreen} = useNavigation();
    useScreenTitle(t('tour.help.title'));
    return (
        <BookingGuard bookingId={bookingId}>
            {booking => (
                <Screen>
                    <Card>
                        <AppText variant="overline" color={colors.secondaryText} style={styles.label}>
                            {t('tour.help.reference')}
                        </AppText>
                        <AppText selectable maxFontSizeMultiplier={1.25} style={styles.reference}>
                            {booking.bookingReference}
                        </AppText>
                    </Card>
                    <AppText>{t('tour.help.message')}</AppText>
                    <SupportRows booking={booking} />
                    <ListGroup>
                        <ListRow
                            icon="card-account-details-outline"
                            title={t('tour.allergyCard.title')}
                            subtitle={t('tour.allergyCard.hint')}
                            onPress={() => pushScreen('Tour/AllergyCard', {})}
                        />
                    </ListGroup>
                </Screen>
            )}
        </BookingGuard>
    );
}

const styles = StyleSheet.create({
    label: {textAlign: 'center'},
    reference: {fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: 3, textAlign: 'center'},
});
