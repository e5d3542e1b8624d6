import type {ReactElement, ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {Line, Svg} from 'react-native-svg';
import {colors, PRESSED_OPACITY, radii, spacing, tones, type Tone} from '../styles/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

const MARKER_SIZE = 40;

export interface TimelineItem {
    /** An icon, or a stop's number. */
    marker: IconName | number;
    /** Without one, the marker is filled with the primary colour. */
    tone?: Tone;
    title: string;
    subtitle?: string;
    /** Shown below the subtitle, such as a badge. */
    detail?: ReactNode;
    onPress?(): void;
}

function TimelineMarker({marker, tone}: Pick<TimelineItem, 'marker' | 'tone'>): ReactElement {
    const {backgroundColor, color} = tone ? tones[tone] : {backgroundColor: colors.primary, color: colors.onPrimary};
    return (
        <View style={[styles.marker, {backgroundColor}]}>
            {typeof marker === 'number' ? (
                <AppText variant="strong" color={color} maxFontSizeMultiplier={1.4}>
                    {marker}
                </AppText>
            ) : (
                <Icon name={marker} size={22} color={color} />
            )}
        </View>
    );
}

function TimelineRow({item, isLast}: {item: TimelineItem; isLast: boolean}): ReactElement {
    const {title, subtitle, detail, onPress} = item;
    const content = (
        <>
            <View>
                <TimelineMarker marker={item.marker} tone={item.tone} />
                {!isLast && (
                    <View style={styles.trail} aria-hidden>
                        <Svg width={MARKER_SIZE} height="100%" style={styles.trailDrawing}>
                            <Line
                                x1={MARKER_SIZE / 2}
                                x2={MARKER_SIZE / 2}
                                y1={7}
                                y2="90%"
                                stroke={colors.accent}
                                strokeWidth={4}
                                strokeLinecap="round"
                                strokeDasharray="0.1 8.9"
                            />
                        </Svg>
                    </View>
                )}
            </View>
            <View style={[styles.body, !isLast && styles.bodySpacing]}>
                <View style={styles.text}>
                    <AppText variant="strong">{title}</AppText>
                    {subtitle ? (
                        <AppText variant="caption" color={colors.secondaryText}>
                            {subtitle}
                        </AppText>
                    ) : null}
                    {detail ? <View style={styles.detail}>{detail}</View> : null}
                </View>
                {onPress && <Icon name="chevron-right" size={24} />}
            </View>
        </>
    );
    if (!onPress) {
        return (
            <View style={styles.row} accessible role="listitem">
                {content}
            </View>
        );
    }
    return (
        <Pressable
            role="button"
            onPress={() => onPress()}
            style={({pressed}) => [styles.row, pressed && styles.pressed]}>
            {content}
        </Pressable>
    );
}

/** Ordered items, joined by Miette's dotted trail. */
export function Timeline({items}: {items: TimelineItem[]}): ReactElement {
    return (
        <View role="list">
            {items.map((item, index) => (
                <TimelineRow key={index} item={item} isLast={index === items.length - 1} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.md, minHeight: MARKER_SIZE + spacing.sm},
    marker: {
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        borderRadius: radii.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
    trail: {flex: 1},
    trailDrawing: {position: 'absolute'},
    body: {flex: 1, flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: spacing.sm},
    bodySpacing: {marginBottom: spacing.lg + spacing.xs},
    text: {flex: 1, minHeight: MARKER_SIZE, justifyContent: 'center'},
    detail: {marginTop: spacing.xs, gap: spacing.xs},
    pressed: {opacity: PRESSED_OPACITY},
});
