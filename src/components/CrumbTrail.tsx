import type {ReactElement} from 'react';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {Path, Svg} from 'react-native-svg';
import appMark from '../../assets/icons/mark.png';
import {colors, radii, tones, type Tone} from '../styles/theme';
import {Icon, type IconName} from './Icon';

export type TrailIcon = IconName | 'appMark';

function DiscContent({icon, color}: {icon?: TrailIcon; color: string}): ReactElement {
    if (icon === 'appMark') {
        return <Image source={appMark} style={styles.disc} />;
    }
    return icon ? <Icon name={icon} size={36} color={color} /> : <ActivityIndicator size="large" color={color} />;
}

/** Miette's dotted trail, passing through an icon, or through a spinner without one. */
export function CrumbTrail({icon, tone = 'error'}: {icon?: TrailIcon; tone?: Tone}): ReactElement {
    const {backgroundColor, color} = tones[tone];
    return (
        <View style={styles.frame} aria-hidden>
            <Svg width={224} height={88}>
                <Path
                    d="M6 66C30 84 52 76 76 54S124 36 148 38S196 40 218 14"
                    fill="none"
                    stroke={colors.accent}
                    strokeWidth={6}
                    strokeLinecap="round"
                    strokeDasharray="0.1 14"
                />
            </Svg>
            <View style={[styles.disc, {backgroundColor}]}>
                <DiscContent icon={icon} color={color} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {alignSelf: 'center', alignItems: 'center', justifyContent: 'center'},
    disc: {
        position: 'absolute',
        width: 80,
        height: 80,
        borderRadius: radii.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
