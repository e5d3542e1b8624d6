/** Whether a link in a post's Markdown may be opened. */
export function isAllowedLink(url: string): boolean {
    return /^(https:\/\/|mailto:)/i.test(url);
}

/** Whether `url` names a file that the API serves from `MEDIA_DIR`. */
export function isMediaUrl(url: string): boolean {
    return url.startsWith('/media/');
}
