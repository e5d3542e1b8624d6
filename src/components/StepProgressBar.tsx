import {findStopProgress, type Stop, type StopProgress} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Circle, Line, Svg} from 'react-native-svg';
import {useHasLargeText} from '../hooks/useHasLargeText';
import {colors, spacing} from '../styles/theme';
import {AppText} from './AppText';

const DOT_SIZE = 12;
const DOT_RADIUS = DOT_SIZE / 2;

interface StepProgressBarProps {
    label: string;
    /** Shown in place of `label` at a large text size. */
    shortLabel: string;
    doneFlags: boolean[];
}

/** A progress bar drawn as the dotted trail, with one large dot for each step. */
export function StepProgressBar({label, shortLabel, doneFlags}: StepProgressBarProps): ReactElement {
    const hasLargeText = useHasLargeText();
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={doneFlags.length}
            aria-valuenow={doneFlags.filter(Boolean).length}
            style={styles.container}>
            <AppText variant="caption" style={styles.label}>
                {hasLargeText ? shortLabel : label}
            </AppText>
            <View style={styles.trail}>
                <Svg width="100%" height={DOT_SIZE} style={StyleSheet.absoluteFill}>
                    <Line
                        x1={DOT_RADIUS}
                        x2="98%"
                        y1={DOT_RADIUS}
                        y2={DOT_RADIUS}
                        stroke={colors.accent}
                        strokeWidth={3}
                        strokeLinecap="round"
                        strokeDasharray="0.1 6"
                    />
                </Svg>
                {doneFlags.map((isDone, index) => (
                    <View key={index}>
                        <Svg width={DOT_SIZE} height={DOT_SIZE}>
                            <Circle
                                cx={DOT_RADIUS}
                                cy={DOT_RADIUS}
                                r={DOT_RADIUS - 1}
                                fill={isDone ? colors.primary : colors.card}
                                stroke={colors.primary}
                                strokeWidth={1.5}
                            />
                        </Svg>
                    </View>
                ))}
            </View>
        </View>
    );
}

export function TourProgressBar({stops, progress}: {stops: Stop[]; progress: StopProgress[]}): ReactElement {
    const {t} = useTranslation();
    const doneFlags = stops.map(stop => findStopProgress(progress, stop.id) !== null);
    const doneCount = doneFlags.filter(Boolean).length;
    const label = t('tour.progress', {count: doneCount, stopCount: stops.length});
    return <StepProgressBar label={label} shortLabel={`${doneCount}/${stops.length}`} doneFlags={doneFlags} />;
}

const styles = StyleSheet.create({
    container: {gap: spacing.xs},
    label: {fontWeight: '600'},
    trail: {flexDirection: 'row', justifyContent: 'space-between', overflow: 'hidden'},
});
