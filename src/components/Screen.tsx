import type {ReactElement, ReactNode, Ref} from 'react';
import {
    KeyboardAvoidingView,
    Platform,
    ScrollView,
    StyleSheet,
    useWindowDimensions,
    View,
    type ScrollViewProps,
} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from '../styles/theme';

interface ScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
    /** Scrolls with `children`, without their padding. */
    header?: ReactNode;
    children: ReactNode;
    /** The primary action, pinned above the bottom inset and the keyboard. */
    footer?: ReactNode;
    /** Centres short content vertically. */
    isCentred?: boolean;
    scrollRef?: Ref<ScrollView>;
}

/** The layout of a screen that scrolls and is not a long list. */
export function Screen({header, children, footer, isCentred, scrollRef, refreshControl}: ScreenProps): ReactElement {
    const bottomPadding = {paddingBottom: useSafeAreaInsets().bottom + spacing.md};
    // A screen with a text field reaches the bottom of the window, so the difference in height is all above it.
    const topOffset = useWindowDimensions().height - useSafeAreaFrame().height;
    return (
        // On Android, react-native-navigation resizes the screen for the keyboard.
        <KeyboardAvoidingView
            style={styles.screen}
            behavior="padding"
            enabled={Platform.OS === 'ios'}
            keyboardVerticalOffset={topOffset}>
            <ScrollView
                ref={scrollRef}
                contentContainerStyle={isCentred && styles.centred}
                keyboardShouldPersistTaps="handled"
                refreshControl={refreshControl}>
                {header}
                <View style={[styles.content, !footer && bottomPadding]}>{children}</View>
            </ScrollView>
            {footer ? <View style={[styles.footer, bottomPadding]}>{footer}</View> : null}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: {flex: 1},
    centred: {flexGrow: 1, justifyContent: 'center'},
    content: {padding: spacing.md, gap: spacing.md},
    footer: {
        padding: spacing.md,
        gap: spacing.sm,
        backgroundColor: colors.card,
        borderTopWidth: 1,
        borderTopColor: colors.border,
    },
});
