import {zodResolver} from '@hookform/resolvers/zod';
import {
    countCharacters,
    MAX_AUTHOR_DISPLAY_LENGTH,
    MAX_REVIEW_LENGTH,
    reviewRequestSchema,
    type ReviewRequest,
} from '@miette/domain';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {FieldError} from '../../../components/FieldError';
import {ErrorNotice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {StarRatingInput} from '../../../components/StarRating';
import {TextField} from '../../../components/TextField';
import type {LocalBooking} from '../../../entities/LocalBooking';
import {useFormDraft} from '../../../hooks/useFormDraft';
import {useServices} from '../../../hooks/useServices';

/** The whole screen while a review can be written: `children`, the form and its pinned button. */
export function ReviewForm({booking, children}: {booking: LocalBooking; children: ReactNode}): ReactElement {
    const {t} = useTranslation();
    const {sync} = useServices();
    const form = useForm({
        resolver: zodResolver(reviewRequestSchema),
        defaultValues: booking.refusedReview ?? {bookingId: booking.id, rating: 0, text: '', authorDisplay: ''},
        mode: 'onChange',
    });
    const {control} = form;
    const rating = useController({control, name: 'rating'});
    const text = useController({control, name: 'text'});
    const author = useController({control, name: 'authorDisplay'});
    const {clearDraft} = useFormDraft(form, `review.${booking.id}`);
    const submission = useMutation({
        mutationFn: (request: ReviewRequest) => sync.queueSubmission({type: 'review', request}),
        onSuccess: clearDraft,
    });
    const {isSubmitted, isValid} = form.formState;

    const footer = (
        <>
            <FieldError message={isSubmitted && !isValid ? t('tour.review.errors.form') : null} />
            <ErrorNotice error={submission.error} />
            <Button
                label={t('tour.review.submit')}
                isLoading={submission.isPending}
                onPress={form.handleSubmit(request => submission.mutate(request))}
            />
        </>
    );
    return (
        <Screen footer={footer}>
            {children}
            <Section title={t('tour.review.formTitle')}>
                <StarRatingInput
                    label={t('tour.review.rating')}
                    rating={rating.field.value}
                    onChange={rating.field.onChange}
                />
                <FieldError message={rating.fieldState.error && t('tour.review.errors.rating')} />
            </Section>
            <TextField
                multiline
                label={t('tour.review.text')}
                value={text.field.value}
                onChangeText={text.field.onChange}
                hint={t('tour.review.characterCount', {
                    characterCount: countCharacters(text.field.value ?? ''),
                    maxLength: MAX_REVIEW_LENGTH,
                })}
                errorMessage={text.fieldState.error && t('tour.review.errors.text', {maxLength: MAX_REVIEW_LENGTH})}
            />
            <TextField
                label={t('tour.review.author')}
                value={author.field.value}
                onChangeText={author.field.onChange}
                autoCapitalize="words"
                autoComplete="given-name"
                returnKeyType="done"
                hint={t('tour.review.authorHint')}
                errorMessage={
                    author.fieldState.error && t('tour.review.errors.author', {maxLength: MAX_AUTHOR_DISPLAY_LENGTH})
                }
            />
        </Screen>
    );
}
