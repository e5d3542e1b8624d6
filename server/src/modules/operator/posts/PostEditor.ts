import type {EditablePost, ListPage, ListQuery, PostInput} from '@miette/domain/operator';
import type {DataSource, Repository} from 'typeorm';
import {v7 as createUuid} from 'uuid';
import {ApiError, requireRecord} from '../../../ApiError';
import type {Clock} from '../../../Clock';
import {BlogPostEntity, MediaFileEntity, type BlogPostRecord} from '../../../entities';
import {findListPage, mapListPage} from '../listQueries';

type PostState = Pick<BlogPostRecord, 'id' | 'createdAt' | 'publishedAt'>;

function createPostResponse(post: BlogPostRecord): EditablePost {
    return {...post, isPublished: post.publishedAt !== null, publishedAt: post.publishedAt?.toISOString() ?? null};
}

export class PostEditor {
    private readonly posts: Repository<BlogPostRecord>;

    constructor(
        dataSource: DataSource,
        private readonly clock: Clock,
    ) {
        this.posts = dataSource.getRepository(BlogPostEntity);
    }

    async listPosts(query: ListQuery): Promise<ListPage<EditablePost>> {
        return mapListPage(
            await findListPage(this.posts, query, {order: {createdAt: 'DESC', id: 'DESC'}}),
            createPostResponse,
        );
    }

    async getPost(id: string): Promise<EditablePost> {
        return createPostResponse(await this.getRecord(id));
    }

    createPost(input: PostInput): Promise<EditablePost> {
        return this.savePost({id: createUuid(), createdAt: this.clock.getNow(), publishedAt: null}, input);
    }

    async updatePost(id: string, input: PostInput): Promise<EditablePost> {
        return this.savePost(await this.getRecord(id), input);
    }

    async deletePost(id: string): Promise<void> {
        await this.posts.remove(await this.getRecord(id));
    }

    private async getRecord(id: string): Promise<BlogPostRecord> {
        return requireRecord(await this.posts.findOneBy({id}), `post ${id}`);
    }

    /** An edit keeps the publication date. */
    private async savePost(previous: PostState, {isPublished, ...content}: PostInput): Promise<EditablePost> {
        const {coverId} = content;
        if (coverId && !(await this.posts.manager.existsBy(MediaFileEntity, {id: coverId, kind: 'photo'}))) {
            throw new ApiError('invalid_input', `coverId must name an uploaded photo, received ${coverId}`);
        }
        const publishedAt = isPublished ? (previous.publishedAt ?? this.clock.getNow()) : null;
        return createPostResponse(await this.posts.save({...previous, ...content, publishedAt}));
    }
}
