import type {EditablePost, ListPage, ListQuery, PostInput} from '@miette/domain/operator';
import type {DataSource, EntityManager, Repository} from 'typeorm';
import {v7 as createUuid} from 'uuid';
import {ApiError, requireRecord} from '../../../ApiError';
import type {Clock} from '../../../Clock';
import {lockRevision} from '../../../database/lockRevision';
import {runTransaction} from '../../../database/queries';
import {BlogPostEntity, MediaFileEntity, type BlogPostRecord} from '../../../entities';
import {findListPage, mapListPage} from '../listQueries';

type PostState = Pick<BlogPostRecord, 'id' | 'revision' | 'createdAt' | 'publishedAt'>;

function createPostResponse(post: BlogPostRecord): EditablePost {
    return {...post, isPublished: post.publishedAt !== null, publishedAt: post.publishedAt?.toISOString() ?? null};
}

export class PostEditor {
    private readonly posts: Repository<BlogPostRecord>;

    constructor(
        private readonly dataSource: DataSource,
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
        const initialState = {id: createUuid(), revision: 0, createdAt: this.clock.getNow(), publishedAt: null};
        return this.savePost(this.dataSource.manager, initialState, input);
    }

    updatePost(id: string, input: PostInput, expectedRevision: number): Promise<EditablePost> {
        return runTransaction(this.dataSource, async manager =>
            this.savePost(manager, await lockRevision(manager, BlogPostEntity, id, expectedRevision), input),
        );
    }

    async deletePost(id: string): Promise<void> {
        await this.posts.remove(await this.getRecord(id));
    }

    private async getRecord(id: string): Promise<BlogPostRecord> {
        return requireRecord(await this.posts.findOneBy({id}), `post ${id}`);
    }

    /** An edit keeps the publication date. */
    private async savePost(
        manager: EntityManager,
        previous: PostState,
        {isPublished, ...content}: PostInput,
    ): Promise<EditablePost> {
        const {coverId} = content;
        if (coverId && !(await manager.existsBy(MediaFileEntity, {id: coverId, kind: 'photo'}))) {
            throw new ApiError('invalid_input', `coverId must name an uploaded photo, received ${coverId}`);
        }
        const publishedAt = isPublished ? (previous.publishedAt ?? this.clock.getNow()) : null;
        const post = {...previous, ...content, publishedAt, revision: previous.revision + 1};
        return createPostResponse(await manager.save(BlogPostEntity, post));
    }
}
