import {LOCALES, MINUTES_PER_DAY, MS_PER_MINUTE} from '@miette/domain';
import {v7 as createUuid} from 'uuid';
import type {Services} from '../../server/src/createServices';
import {BlogPostEntity} from '../../server/src/entities';
import {readPostBody, samplePosts} from './posts';
import type {SampleImageStore} from './SampleImageStore';

const IMAGE_PATTERN = /!\[(.+)\]\(\.\.\/illustrations\/(.+)\.svg\)/g;
const POST_INTERVAL_MS = 9 * MINUTES_PER_DAY * MS_PER_MINUTE;

/** Replaces each illustration's path with its media URL, and adds a photo's credit as a paragraph below it. */
export async function resolvePostImages(markdown: string, images: SampleImageStore): Promise<string> {
    let result = markdown;
    for (const [imageMarkdown, altText, imageName] of markdown.matchAll(IMAGE_PATTERN)) {
        const {url, credit} = await images.storeImage(imageName);
        result = result.replace(imageMarkdown, () => `![${altText}](${url})${credit ? `\n\n_${credit}_` : ''}`);
    }
    return result;
}

export async function seedPosts({dataSource, clock}: Services, images: SampleImageStore): Promise<void> {
    for (const [index, post] of samplePosts.entries()) {
        const cover = await images.storeImage(post.coverImageName);
        const publishedAt = new Date(clock.getNow().getTime() - (index + 1) * POST_INTERVAL_MS);
        for (const locale of LOCALES) {
            await dataSource.manager.insert(BlogPostEntity, {
                id: createUuid(),
                locale,
                title: post.title[locale],
                bodyMarkdown: await resolvePostImages(await readPostBody(post, locale), images),
                coverId: cover.id,
                publishedAt,
                createdAt: publishedAt,
            });
        }
    }
}
