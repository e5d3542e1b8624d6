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
import {useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {FieldError} from '../../../components/FieldError';
import {FormTextField} from '../../../components/FormTextField';
import {ErrorNotice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {StarRatingInput} from '../../../components/StarRating';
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
    const characterCount = countCharacters(useWatch({control, name: 'text'}) ?? '');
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
            <FormTextField
                multiline
                control={control}
                name="text"
                label={t('tour.review.text')}
                hint={t('tour.review.characterCount', {characterCount, maxLength: MAX_REVIEW_LENGTH})}
                invalidMessage={t('tour.review.errors.text', {maxLength: MAX_REVIEW_LENGTH})}
            />
            <FormTextField
                control={control}
                name="authorDisplay"
                label={t('tour.review.author')}
                autoCapitalize="words"
                autoComplete="given-name"
                returnKeyType="done"
                hint={t('tour.review.authorHint')}
                invalidMessage={t('tour.review.errors.author', {maxLength: MAX_AUTHOR_DISPLAY_LENGTH})}
            />
        </Screen>
    );
}
