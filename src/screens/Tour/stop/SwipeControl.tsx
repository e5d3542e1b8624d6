import {useRef, useState, type ReactElement} from 'react';
import {Animated, StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {colors, PRESSED_OPACITY, radii, spacing} from '../../../styles/theme';

/** Wide enough that its centre is clear of Android's back gesture at the screen's edge. */
const THUMB_WIDTH = 64;
const TRACK_PADDING = spacing.xs;
const MIN_TRAVEL_FRACTION = 0.8;

interface SwipeControlProps {
    label: string;
    hint: string;
    /** Names the screen-reader action. */
    actionLabel: string;
    isDisabled: boolean;
    /** Called when a drag that began on the thumb is released near the track's end. */
    onSwipe(): void;
    /** Called by a screen reader, whose user cannot drag the thumb. */
    onActivate(): void;
}

export function SwipeControl({
    label,
    hint,
    actionLabel,
    isDisabled,
    onSwipe,
    onActivate,
}: SwipeControlProps): ReactElement {
    const [offsetX] = useState(() => new Animated.Value(0));
    const [maxOffsetX, setMaxOffsetX] = useState(0);
    const origin = useRef({pageX: 0, pageY: 0});
    const labelOpacity = offsetX.interpolate({
        inputRange: [0, THUMB_WIDTH * 2],
        outputRange: [1, 0],
        extrapolate: 'clamp',
    });

    /** Returns true, which keeps a native scroll view from taking over the drag. */
    function startDrag({nativeEvent: {pageX, pageY}}: GestureResponderEvent): boolean {
        origin.current = {pageX, pageY};
        return true;
    }

    function moveThumb({nativeEvent}: GestureResponderEvent): void {
        offsetX.setValue(Math.min(Math.max(nativeEvent.pageX - origin.current.pageX, 0), maxOffsetX));
    }

    function resetThumb(): void {
        Animated.spring(offsetX, {toValue: 0, overshootClamping: true, useNativeDriver: false}).start();
    }

    function endDrag({nativeEvent}: GestureResponderEvent): void {
        const deltaX = nativeEvent.pageX - origin.current.pageX;
        const deltaY = nativeEvent.pageY - origin.current.pageY;
        if (deltaX >= maxOffsetX * MIN_TRAVEL_FRACTION && deltaX > Math.abs(deltaY)) {
            onSwipe();
        }
        resetThumb();
    }

    // `aria-disabled` does not block accessibility events on iOS.
    function handleActivation(): void {
        if (!isDisabled) {
            onActivate();
        }
    }

    return (
        <View
            accessible
            role="button"
            aria-label={label}
            accessibilityHint={hint}
            aria-disabled={isDisabled}
            // A double tap is the `activate` action in TalkBack, and `onAccessibilityTap` in VoiceOver.
            accessibilityActions={[{name: 'activate', label: actionLabel}]}
            onAccessibilityAction={handleActivation}
            onAccessibilityTap={handleActivation}
            onLayout={({nativeEvent}) => setMaxOffsetX(nativeEvent.layout.width - THUMB_WIDTH - 2 * TRACK_PADDING)}
            style={[styles.track, isDisabled && styles.disabled]}>
            <Animated.View style={{opacity: labelOpacity}}>
                <AppText variant="strong" color={colors.onPrimary} style={styles.label}>
                    {label}
                </AppText>
                <AppText variant="caption" color={colors.primaryTint} maxFontSizeMultiplier={1.2} style={styles.label}>
                    {hint}
                </AppText>
            </Animated.View>
            <Animated.View
                testID="swipeThumb"
                onStartShouldSetResponder={() => !isDisabled && maxOffsetX > 0}
                onResponderGrant={startDrag}
                onResponderMove={moveThumb}
                onResponderRelease={endDrag}
                onResponderTerminationRequest={() => false}
                onResponderTerminate={resetThumb}
                style={[styles.thumb, {transform: [{translateX: offsetX}]}]}>
                <Icon name="chevron-double-right" size={28} color={colors.primary} />
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        minHeight: 60,
        paddingVertical: TRACK_PADDING,
        justifyContent: 'center',
        borderRadius: radii.card,
        backgroundColor: colors.primary,
    },
    disabled: {opacity: PRESSED_OPACITY},
    label: {paddingLeft: THUMB_WIDTH + spacing.sm, paddingRight: spacing.sm, textAlign: 'center'},
    thumb: {
        position: 'absolute',
        top: TRACK_PADDING,
        bottom: TRACK_PADDING,
        left: TRACK_PADDING,
        width: THUMB_WIDTH,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.control,
        backgroundColor: colors.card,
    },
});
