import type {ReactElement} from 'react';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {colors} from '../styles/theme';
import {IconText} from './IconText';

/** Shows and announces the error of a form's control. Renders nothing without a `message`. */
export function FieldError({message}: {message?: string | null}): ReactElement | null {
    useAnnouncement(message);
    return message ? (
        <IconText icon="alert-circle-outline" variant="caption" role="alert" color={colors.primary}>
            {message}
        </IconText>
    ) : null;
}
