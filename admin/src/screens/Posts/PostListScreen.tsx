import type {EditablePost} from '@miette/domain/operator';
import type {ReactElement} from 'react';
import {DataTable, ListBase} from 'react-admin';
import {CreateLinkButton, RecordLink} from '../../components/buttons';
import {ListContent, ListTable, ROWS_PER_PAGE} from '../../components/ListContent';
import {Page} from '../../components/Page';
import {PublicationChip} from '../../components/StatusChip';
import {useI18n} from '../../hooks/useI18n';

const Column = DataTable.Col<EditablePost>;

export function PostListScreen(): ReactElement {
    const {translate, formatTimestamp} = useI18n();
    return (
        <Page
            title={translate('posts.title')}
            actions={<CreateLinkButton path="/posts/create" label={translate('posts.create')} />}>
            <ListBase perPage={ROWS_PER_PAGE}>
                <ListContent emptyTitle={translate('posts.emptyTitle')} emptyHint={translate('posts.localeHint')}>
                    <ListTable rowClick="edit">
                        <Column
                            label={translate('posts.postTitle')}
                            render={post => <RecordLink path={`/posts/${post.id}`}>{post.title}</RecordLink>}
                        />
                        <Column
                            label={translate('posts.locale')}
                            render={post => translate(`common.languages.${post.locale}`)}
                        />
                        <Column
                            label={translate('posts.publishedAt')}
                            render={post => (post.publishedAt ? formatTimestamp(post.publishedAt) : '–')}
                        />
                        <Column
                            label={translate('common.status')}
                            render={post => <PublicationChip isPublished={post.isPublished} />}
                        />
                    </ListTable>
                </ListContent>
            </ListBase>
        </Page>
    );
}
