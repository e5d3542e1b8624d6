import {formatLongDate} from '@miette/domain';
import {difference, groupBy, sumBy, uniq} from 'es-toolkit';
import type {ShopNoticeEntry} from '../../../entities';
import type {EmailContent} from '../../email/renderEmail';

export interface ShopNotice {
    shopName: string;
    date: string;
    entries: ShopNoticeEntry[];
    /** Null for the first e-mail about `date`. */
    previousEntries: ShopNoticeEntry[] | null;
}

function formatPortions(entries: ShopNoticeEntry[]): string {
    const portionCount = sumBy(entries, entry => entry.portionCount);
    return `${portionCount} ${portionCount > 1 ? 'portions' : 'portion'}`;
}

function describeChanges(entries: ShopNoticeEntry[], previousEntries: ShopNoticeEntry[]): string {
    const references = uniq(entries.map(entry => entry.bookingReference));
    const previousReferences = uniq(previousEntries.map(entry => entry.bookingReference));
    const addedReferences = difference(references, previousReferences);
    const removedReferences = difference(previousReferences, references);
    return [
        'Cette liste remplace la précédente.',
        ...(addedReferences.length > 0 ? [`En plus\u00a0: ${addedReferences.join(', ')}`] : []),
        ...(removedReferences.length > 0 ? [`En moins\u00a0: ${removedReferences.join(', ')}`] : []),
    ].join('\n');
}

function describeTastings(entries: ShopNoticeEntry[]): string {
    const lines = Object.entries(groupBy(entries, entry => entry.tastingText)).map(
        ([tastingText, tastingEntries]) => `${tastingText} (${formatPortions(tastingEntries)})`,
    );
    return lines.length > 0 ? lines.join('\n') : 'Plus aucun client Miette n’est attendu ce jour-là.';
}

export function createShopNoticeEmail({shopName, date, entries, previousEntries}: ShopNotice): EmailContent {
    const dateText = formatLongDate(date, 'fr');
    const subject = `Miette, ${dateText}\u00a0: ${formatPortions(entries)}`;
    return {
        locale: 'fr',
        subject: previousEntries ? `${subject} (mise à jour)` : subject,
        heading: `Vos dégustations du ${dateText}`,
        paragraphs: [
            `Bonjour ${shopName},`,
            previousEntries ? describeChanges(entries, previousEntries) : 'Voici ce qu’il faut prévoir.',
            describeTastings(entries),
        ],
        details: entries.map(entry => ({
            label: `Réservation ${entry.bookingReference}`,
            value: formatPortions([entry]),
        })),
        notes: [
            'Chaque groupe vous montre un écran vert avec une horloge qui avance et sa référence. Cochez-la sur cette liste\u00a0: une ligne n’est servie qu’une fois.',
            'Une réservation de dernière minute vous est signalée par un nouvel e-mail. Il n’y a rien à encaisser.',
        ],
    };
}
