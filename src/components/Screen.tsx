import {useRef, type ReactElement, type ReactNode, type RefObject} from 'react';
import {
    KeyboardAvoidingView,
    Platform,
    ScrollView,
    StyleSheet,
    TextInput,
    useWindowDimensions,
    View,
    type LayoutChangeEvent,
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
    scrollRef?: RefObject<ScrollView | null>;
}

/** The layout of a screen that scrolls and is not a long list. */
export function Screen({header, children, footer, isCentred, scrollRef, refreshControl}: ScreenProps): ReactElement {
    const ownScrollRef = useRef<ScrollView>(null);
    const scrollViewRef = scrollRef ?? ownScrollRef;
    const contentRef = useRef<View>(null);
    const viewportHeight = useRef(Infinity);
    const bottomInset = useSafeAreaInsets().bottom;
    const bottomPadding = {paddingBottom: bottomInset + spacing.md};
    // A screen with a text field reaches the bottom of the window, so the difference in height is all above it.
    const topOffset = useWindowDimensions().height - useSafeAreaFrame().height;
    // On Android, react-native-navigation resizes the screen for the keyboard, and the system follows the focus.
    const avoidsKeyboard = Platform.OS === 'ios';

    function scrollToFocusedInput(): void {
        if (avoidsKeyboard && contentRef.current) {
            TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) =>
                scrollViewRef.current?.scrollTo({y: Math.max(y + height + spacing.xl - viewportHeight.current, 0)}),
            );
        }
    }

    function handleLayout(event: LayoutChangeEvent): void {
        viewportHeight.current = event.nativeEvent.layout.height;
        scrollToFocusedInput();
    }

    return (
        <KeyboardAvoidingView
            style={styles.screen}
            behavior="padding"
            enabled={avoidsKeyboard}
            // The keyboard covers the bottom inset.
            keyboardVerticalOffset={topOffset - bottomInset}>
            <ScrollView
                ref={scrollViewRef}
                contentContainerStyle={isCentred && styles.centred}
                keyboardShouldPersistTaps="handled"
                refreshControl={refreshControl}
                onLayout={handleLayout}>
                <View ref={contentRef} onFocus={scrollToFocusedInput}>
                    {header}
                    <View style={[styles.content, !footer && bottomPadding]}>{children}</View>
                </View>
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
