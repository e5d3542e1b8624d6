import {zodResolver} from '@hookform/resolvers/zod';
import {
    contactRequestSchema,
    countCharacters,
    MAX_CONTACT_BODY_LENGTH,
    MAX_CONTACT_SUBJECT_LENGTH,
    type ContactRequest,
} from '@miette/domain';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {ListGroup, ListRow} from '../../components/ListGroup';
import {ErrorNotice, Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import type {ScreenParams} from '../../definitions/screens';
import {useBooking} from '../../hooks/useBooking';
import {useFormDraft} from '../../hooks/useFormDraft';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useFormatters, useLocale} from '../../hooks/useLocale';
import {useScreenTitle} from '../../hooks/useNavigation';
import {useServices} from '../../hooks/useServices';
import {useUser} from '../../hooks/useUser';
import {colors} from '../../styles/theme';
import {MessageDelivery} from './MessageDelivery';

function AttachedBooking({bookingId}: {bookingId: string}): ReactElement | null {
    const {t} = useTranslation();
    const locale = useLocale();
    const {formatShortDate} = useFormatters();
    const booking = useBooking(bookingId);
    return (
        booking && (
            <ListGroup>
                <ListRow
                    icon="paperclip"
                    title={t('common.bookingReference', {reference: booking.bookingReference})}
                    subtitle={`${booking.tour.title[locale]} · ${formatShortDate(booking.date)}`}
                />
            </ListGroup>
        )
    );
}

export function ContactScreen({bookingId}: ScreenParams['Profile/Contact']): ReactElement {
    const {t} = useTranslation();
    const {signInPrompt, sync} = useServices();
    const isOnline = useIsOnline();
    const user = useUser();
    const form = useForm({
        resolver: zodResolver(contactRequestSchema),
        defaultValues: {subject: '', body: '', bookingId: bookingId ?? null},
    });
    const [subject, body] = useWatch({control: form.control, name: ['subject', 'body']});
    const {clearDraft} = useFormDraft(form, `contact.${bookingId ?? 'general'}`);
    const submission = useMutation({
        async mutationFn(request: ContactRequest) {
            Keyboard.dismiss();
            await signInPrompt.runSignedIn(() => sync.queueSubmission({type: 'contact', request}));
            await clearDraft();
        },
    });
    useScreenTitle(t('profile.contact.title'));

    if (submission.isSuccess) {
        return <MessageDelivery />;
    }
    const describeInvalidText = (text: string, maxLength: number, emptyMessage: string): string => {
        const excessCount = countCharacters(text.trim()) - maxLength;
        return excessCount > 0 ? t('profile.contact.tooLong', {count: excessCount, maxLength}) : emptyMessage;
    };
    return (
        <Screen
            footer={
                <Button
                    label={t('profile.contact.send')}
                    isLoading={form.formState.isSubmitting || submission.isPending}
                    onPress={form.handleSubmit(request => submission.mutate(request))}
                />
            }>
            <AppText color={colors.secondaryText}>
                {user ? t('profile.contact.intro', {email: user.email}) : t('profile.contact.visitorIntro')}
            </AppText>
            {!isOnline && (
                <Notice
                    tone="warning"
                    icon="cloud-off-outline"
                    message={t(user ? 'profile.contact.offline' : 'profile.contact.visitorOffline')}
                />
            )}
            {bookingId && <AttachedBooking bookingId={bookingId} />}
            <FormTextField
                control={form.control}
                name="subject"
                label={t('profile.contact.subject')}
                invalidMessage={describeInvalidText(
                    subject,
                    MAX_CONTACT_SUBJECT_LENGTH,
                    t('profile.contact.subjectRequired'),
                )}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('body')}
            />
            <FormTextField
                control={form.control}
                name="body"
                label={t('profile.contact.body')}
                invalidMessage={describeInvalidText(body, MAX_CONTACT_BODY_LENGTH, t('profile.contact.bodyRequired'))}
                multiline
            />
            <ErrorNotice error={submission.error} />
        </Screen>
    );
}
