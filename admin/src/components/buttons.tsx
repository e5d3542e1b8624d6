import AddIcon from '@mui/icons-material/Add';
import {Button, IconButton, Link, Tooltip, type ButtonProps, type SvgIcon} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useNotify} from 'react-admin';
import {Link as RouterLink} from 'react-router-dom';
import {useI18n} from '../hooks/useI18n';
import {useReportSuccess} from '../hooks/useReportSuccess';
import type {MessageKey} from '../locales/i18nProvider';

export function CreateLinkButton({path, label}: {path: string; label: string}): ReactElement {
    return (
        <Button component={RouterLink} to={path} variant="contained" startIcon={<AddIcon />}>
            {label}
        </Button>
    );
}

export function AddButton(props: ButtonProps): ReactElement {
    return <Button startIcon={<AddIcon />} sx={{alignSelf: 'flex-start'}} {...props} />;
}

interface ActionButtonProps extends ButtonProps {
    sendRequest: () => Promise<unknown>;
    successKey: MessageKey;
}

/** Sends a request that needs no form, and reports its result. */
export function ActionButton({sendRequest, successKey, ...buttonProps}: ActionButtonProps): ReactElement {
    const {translateError} = useI18n();
    const notify = useNotify();
    const reportSuccess = useReportSuccess();
    const mutation = useMutation({
        mutationFn: sendRequest,
        onSuccess: () => reportSuccess(successKey),
        onError: error => notify('common.failure', {type: 'error', messageArgs: {reason: translateError(error)}}),
    });
    return <Button loading={mutation.isPending} onClick={() => mutation.mutate()} {...buttonProps} />;
}

interface TooltipButtonProps {
    label: string;
    icon: typeof SvgIcon;
    disabled?: boolean;
    onClick: () => void;
}

export function TooltipButton({label, icon: Icon, disabled, onClick}: TooltipButtonProps): ReactElement {
    return (
        <Tooltip title={disabled ? '' : label} disableInteractive>
            <IconButton aria-label={label} disabled={disabled} onClick={onClick}>
                <Icon fontSize="small" />
            </IconButton>
        </Tooltip>
    );
}

/** In a clickable table row, this is the link that the keyboard reaches. */
export function RecordLink({path, children}: {path: string; children: ReactNode}): ReactElement {
    return (
        <Link
            component={RouterLink}
            to={path}
            underline="hover"
            onClick={event => event.stopPropagation()}
            sx={{fontWeight: 600, overflowWrap: 'break-word'}}>
            {children}
        </Link>
    );
}

export function BookingLinkButton({bookingId}: {bookingId: string}): ReactElement {
    const {translate} = useI18n();
    return (
        <Button component={RouterLink} to={`/bookings/${bookingId}`} sx={{ml: 'auto'}}>
            {translate('common.viewBooking')}
        </Button>
    );
}
