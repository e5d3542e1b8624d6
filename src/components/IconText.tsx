import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/theme';
import {AppText, type AppTextProps} from './AppText';
import {Icon, type IconName} from './Icon';

export function IconText({icon, ...textProps}: AppTextProps & {icon: IconName}): ReactElement {
    return (
        <View style={styles.row}>
            <Icon name={icon} size={18} color={textProps.color} />
            <AppText style={styles.text} {...textProps} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%'},
    text: {flexShrink: 1},
});
