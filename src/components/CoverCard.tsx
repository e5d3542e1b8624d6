import type {ReactElement, ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {cardStyle, colors, PRESSED_OPACITY, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {CoverPhoto} from './Photo';

interface CoverCardProps {
    coverUrl: string | null;
    overline: string;
    title: string;
    children?: ReactNode;
    onPress(): void;
}

/** A tour or a post in a list: a large cover above its title. */
export function CoverCard({coverUrl, overline, title, children, onPress}: CoverCardProps): ReactElement {
    return (
        <Pressable
            role="button"
            onPress={() => onPress()}
            style={({pressed}) => [cardStyle, pressed && styles.pressed]}>
            <CoverPhoto coverUrl={coverUrl} style={styles.cover} />
            <View style={styles.body}>
                <View style={styles.heading}>
                    <AppText variant="overline" color={colors.primary}>
                        {overline}
                    </AppText>
                    <AppText variant="title">{title}</AppText>
                </View>
                {children}
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    cover: {aspectRatio: 16 / 10},
    body: {padding: spacing.md, gap: spacing.sm + spacing.xs},
    heading: {gap: spacing.xs},
    pressed: {opacity: PRESSED_OPACITY},
});
