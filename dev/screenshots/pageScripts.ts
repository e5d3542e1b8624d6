// Playwright serialises these functions and runs them in the page, so they can use nothing else from this module.

/** Returns every text node, accessibility label and placeholder outside the covered screens. */
export function listVisibleTexts(): string[] {
    return [...document.querySelectorAll('body :not(script, [inert], [inert] *)')].flatMap(element => [
        ...[...element.childNodes].map(node => (node instanceof Text ? node.data : '')),
        element.getAttribute('aria-label') ?? '',
        element.getAttribute('placeholder') ?? '',
    ]);
}

/** Scrolls the visible screen's longest list to its top, and returns how many of its pixels are out of view. */
export function measureHiddenHeight(): number {
    const [longestList] = [...document.querySelectorAll('.screen:not([inert]) div')]
        .filter(element => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
        .sort((first, second) => second.scrollHeight - first.scrollHeight);
    if (!longestList) {
        return 0;
    }
    longestList.scrollTop = 0;
    return longestList.scrollHeight - longestList.clientHeight;
}

/** Resolves after `durationMs` with whether fonts and maps are drawn and no node was added or removed meanwhile. */
export async function isPageStable(durationMs: number): Promise<boolean> {
    let hasChanged = false;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document.body, {childList: true, subtree: true});
    await new Promise(resolve => setTimeout(resolve, durationMs));
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    observer.disconnect();
    return !hasChanged && !document.querySelector('.screen:not([inert]) [data-rendering]');
}
