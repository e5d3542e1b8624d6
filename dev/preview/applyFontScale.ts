import {Dimensions} from 'react-native';

/** Emulates the system's text size, which react-native-web fixes at 1. Chromium applies it only as a mobile browser. */
export function applyFontScale(fontScale: number): void {
    document.documentElement.style.setProperty('--textSizeAdjust', `${fontScale * 100}%`);
    Dimensions.get('window').fontScale = fontScale;
    Dimensions.addEventListener('change', dimensions => (dimensions.window.fontScale = fontScale));
}
