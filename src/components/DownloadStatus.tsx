import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {LocalBooking} from '../entities/LocalBooking';
import {createDownloadFiles, sumSizeBytes} from '../factories/downloadFileFactory';
import {useFormatters} from '../hooks/useLocale';
import {useServices} from '../hooks/useServices';
import {colors, spacing} from '../styles/theme';
import {isConnectionError} from '../utils/AppError';
import {AppText} from './AppText';
import {Button} from './Button';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {AnnouncedNotice, ErrorNotice} from './Notice';
import {ProgressBar} from './ProgressBar';

interface StatusCardProps {
    icon: IconName;
    iconColor?: string;
    title: string;
    detail: string;
    children?: ReactNode;
}

function StatusCard({icon, iconColor = colors.primary, title, detail, children}: StatusCardProps): ReactElement {
    return (
        <Card>
            <View style={styles.row}>
                <Icon name={icon} size={28} color={iconColor} />
                <View style={styles.text}>
                    <AppText variant="strong">{title}</AppText>
                    <AppText variant="caption" color={colors.secondaryText}>
                        {detail}
                    </AppText>
                </View>
            </View>
            {children}
        </Card>
    );
}

/** Shows whether a paid booking works offline, and starts or retries its download. */
export function DownloadStatus({booking}: {booking: LocalBooking}): ReactElement {
    const {t} = useTranslation();
    const {formatFileSize} = useFormatters();
    const {backgroundTasks, downloads, signInPrompt} = useServices();
    const activity = useStore(downloads.state, state => state[booking.id]);
    const size = booking.content && formatFileSize(sumSizeBytes(createDownloadFiles(booking.content)));
    const contents = size ? t('myTours.download.contentsWithSize', {size}) : t('myTours.download.contents');
    const downloadTour = (): void =>
        backgroundTasks.trackTask(signInPrompt.runSignedIn(() => downloads.downloadTour(booking.id)));

    // A verified download stays usable while a newer version downloads or fails.
    if (booking.fileState === 'verified') {
        return (
            <StatusCard
                icon="check-circle"
                iconColor={colors.valid}
                title={t('myTours.download.ready')}
                detail={contents}
            />
        );
    }
    if (activity?.status === 'downloading') {
        const {downloadedBytes, totalBytes} = activity;
        const sizes = {downloaded: formatFileSize(downloadedBytes), total: formatFileSize(totalBytes)};
        return (
            <StatusCard
                icon="progress-download"
                title={t('myTours.download.downloading')}
                detail={totalBytes === 0 ? contents : t('myTours.download.progress', sizes)}>
                <ProgressBar
                    fraction={totalBytes === 0 ? 0 : downloadedBytes / totalBytes}
                    label={t('myTours.download.downloading')}
                />
            </StatusCard>
        );
    }
    return (
        <StatusCard icon="cloud-download-outline" title={t('myTours.download.missing')} detail={contents}>
            {!booking.content && isConnectionError(activity?.error) ? (
                <AnnouncedNotice tone="error" message={t('common.errors.content_missing')} />
            ) : (
                <ErrorNotice error={activity?.error} />
            )}
            <Button
                variant="outline"
                icon={activity ? 'refresh' : 'download'}
                label={t(activity ? 'myTours.download.retry' : 'myTours.download.start')}
                onPress={downloadTour}
            />
        </StatusCard>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    text: {flex: 1},
});
