import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {spacing} from '../styles/theme';
import {AppText} from './AppText';

interface SectionProps extends Pick<ViewProps, 'onLayout'> {
    title: string;
    children: ReactNode;
}

export function Section({title, children, onLayout}: SectionProps): ReactElement {
    return (
        <View style={styles.section} onLayout={onLayout}>
            <AppText variant="title" role="heading">
                {title}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: {gap: spacing.sm + spacing.xs, marginTop: spacing.sm},
});
