import type {BlogPost, BlogPostSummary, Locale, Page} from '@miette/domain';
import {LessThanOrEqual, type DataSource} from 'typeorm';
import {requireRecord} from '../../ApiError';
import type {Clock} from '../../Clock';
import {findPage} from '../../database/paging';
import {BlogPostEntity, type BlogPostRecord, type MediaFileRecord} from '../../entities';
import type {MediaService} from '../media/MediaService';

function createSummary({id, locale, title, publishedAt}: BlogPostRecord, cover?: MediaFileRecord): BlogPostSummary {
    return {
        id,
        locale,
        title,
        coverUrl: cover?.url ?? null,
        publishedAt: requireRecord(publishedAt, `published post ${id}`).toISOString(),
    };
}

/** Reads the posts whose `publishedAt` has passed. */
export class BlogService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
        private readonly media: MediaService,
    ) {}

    async listPosts(locale: Locale, cursor: string | undefined): Promise<Page<BlogPostSummary>> {
        const query = this.dataSource
            .createQueryBuilder(BlogPostEntity, 'post')
            .select(['post.id', 'post.locale', 'post.title', 'post.coverId', 'post.publishedAt'])
            .where({locale, publishedAt: LessThanOrEqual(this.clock.getNow())});
        const {items: posts, nextCursor} = await findPage(query, 'publishedAt', cursor);
        const covers = await this.listCovers(posts);
        const items = posts.map(post => {
            const cover = covers.find(({id}) => id === post.coverId);
            return createSummary(post, cover);
        });
        return {items, nextCursor};
    }

    async getPost(postId: string): Promise<BlogPost> {
        const filter = {id: postId, publishedAt: LessThanOrEqual(this.clock.getNow())};
        const post = requireRecord(await this.dataSource.manager.findOneBy(BlogPostEntity, filter), `post ${postId}`);
        const cover = (await this.listCovers([post])).at(0);
        return {...createSummary(post, cover), bodyMarkdown: post.bodyMarkdown, coverCredit: cover?.credit ?? null};
    }

    private listCovers(posts: BlogPostRecord[]): Promise<MediaFileRecord[]> {
        return this.media.listFiles(posts.flatMap(post => post.coverId ?? []));
    }
}
