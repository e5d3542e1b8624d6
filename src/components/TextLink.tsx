import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {useLinkOpener} from '../hooks/useLinkOpener';
import {colors, MIN_TARGET_SIZE, PRESSED_OPACITY} from '../styles/theme';
import {AppText} from './AppText';
import {FieldError} from './FieldError';

/** A line of small print that opens `url`. */
export function TextLink({label, url}: {label: string; url: string}): ReactElement {
    const {openUrl, errorMessage} = useLinkOpener();
    return (
        <>
            <Pressable
                role="link"
                onPress={() => openUrl(url)}
                style={({pressed}) => [styles.link, pressed && styles.pressed]}>
                <AppText variant="caption" color={colors.secondaryText} style={styles.label}>
                    {label}
                </AppText>
            </Pressable>
            <FieldError message={errorMessage} />
        </>
    );
}

const styles = StyleSheet.create({
    link: {minHeight: MIN_TARGET_SIZE, justifyContent: 'center'},
    label: {textAlign: 'center', textDecorationLine: 'underline'},
    pressed: {opacity: PRESSED_OPACITY},
});
