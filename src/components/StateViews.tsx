import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, ScrollView, StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useErrorMessage} from '../hooks/useErrorMessage';
import {colors, spacing} from '../styles/theme';
import {hasErrorCode, isConnectionError} from '../utils/AppError';
import {AppText} from './AppText';
import {Button} from './Button';
import {Hero, type HeroProps} from './Hero';
import type {Action} from './Notice';

export function LoadingState({label}: {label?: string}): ReactElement {
    const {t} = useTranslation();
    const text = label ?? t('common.loading');
    return (
        <View style={styles.container} accessible role="progressbar" aria-label={text}>
            <ActivityIndicator size="large" color={colors.primary} aria-hidden />
            <AppText color={colors.secondaryText} style={styles.text}>
                {text}
            </AppText>
        </View>
    );
}

interface EmptyStateProps extends HeroProps {
    action?: Action;
}

export function EmptyState({action, ...heroProps}: EmptyStateProps): ReactElement {
    return (
        <ScrollView contentContainerStyle={styles.container} alwaysBounceVertical={false}>
            <Hero {...heroProps} />
            {action && <Button {...action} />}
        </ScrollView>
    );
}

export function ErrorState({error, onRetry}: {error: unknown; onRetry(): void}): ReactElement {
    const {t} = useTranslation();
    const message = useErrorMessage(error);
    useAnnouncement(message);
    const isOffline = isConnectionError(error) || hasErrorCode(error, 'content_missing');
    return (
        <EmptyState
            icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
            title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
            message={message}
            action={{label: t('common.retry'), onPress: onRetry}}
        />
    );
}

const styles = StyleSheet.create({
    container: {flexGrow: 1, justifyContent: 'center', padding: spacing.lg, gap: spacing.md},
    text: {textAlign: 'center'},
});
