import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {cardStyle, colors, radii, spacing} from '../styles/theme';
import {hasErrorCode} from '../utils/AppError';
import {ErrorNotice} from './Notice';
import {ErrorState, LoadingState} from './StateViews';

interface QueryContentProps<Data> {
    query: Pick<UseQueryResult<Data>, 'data' | 'error'> & {refetch(): unknown};
    loadingState?: ReactElement;
    children(data: Data): ReactElement;
}

/** Renders the query's data, cached or fresh, and otherwise fills the screen with its loading or error state. */
export function QueryContent<Data>({query, loadingState, children}: QueryContentProps<Data>): ReactElement {
    // The cached copy of a record that the server has withdrawn is not shown.
    if (query.data !== undefined && !hasErrorCode(query.error, 'not_found')) {
        return children(query.data);
    }
    return query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
        (loadingState ?? <LoadingState />)
    );
}

/** Stands in for a part of a screen whose data is loading, or has failed with `error`. */
export function InlineQueryState({error, onRetry}: {error: unknown; onRetry(): void}): ReactElement {
    const {t} = useTranslation();
    if (error) {
        return <ErrorNotice error={error} action={{label: t('common.retry'), onPress: onRetry}} />;
    }
    return (
        <View style={styles.spinner} accessible role="progressbar" aria-label={t('common.loading')}>
            <ActivityIndicator color={colors.primary} aria-hidden />
        </View>
    );
}

/** The loading state of a list of cards with photos. */
export function SkeletonCards(): ReactElement {
    const {t} = useTranslation();
    return (
        <View style={styles.cards} accessible role="progressbar" aria-label={t('common.loading')}>
            {[0, 1, 2].map(index => (
                <View key={index} style={cardStyle}>
                    <View style={styles.photo} />
                    <View style={styles.lines}>
                        <View style={[styles.line, styles.shortLine]} />
                        <View style={styles.line} />
                    </View>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    spinner: {padding: spacing.lg},
    cards: {flex: 1, overflow: 'hidden', padding: spacing.md, gap: spacing.md},
    photo: {aspectRatio: 16 / 10, backgroundColor: colors.disabled},
    lines: {padding: spacing.md, gap: spacing.md},
    line: {height: spacing.md, borderRadius: radii.pill, backgroundColor: colors.disabled},
    shortLine: {width: '40%'},
});
