import type {ProgressSummary} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {colors, spacing} from '../../../styles/theme';

function Stat({label, value, total}: {label: string; value: number; total: number}): ReactElement | null {
    const {t} = useTranslation();
    if (total === 0) {
        return null;
    }
    return (
        <View accessible aria-label={t('tour.complete.fraction', {label, value, total})} style={styles.stat}>
            <AppText color={colors.primary} style={styles.fraction}>{`${value}/${total}`}</AppText>
            <AppText variant="caption" color={colors.secondaryText}>
                {label}
            </AppText>
        </View>
    );
}

export function ProgressStats({summary}: {summary: ProgressSummary}): ReactElement {
    const {t} = useTranslation();
    return (
        <Card style={styles.card}>
            <Stat label={t('tour.complete.stops')} value={summary.doneStopCount} total={summary.stopCount} />
            <Stat
                label={t('tour.complete.tastings')}
                value={summary.redeemedTastingCount}
                total={summary.tastingCount}
            />
            <Stat label={t('tour.complete.quiz')} value={summary.quizScore} total={summary.answeredQuestionCount} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', gap: spacing.md},
    stat: {alignItems: 'center'},
    fraction: {fontSize: 26, lineHeight: 32, fontWeight: '700'},
});
