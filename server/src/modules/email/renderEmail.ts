import {BRAND_COLORS, type Locale, type LocalizedText} from '@miette/domain';
import escapeHtml from 'escape-html';

export interface EmailDetail {
    label: string;
    value: string;
}

/** Every field is plain text. */
export interface EmailContent {
    locale: Locale;
    subject: string;
    heading: string;
    paragraphs: string[];
    /** A code or a reference, shown in large type after `paragraphs`. */
    highlight?: EmailDetail;
    /** The rows of a two-column table. */
    details?: EmailDetail[];
    /** Paragraphs in small type at the end. */
    notes?: string[];
}

export interface RenderedEmail {
    subject: string;
    text: string;
    html: string;
}

const TAGLINE: LocalizedText = {en: 'Follow the crumbs', fr: 'Suivez les miettes'};
const LABEL_SEPARATOR: LocalizedText = {en: ': ', fr: '\u00a0: '};

const SANS_SERIF = 'font:16px/1.5 -apple-system,Roboto,Arial,sans-serif';
const SERIF = 'font-family:Georgia,serif;font-weight:bold';
const SECONDARY = `color:${BRAND_COLORS.secondaryText};font-size:14px`;
const CELL = `padding:8px 0;border-top:2px dotted ${BRAND_COLORS.accent};vertical-align:top`;

// E-mail clients ignore style sheets, so every style is inline.
const STYLES = {
    body: `margin:0;padding:24px 16px;background:${BRAND_COLORS.background};color:${BRAND_COLORS.text};${SANS_SERIF}`,
    column: 'max-width:520px;margin:0 auto',
    brand: `margin:0 0 16px;text-align:center;color:${BRAND_COLORS.primary};font-size:32px;${SERIF}`,
    card: `padding:24px;border-radius:16px;background:${BRAND_COLORS.card}`,
    heading: `margin:0 0 16px;font-size:24px;line-height:1.25;${SERIF}`,
    paragraph: 'margin:0 0 16px',
    highlight: `margin:0 0 16px;padding:16px;border-radius:16px;background:${BRAND_COLORS.background};text-align:center`,
    highlightValue: `color:${BRAND_COLORS.primary};font-size:32px;font-weight:bold;letter-spacing:4px`,
    table: 'width:100%;margin:0 0 8px;border-collapse:collapse',
    label: `${CELL};padding-right:16px;color:${BRAND_COLORS.secondaryText};text-align:left;font-weight:normal`,
    value: `${CELL};text-align:right`,
    note: `margin:8px 0 0;${SECONDARY}`,
    tagline: `margin:16px 0 0;text-align:center;${SECONDARY}`,
};

function renderElement(tagName: string, style: string, text: string): string {
    return `<${tagName} style="${style}">${escapeHtml(text).replaceAll('\n', '<br>')}</${tagName}>`;
}

function renderHighlight({label, value}: EmailDetail): string {
    const lines = [renderElement('div', SECONDARY, label), renderElement('div', STYLES.highlightValue, value)];
    return `<div style="${STYLES.highlight}">${lines.join('')}</div>`;
}

function renderTable(details: EmailDetail[]): string {
    const rows = details.map(
        ({label, value}) =>
            `<tr>${renderElement('th', STYLES.label, label)}${renderElement('td', STYLES.value, value)}</tr>`,
    );
    return `<table style="${STYLES.table}">${rows.join('\n')}</table>`;
}

function renderHtml({locale, subject, heading, paragraphs, highlight, details, notes = []}: EmailContent): string {
    return `<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(subject)}</title>
</head>
<body style="${STYLES.body}">
<div style="${STYLES.column}">
${renderElement('p', STYLES.brand, 'Miette')}
<div style="${STYLES.card}">
${renderElement('h1', STYLES.heading, heading)}
${paragraphs.map(paragraph => renderElement('p', STYLES.paragraph, paragraph)).join('\n')}
${highlight ? renderHighlight(highlight) : ''}
${details ? renderTable(details) : ''}
${notes.map(note => renderElement('p', STYLES.note, note)).join('\n')}
</div>
${renderElement('p', STYLES.tagline, TAGLINE[locale])}
</div>
</body>
</html>`;
}

function renderText({locale, heading, paragraphs, highlight, details = [], notes = []}: EmailContent): string {
    const rows = highlight ? [highlight, ...details] : details;
    const table = rows.map(({label, value}) => label + LABEL_SEPARATOR[locale] + value).join('\n');
    return [heading, ...paragraphs, table, ...notes, `Miette · ${TAGLINE[locale]}`].filter(Boolean).join('\n\n');
}

export function renderEmail(content: EmailContent): RenderedEmail {
    return {subject: content.subject, text: renderText(content), html: renderHtml(content)};
}
