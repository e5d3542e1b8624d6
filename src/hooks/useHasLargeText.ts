import {useWindowDimensions} from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.4;

/** Whether the system's text size leaves no room for a decorative photo or for columns. */
export function useHasLargeText(): boolean {
    return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
