/** Converts `39.9`, `39,90 €` or `39€90` to cents. Returns NaN for anything else, such as the ambiguous `1.234`. */
export function parseEuros(text: string): number {
    const match = /^€?\s*(\d+)(?:[.,€](\d{0,2}))?\s*€?$/.exec(text.trim());
    return match ? Number(match[1]) * 100 + Number((match[2] ?? '').padEnd(2, '0')) : NaN;
}
