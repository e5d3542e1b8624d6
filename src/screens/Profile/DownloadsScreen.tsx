import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {DownloadStatus} from '../../components/DownloadStatus';
import {IconButton} from '../../components/IconButton';
import {ErrorNotice} from '../../components/Notice';
import {QueryContent} from '../../components/QueryStates';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';
import type {LocalBooking} from '../../entities/LocalBooking';
import {useBookingsLoader} from '../../hooks/useBooking';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useDownloads} from '../../hooks/useDownloads';
import {useFormatters, useLocale} from '../../hooks/useLocale';
import {useScreenTitle} from '../../hooks/useNavigation';
import {useServices} from '../../hooks/useServices';
import {colors, spacing} from '../../styles/theme';

function DownloadItem({booking}: {booking: LocalBooking}): ReactElement {
    const {t} = useTranslation();
    const {formatLongDate} = useFormatters();
    const {downloads} = useServices();
    const runConfirmed = useConfirmation();
    const tourTitle = booking.tour.title[useLocale()];
    const removal = useMutation({
        mutationFn: () =>
            runConfirmed(t('profile.downloads.removal', {returnObjects: true}), () =>
                downloads.removeDownload(booking.id),
            ),
    });
    return (
        <View style={styles.item}>
            <View style={styles.heading}>
                <View style={styles.title}>
                    <AppText variant="title" role="heading">
                        {tourTitle}
                    </AppText>
                    <AppText variant="caption" color={colors.secondaryText}>
                        {formatLongDate(booking.date)}
                    </AppText>
                </View>
                {booking.fileState === 'verified' && (
                    <IconButton
                        icon="trash-can-outline"
                        label={t('profile.downloads.remove', {tourTitle})}
                        isDisabled={removal.isPending}
                        onPress={removal.mutate}
                    />
                )}
            </View>
            <DownloadStatus booking={booking} />
            <ErrorNotice error={removal.error} />
        </View>
    );
}

export function DownloadsScreen(): ReactElement {
    const {t} = useTranslation();
    const {formatFileSize} = useFormatters();
    const loader = useBookingsLoader();
    const {bookings, totalBytes} = useDownloads();
    useScreenTitle(t('profile.downloads.title'));
    return (
        <QueryContent query={loader}>
            {() =>
                bookings.length === 0 ? (
                    <EmptyState icon="download-outline" {...t('profile.downloads.empty', {returnObjects: true})} />
                ) : (
                    <Screen>
                        <AppText color={colors.secondaryText}>
                            {t('profile.downloads.usage', {size: formatFileSize(totalBytes)})}
                        </AppText>
                        {bookings.map(booking => (
                            <DownloadItem key={booking.id} booking={booking} />
                        ))}
                    </Screen>
                )
            }
        </QueryContent>
    );
}

const styles = StyleSheet.create({
    item: {gap: spacing.sm, marginTop: spacing.sm},
    heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    title: {flex: 1},
});
