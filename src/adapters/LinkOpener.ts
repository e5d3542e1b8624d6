export interface LinkOpener {
    /** Opens an `https:`, `mailto:` or `tel:` URL in another app. Resolves with false when no app handles it. */
    openUrl(url: string): Promise<boolean>;
}
