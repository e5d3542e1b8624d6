import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useErrorMessage} from '../hooks/useErrorMessage';
import {radii, spacing, tones, type Tone} from '../styles/theme';
import {Button} from './Button';
import type {IconName} from './Icon';
import {IconText} from './IconText';

const DEFAULT_ICONS: Record<Tone, IconName> = {
    neutral: 'information-outline',
    warning: 'alert-outline',
    error: 'alert-circle-outline',
    success: 'check-circle-outline',
};

export interface Action {
    label: string;
    onPress(): void;
}

interface NoticeProps {
    message: string;
    tone: Tone;
    icon?: IconName;
    action?: Action;
}

export function Notice({message, tone, icon = DEFAULT_ICONS[tone], action}: NoticeProps): ReactElement {
    const {backgroundColor, color} = tones[tone];
    return (
        <View style={[styles.notice, {backgroundColor}]}>
            <IconText icon={icon} variant="caption" color={color} role={tone === 'error' ? 'alert' : undefined}>
                {message}
            </IconText>
            {action && <Button variant="outline" {...action} />}
        </View>
    );
}

/** A notice that screen readers speak when it appears. Renders nothing without a `message`. */
export function AnnouncedNotice({
    message,
    ...noticeProps
}: Omit<NoticeProps, 'message'> & {message: string | null}): ReactElement | null {
    useAnnouncement(message);
    return message === null ? null : <Notice message={message} {...noticeProps} />;
}

interface ErrorNoticeProps {
    error: unknown;
    /** Replaces the general message for an error that has no translation. */
    fallbackMessage?: string;
    action?: Action;
}

/** Shows and announces the translated message of `error`. Renders nothing without an error. */
export function ErrorNotice({error, fallbackMessage, action}: ErrorNoticeProps): ReactElement {
    const {t} = useTranslation();
    const message = useErrorMessage(error, fallbackMessage);
    // A cancelled sign-in needs no message, unless the notice holds the only way to retry.
    const signInMessage = action && error ? t('common.errors.unauthorized') : null;
    return <AnnouncedNotice tone="error" message={message ?? signInMessage} action={action} />;
}

const styles = StyleSheet.create({
    notice: {
        borderRadius: radii.control,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm + spacing.xs,
        gap: spacing.sm,
    },
});
