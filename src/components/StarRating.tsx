import {MAX_RATING} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {useFormatters} from '../hooks/useLocale';
import {colors, MIN_TARGET_SIZE, PRESSED_OPACITY} from '../styles/theme';
import {Icon, type IconName} from './Icon';

const STAR_VALUES = Array.from({length: MAX_RATING}, (_, index) => index + 1);

function selectStarIcon(rating: number, starValue: number): IconName {
    const roundedRating = Math.round(rating * 2) / 2;
    if (roundedRating >= starValue) {
        return 'star';
    }
    return roundedRating > starValue - 1 ? 'star-half-full' : 'star-outline';
}

/** Shows `rating` to the nearest half star. */
export function StarRating({rating, size = 18}: {rating: number; size?: number}): ReactElement {
    const {t} = useTranslation();
    const {formatRating} = useFormatters();
    const label = t('common.rating', {rating: Number.isInteger(rating) ? rating : formatRating(rating)});
    return (
        <View style={styles.row} accessible role="img" aria-label={label}>
            {STAR_VALUES.map(starValue => (
                <Icon key={starValue} name={selectStarIcon(rating, starValue)} size={size} color={colors.primary} />
            ))}
        </View>
    );
}

interface StarRatingInputProps {
    label: string;
    /** 0 until a star is chosen. */
    rating: number;
    onChange(rating: number): void;
}

export function StarRatingInput({label, rating, onChange}: StarRatingInputProps): ReactElement {
    const {t} = useTranslation();
    return (
        <View style={styles.row} role="radiogroup" aria-label={label}>
            {STAR_VALUES.map(starValue => (
                <Pressable
                    key={starValue}
                    role="radio"
                    aria-label={t('common.stars', {count: starValue})}
                    aria-checked={starValue === rating}
                    onPress={() => onChange(starValue)}
                    style={({pressed}) => [styles.target, pressed && styles.pressed]}>
                    <Icon name={selectStarIcon(rating, starValue)} size={40} color={colors.primary} />
                </Pressable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row'},
    target: {width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center'},
    pressed: {opacity: PRESSED_OPACITY},
});
