import type {ReactElement} from 'react';
import {Image, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useServices} from '../hooks/useServices';
import {colors} from '../styles/theme';
import {Icon} from './Icon';

/** Fills the frame that `style` sizes. An icon shows through until the image at the absolute `url` has loaded. */
export function Photo({url, style}: {url: string | null; style: StyleProp<ViewStyle>}): ReactElement {
    return (
        <View style={[styles.frame, style]}>
            <Icon name="baguette" size={32} color={colors.accent} />
            {url !== null && (
                <Image source={{uri: url}} style={StyleSheet.absoluteFill} accessibilityIgnoresInvertColors />
            )}
        </View>
    );
}

/** A public photo, whose `coverUrl` is relative to the API's address. */
export function CoverPhoto({coverUrl, style}: {coverUrl: string | null; style: StyleProp<ViewStyle>}): ReactElement {
    const {apiUrl} = useServices().adapters.config;
    return <Photo url={coverUrl && apiUrl + coverUrl} style={style} />;
}

const styles = StyleSheet.create({
    frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.accentTint},
});
