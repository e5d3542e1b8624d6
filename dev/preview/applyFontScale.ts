import {Dimensions, type TextProps} from 'react-native';

interface Fiber {
    type: unknown;
    return: Fiber | null;
    memoizedProps: TextProps | null;
}

/** react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier`, so only React's fibers still have them. */
function getMaxFontScale(element: Element): number {
    const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    for (let fiber = hostFiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        const {allowFontScaling, maxFontSizeMultiplier} = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) {
            return 1;
        }
        if (maxFontSizeMultiplier) {
            return maxFontSizeMultiplier;
        }
    }
    return Infinity;
}

/** Emulates the system's text size, which react-native-web fixes at 1. It needs Chromium's mobile emulation. */
export function applyFontScale(fontScale: number): void {
    Dimensions.get('window').fontScale = fontScale;
    Dimensions.addEventListener('change', dimensions => (dimensions.window.fontScale = fontScale));
    new MutationObserver(() => {
        for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')) {
            element.style.setProperty('text-size-adjust', `${Math.min(fontScale, getMaxFontScale(element)) * 100}%`);
        }
    }).observe(document.body, {childList: true, subtree: true});
}
