import {BRAND_COLORS} from '@miette/domain';
import {createTheme} from '@mui/material';

export const colors = {
    ...BRAND_COLORS,
    warningText: '#754C00',
    error: '#B3261E',
    neutralTint: '#F0EAE0',
} as const;

export const serifFontFamily = 'Georgia, "Noto Serif", "DejaVu Serif", serif';

export const theme = createTheme({
    palette: {
        primary: {main: colors.primary},
        secondary: {main: colors.text},
        success: {main: colors.valid},
        warning: {main: colors.warningText, light: colors.accent},
        info: {main: colors.secondaryText},
        error: {main: colors.error},
        background: {default: colors.background, paper: colors.card},
        text: {primary: colors.text, secondary: colors.secondaryText},
        divider: colors.border,
    },
    shape: {borderRadius: 8},
    typography: {
        fontFamily: 'system-ui, -apple-system, "Segoe UI", Roboto, Arial, sans-serif',
        h1: {fontFamily: serifFontFamily, fontSize: '1.75rem', fontWeight: 700, lineHeight: 1.25},
        h2: {fontFamily: serifFontFamily, fontSize: '1.1875rem', fontWeight: 700, lineHeight: 1.3},
        h3: {fontSize: '0.9375rem', fontWeight: 600, lineHeight: 1.5},
        body1: {fontSize: '0.9375rem'},
        button: {textTransform: 'none', fontWeight: 600},
    },
    components: {
        MuiButton: {defaultProps: {disableElevation: true}, styleOverrides: {root: {flexShrink: 0}}},
        MuiCard: {defaultProps: {variant: 'outlined'}, styleOverrides: {root: {borderRadius: 16}}},
        // Keeps a focused field clear of the save bar and its alerts.
        MuiCssBaseline: {styleOverrides: {html: {scrollPaddingBottom: 200}}},
        MuiDialog: {styleOverrides: {paper: {borderRadius: 16}}},
        MuiDialogActions: {styleOverrides: {root: {padding: '8px 24px 24px'}}},
        MuiDialogTitle: {defaultProps: {variant: 'h2'}, styleOverrides: {root: {paddingTop: 24}}},
        MuiRating: {styleOverrides: {iconFilled: {color: colors.accent}}},
        MuiStack: {defaultProps: {useFlexGap: true}},
        // A focus ring in the primary colour would look like an error.
        MuiTextField: {
            defaultProps: {color: 'secondary', variant: 'outlined', size: 'small', margin: 'none', fullWidth: true},
        },
        MuiTabs: {styleOverrides: {root: {borderBottom: `1px solid ${colors.border}`}}},
        MuiTableCell: {
            styleOverrides: {
                root: {padding: '12px 16px', borderColor: colors.border},
                head: {color: colors.secondaryText, fontWeight: 600},
            },
        },
        MuiTypography: {styleOverrides: {root: {overflowWrap: 'anywhere'}}},
    },
});
