import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, spacing, tones, type Tone} from '../styles/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export function Badge({label, tone, icon}: {label: string; tone: Tone; icon?: IconName}): ReactElement {
    const {backgroundColor, color} = tones[tone];
    return (
        <View style={[styles.badge, {backgroundColor}]}>
            {icon && <Icon name={icon} size={16} color={color} />}
            <AppText variant="caption" color={color} style={styles.label}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-start',
        maxWidth: '100%',
        gap: spacing.xs,
        borderRadius: radii.control,
        paddingHorizontal: spacing.sm,
        paddingVertical: 2,
    },
    label: {flexShrink: 1, fontWeight: '600'},
});
