import {LOCALES} from '@miette/domain';
import {
    editablePostSchema,
    postInputSchema,
    type EditablePost,
    type Media,
    type PostInput,
} from '@miette/domain/operator';
import DeleteIcon from '@mui/icons-material/DeleteOutline';
import {Stack, Typography} from '@mui/material';
import {omit} from 'es-toolkit';
import type {ReactElement} from 'react';
import {BooleanInput} from 'react-admin';
import {useController, useWatch} from 'react-hook-form';
import {useNavigate, useParams} from 'react-router-dom';
import {TooltipButton} from '../../components/buttons';
import {Columns} from '../../components/Columns';
import {DeleteRecordButton} from '../../components/DeleteRecordButton';
import {Page} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {Section} from '../../components/Section';
import {PublicationChip} from '../../components/StatusChip';
import {ChoiceInput} from '../../forms/ChoiceInput';
import {ConflictDialog, describeScalarValue} from '../../forms/ConflictDialog';
import {PhotoCard} from '../../forms/PhotoCard';
import {SaveBar} from '../../forms/SaveBar';
import {SchemaForm, SubmitButton} from '../../forms/SchemaForm';
import {StringInput} from '../../forms/StringInput';
import {UploadButton} from '../../forms/UploadButton';
import {PHOTO_UPLOAD} from '../../forms/uploadTypes';
import {useRecordEditor} from '../../forms/useRecordEditor';
import {useSchemaForm} from '../../forms/useSchemaForm';
import {useI18n} from '../../hooks/useI18n';
import {useOperatorQuery} from '../../hooks/useOperatorQuery';
import {useReportSuccess} from '../../hooks/useReportSuccess';
import type {MessageKey} from '../../locales/i18nProvider';
import {MarkdownPreview} from './MarkdownPreview';

const FIELD_LABEL_KEYS: Record<string, MessageKey> = {
    locale: 'posts.locale',
    title: 'posts.postTitle',
    bodyMarkdown: 'posts.body',
    coverId: 'uploads.cover',
    isPublished: 'posts.isPublished',
};

function convertToFormValues(post: EditablePost): PostInput {
    return omit(post, ['id', 'revision', 'publishedAt']);
}

function CoverInput(): ReactElement {
    const {translate} = useI18n();
    const {value: coverId, onChange} = useController<PostInput, 'coverId'>({name: 'coverId'}).field;
    return coverId === null ? (
        <UploadButton
            label={translate('posts.addCover')}
            uploadType={PHOTO_UPLOAD}
            onUploaded={photo => onChange(photo.id)}
        />
    ) : (
        <PhotoCard
            photoId={coverId}
            label={translate('uploads.cover')}
            actions={
                <TooltipButton
                    label={translate('uploads.removePhoto')}
                    icon={DeleteIcon}
                    onClick={() => onChange(null)}
                />
            }
        />
    );
}

function PreviewSection(): ReactElement {
    const {translate} = useI18n();
    const [title, markdown] = useWatch<PostInput, ['title', 'bodyMarkdown']>({name: ['title', 'bodyMarkdown']});
    return (
        <Section title={translate('posts.preview')}>
            <Typography variant="h1" component="p">
                {title}
            </Typography>
            <MarkdownPreview markdown={markdown} />
        </Section>
    );
}

function PostEditor({initialPost}: {initialPost: EditablePost | null}): ReactElement {
    const {translate, locale} = useI18n();
    const reportSuccess = useReportSuccess();
    const navigate = useNavigate();
    const emptyPost = {locale, title: '', bodyMarkdown: '', coverId: null, isPublished: false};
    const form = useSchemaForm(postInputSchema, initialPost ? convertToFormValues(initialPost) : emptyPost);
    const editor = useRecordEditor({resource: 'posts', initialRecord: initialPost, form, convertToFormValues});
    const post = editor.savedRecord;

    async function savePost(input: PostInput): Promise<void> {
        await editor.saveRecord(input);
        reportSuccess('common.saved');
        await navigate('/posts');
    }

    function appendImage({url}: Media): void {
        form.setValue('bodyMarkdown', `${form.getValues('bodyMarkdown')}\n\n![](${url})\n`, {shouldDirty: true});
    }

    return (
        <Page
            title={post?.title ?? translate('posts.create')}
            status={<PublicationChip isPublished={post?.isPublished ?? false} />}
            backPath="/posts"
            actions={
                post && <DeleteRecordButton resource="posts" id={post.id} name={post.title} onDeleted={form.reset} />
            }>
            <SchemaForm form={form} onSubmit={savePost}>
                <Stack spacing={3} sx={{minHeight: 'calc(100vh - 132px)', justifyContent: 'space-between'}}>
                    <Columns template="3fr 2fr" gap={3}>
                        <Section title={translate('posts.content')}>
                            <Columns template="2fr 1fr">
                                <StringInput source="title" label={translate('posts.postTitle')} />
                                <ChoiceInput
                                    source="locale"
                                    label={translate('posts.locale')}
                                    choices={LOCALES.map(value => ({
                                        value,
                                        label: translate(`common.languages.${value}`),
                                    }))}
                                />
                            </Columns>
                            <CoverInput />
                            <StringInput
                                source="bodyMarkdown"
                                label={translate('posts.body')}
                                helperText={translate('posts.markdownHint')}
                                multiline
                                minRows={12}
                            />
                            <UploadButton
                                label={translate('posts.addImage')}
                                uploadType={PHOTO_UPLOAD}
                                onUploaded={appendImage}
                            />
                        </Section>
                        <PreviewSection />
                    </Columns>
                    <SaveBar>
                        <BooleanInput source="isPublished" label={translate('posts.isPublished')} helperText={false} />
                        <SubmitButton>{translate('common.save')}</SubmitButton>
                    </SaveBar>
                </Stack>
                <ConflictDialog
                    conflicts={editor.conflicts}
                    describeField={path => translate(FIELD_LABEL_KEYS[path])}
                    describeValue={describeScalarValue}
                    onResolve={editor.dismissConflict}
                />
            </SchemaForm>
        </Page>
    );
}

export function PostCreateScreen(): ReactElement {
    return <PostEditor initialPost={null} />;
}

export function PostEditScreen(): ReactElement {
    const query = useOperatorQuery(editablePostSchema, `/posts/${useParams().id}`);
    return <QueryView query={query}>{post => <PostEditor key={post.id} initialPost={post} />}</QueryView>;
}
