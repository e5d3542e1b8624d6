import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {Locale} from '@miette/domain';
import type {SamplePost} from '../sampleContent';

/** Newest first. */
export const samplePosts: SamplePost[] = [
    {
        slug: 'bakery-guide',
        title: {en: 'How to order in a Paris bakery', fr: 'Reconnaître une bonne boulangerie'},
        coverImageName: 'bakery-shopfront',
    },
    {
        slug: 'when-to-walk',
        title: {en: 'The best day and time for a food walk', fr: 'Quel jour et à quelle heure partir ?'},
        coverImageName: 'paris-rooftops',
    },
    {
        slug: 'picnic',
        title: {en: 'A Paris picnic in four shops', fr: 'Un pique-nique parisien en quatre boutiques'},
        coverImageName: 'charcuterie-table',
    },
];

export function readPostBody(post: SamplePost, locale: Locale): Promise<string> {
    return readFile(path.join(__dirname, `${post.slug}.${locale}.md`), 'utf8');
}
