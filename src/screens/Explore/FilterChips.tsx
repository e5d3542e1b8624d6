import {useEffect, useRef, type ReactElement} from 'react';
import {FlatList, Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {colors, MIN_TARGET_SIZE, PRESSED_OPACITY, radii, spacing} from '../../styles/theme';
import type {FilterOption} from '../../utils/tourFilters';

interface ChipProps {
    label: string;
    icon?: IconName;
    isSelected: boolean;
    onPress(): void;
}

function Chip({label, icon, isSelected, onPress}: ChipProps): ReactElement {
    const color = isSelected ? colors.primary : colors.text;
    return (
        <Pressable
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={onPress}
            style={({pressed}) => [styles.target, pressed && styles.pressed]}>
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
                {icon && <Icon name={icon} size={16} color={color} />}
                <AppText variant="caption" color={color} style={isSelected && styles.selectedLabel}>
                    {label}
                </AppText>
            </View>
        </Pressable>
    );
}

interface FilterChipsProps<Value> {
    label: string;
    icon: IconName;
    /** The label of the first chip, which removes the filter. */
    anyLabel: string;
    options: FilterOption<Value>[];
    selectedValue: Value | null;
    onSelect(value: Value | null): void;
}

export function FilterChips<Value extends string>(props: FilterChipsProps<Value>): ReactElement {
    const {label, icon, anyLabel, options, selectedValue, onSelect} = props;
    const listRef = useRef<FlatList<FilterOption<Value | null>>>(null);
    useEffect(() => {
        if (selectedValue === null) {
            listRef.current?.scrollToOffset({offset: 0});
        }
    }, [selectedValue]);
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            <FlatList
                ref={listRef}
                horizontal
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.chips}
                data={[{value: null, label: anyLabel}, ...options]}
                keyExtractor={({value}) => value ?? ''}
                renderItem={({item}) => (
                    <Chip
                        label={item.label}
                        icon={item.value === null ? icon : undefined}
                        isSelected={item.value === selectedValue}
                        onPress={() => onSelect(item.value)}
                    />
                )}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    group: {marginHorizontal: -spacing.md},
    chips: {paddingHorizontal: spacing.md, gap: spacing.sm},
    target: {minHeight: MIN_TARGET_SIZE, paddingVertical: spacing.xs, justifyContent: 'center'},
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
    selectedChip: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
    selectedLabel: {fontWeight: '600'},
    pressed: {opacity: PRESSED_OPACITY},
});
