import {Divider, ListItem} from '@rneui/themed';
import {Children, Fragment, type ReactElement, type ReactNode} from 'react';
import {ActivityIndicator, Pressable, StyleSheet, Switch, View, type AccessibilityProps} from 'react-native';
import {useHasLargeText} from '../hooks/useHasLargeText';
import {cardStyle, colors, MIN_TARGET_SIZE, PRESSED_OPACITY, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export function ListGroup({title, children}: {title?: string; children: ReactNode}): ReactElement {
    return (
        <View style={styles.group}>
            {title ? (
                <AppText variant="overline" role="heading" color={colors.secondaryText} style={styles.groupTitle}>
                    {title}
                </AppText>
            ) : null}
            <View style={cardStyle}>
                {Children.toArray(children).map((row, index) => (
                    <Fragment key={index}>
                        {index > 0 && <Divider />}
                        {row}
                    </Fragment>
                ))}
            </View>
        </View>
    );
}

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> {
    title: string;
    subtitle?: string;
    icon?: IconName;
    /** Replaces `icon`. */
    leading?: ReactNode;
    /** Replaces the chevron of a row with `onPress`; null shows nothing. */
    trailing?: ReactNode;
    /** For a row that informs and is not a setting. */
    hasStrongTitle?: boolean;
    isDestructive?: boolean;
    /** Shows a spinner and ignores presses. */
    isBusy?: boolean;
    onPress?(): void;
}

export function ListRow({
    title,
    subtitle,
    icon,
    leading,
    trailing,
    hasStrongTitle,
    isDestructive,
    isBusy = false,
    onPress,
    ...accessibilityProps
}: ListRowProps): ReactElement {
    const hasLargeText = useHasLargeText();
    const accessory = trailing === undefined && onPress ? <Icon name="chevron-right" size={24} /> : trailing;
    const row = (
        <ListItem containerStyle={styles.row} pad={0}>
            <View style={styles.rowContent}>
                {leading ?? (icon && !hasLargeText && <Icon name={icon} size={24} color={colors.primary} />)}
                <View style={styles.rowText}>
                    <AppText
                        variant={hasStrongTitle ? 'strong' : 'body'}
                        color={isDestructive ? colors.primary : colors.text}>
                        {title}
                    </AppText>
                    {subtitle ? (
                        <AppText variant="caption" color={colors.secondaryText}>
                            {subtitle}
                        </AppText>
                    ) : null}
                </View>
                {isBusy ? <ActivityIndicator color={colors.primary} aria-hidden /> : accessory}
            </View>
        </ListItem>
    );
    if (!onPress) {
        return row;
    }
    return (
        <Pressable
            role="button"
            aria-label={subtitle ? `${title}, ${subtitle}` : title}
            aria-busy={isBusy}
            disabled={isBusy}
            onPress={() => onPress()}
            style={({pressed}) => pressed && styles.pressed}
            {...accessibilityProps}>
            {row}
        </Pressable>
    );
}

const CHOICE_ICONS = {
    checkbox: {checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline'},
    radio: {checked: 'radiobox-marked', unchecked: 'radiobox-blank'},
} as const;

interface ChoiceRowProps extends Pick<ListRowProps, 'title' | 'subtitle'> {
    role: keyof typeof CHOICE_ICONS;
    isChecked: boolean;
    onPress(): void;
}

export function ChoiceRow({role, isChecked, ...rowProps}: ChoiceRowProps): ReactElement {
    const icon = CHOICE_ICONS[role][isChecked ? 'checked' : 'unchecked'];
    return (
        <ListRow
            role={role}
            aria-checked={isChecked}
            leading={<Icon name={icon} size={26} color={isChecked ? colors.primary : colors.secondaryText} />}
            trailing={null}
            {...rowProps}
        />
    );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
    isChecked: boolean;
    onChange(isChecked: boolean): void;
}

/** The whole row is the control, so screen readers skip the switch inside it. */
export function SwitchRow({isChecked, onChange, ...rowProps}: SwitchRowProps): ReactElement {
    return (
        <ListRow
            role="switch"
            aria-checked={isChecked}
            onPress={() => onChange(!isChecked)}
            trailing={
                <View aria-hidden style={styles.switch}>
                    <Switch
                        value={isChecked}
                        thumbColor={colors.card}
                        trackColor={{true: colors.primary, false: colors.secondaryText}}
                        ios_backgroundColor={colors.secondaryText}
                    />
                </View>
            }
            {...rowProps}
        />
    );
}

const styles = StyleSheet.create({
    group: {gap: spacing.sm},
    groupTitle: {marginTop: spacing.sm, marginHorizontal: spacing.md},
    row: {
        minHeight: MIN_TARGET_SIZE + spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm + spacing.xs,
    },
    rowContent: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    switch: {pointerEvents: 'none'},
    rowText: {flex: 1},
    pressed: {opacity: PRESSED_OPACITY},
});
