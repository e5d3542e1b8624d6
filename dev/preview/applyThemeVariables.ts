import {colors, serifFontFamily} from '../../src/styles/theme';

/** Exposes the app's theme to the preview's style sheets, as `--primary`, `--secondaryText` and so on. */
export function applyThemeVariables(): void {
    for (const [name, value] of Object.entries({...colors, serifFontFamily})) {
        document.documentElement.style.setProperty(`--${name}`, value);
    }
}
