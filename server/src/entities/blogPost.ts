import type {Locale} from '@miette/domain';
import {EntitySchema} from 'typeorm';
import {allowNull, DATETIME, INTEGER, PRIMARY_STRING, STRING} from './columns';

export interface BlogPostRecord {
    id: string;
    locale: Locale;
    title: string;
    bodyMarkdown: string;
    coverId: string | null;
    /** Null for a draft. The post is public from this instant. */
    publishedAt: Date | null;
    /** Starts at 1 and increases with each save. */
    revision: number;
    createdAt: Date;
}

export const BlogPostEntity = new EntitySchema<BlogPostRecord>({
    name: 'blog_posts',
    columns: {
        id: PRIMARY_STRING,
        locale: STRING,
        title: STRING,
        bodyMarkdown: STRING,
        coverId: allowNull(STRING),
        publishedAt: allowNull(DATETIME),
        revision: INTEGER,
        createdAt: DATETIME,
    },
});
