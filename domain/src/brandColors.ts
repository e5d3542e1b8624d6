/** The palette of the app, the back office and the e-mails. */
export const BRAND_COLORS = {
    background: '#FBF6EE',
    card: '#FFFFFF',
    border: '#E7DECF',
    text: '#22201C',
    secondaryText: '#6B6257',
    primary: '#8C2331',
    primaryTint: '#F7E7E6',
    /** Too light for text. */
    accent: '#E8B04B',
    accentTint: '#FBEDCF',
    valid: '#1F6B4A',
    validTint: '#E2F0E8',
} as const;
