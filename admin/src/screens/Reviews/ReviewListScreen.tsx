import {reviewStatusSchema} from '@miette/domain';
import {reviewRejectionSchema, type OperatorReview, type ReviewModeration} from '@miette/domain/operator';
import {Alert, Button, Rating, Stack, Typography} from '@mui/material';
import {useState, type ReactElement} from 'react';
import {ListBase, RecordsIterator} from 'react-admin';
import {sendOperatorRequest} from '../../api/apiClient';
import {ActionButton, BookingLinkButton} from '../../components/buttons';
import {ListContent, ROWS_PER_PAGE} from '../../components/ListContent';
import {Page} from '../../components/Page';
import {Section} from '../../components/Section';
import {StatusTabs} from '../../components/StatusTabs';
import {FormDialog} from '../../forms/FormDialog';
import {StringInput} from '../../forms/StringInput';
import {useSchemaForm} from '../../forms/useSchemaForm';
import {useI18n} from '../../hooks/useI18n';
import {useReportSuccess} from '../../hooks/useReportSuccess';

function moderateReview(reviewId: string, moderation: ReviewModeration): Promise<Response> {
    return sendOperatorRequest('POST', `/reviews/${reviewId}/moderation`, moderation);
}

function RejectionDialog({reviewId, onClose}: {reviewId: string; onClose: () => void}): ReactElement {
    const {translate} = useI18n();
    const reportSuccess = useReportSuccess();
    const form = useSchemaForm(reviewRejectionSchema, {status: 'rejected', rejectionReason: ''});

    async function rejectReview(rejection: ReviewModeration): Promise<void> {
        await moderateReview(reviewId, rejection);
        reportSuccess('reviews.rejected');
    }

    return (
        <FormDialog
            title={translate('reviews.rejectTitle')}
            submitLabel={translate('reviews.reject')}
            form={form}
            onSubmit={rejectReview}
            onClose={onClose}>
            <Typography>{translate('reviews.rejectHint')}</Typography>
            <StringInput source="rejectionReason" label={translate('reviews.reason')} multiline minRows={3} autoFocus />
        </FormDialog>
    );
}

function ReviewCard({review, onReject}: {review: OperatorReview; onReject: () => void}): ReactElement {
    const {translate, selectText, formatTimestamp} = useI18n();
    return (
        <Section
            title={review.authorDisplay}
            hint={`${selectText(review.tourTitle)} · ${formatTimestamp(review.createdAt)}`}
            actions={
                <Rating readOnly value={review.rating} getLabelText={rating => translate('reviews.rating', {rating})} />
            }>
            <Typography
                color={review.text ? 'textPrimary' : 'textSecondary'}
                sx={{maxWidth: 760, whiteSpace: 'pre-wrap'}}>
                {review.text || translate('reviews.noText')}
            </Typography>
            {review.rejectionReason && (
                <Alert severity="info" role="note">
                    {translate('reviews.rejectedBecause', {reason: review.rejectionReason})}
                </Alert>
            )}
            <Stack direction="row" spacing={1}>
                {review.status !== 'approved' && (
                    <ActionButton
                        variant="contained"
                        sendRequest={() => moderateReview(review.id, {status: 'approved'})}
                        successKey="reviews.approved">
                        {translate('reviews.approve')}
                    </ActionButton>
                )}
                {review.status !== 'rejected' && (
                    <Button variant="outlined" onClick={onReject}>
                        {translate('reviews.reject')}
                    </Button>
                )}
                <BookingLinkButton bookingId={review.bookingId} />
            </Stack>
        </Section>
    );
}

export function ReviewListScreen(): ReactElement {
    const {translate} = useI18n();
    // The dialog is outside the list, so that its text survives a refetch that removes the review.
    const [rejectedReviewId, setRejectedReviewId] = useState<string | null>(null);
    return (
        <Page title={translate('reviews.title')}>
            <ListBase perPage={ROWS_PER_PAGE} storeKey={false}>
                <StatusTabs
                    tabs={reviewStatusSchema.options.map(status => ({
                        status,
                        label: translate(`reviews.statuses.${status}`),
                    }))}
                />
                <ListContent emptyTitle={translate('reviews.emptyTitle')} emptyHint={translate('reviews.emptyHint')}>
                    <RecordsIterator<OperatorReview>
                        render={review => (
                            <ReviewCard review={review} onReject={() => setRejectedReviewId(review.id)} />
                        )}
                    />
                </ListContent>
            </ListBase>
            {rejectedReviewId && (
                <RejectionDialog reviewId={rejectedReviewId} onClose={() => setRejectedReviewId(null)} />
            )}
        </Page>
    );
}
