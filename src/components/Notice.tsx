import type {ReactElement} from 'react';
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

/** Shows and announces the translated message of `error`. Renders nothing without an error. */
export function ErrorNotice({error, action}: {error: unknown; action?: Action}): ReactElement | null {
    const message = useErrorMessage(error);
    useAnnouncement(message);
    return message === null ? null : <Notice tone="error" message={message} action={action} />;
}

const styles = StyleSheet.create({
    notice: {
        borderRadius: radii.control,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm + spacing.xs,
        gap: spacing.sm,
    },
});
