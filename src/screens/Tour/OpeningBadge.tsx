import {getLocalTime, type StopOpeningState} from '@miette/domain';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';
import type {Tone} from '../../styles/theme';

const STATUS_TONES: Record<StopOpeningState['status'], Tone> = {
    always_open: 'success',
    open: 'success',
    closing_soon: 'warning',
    not_yet_open: 'warning',
    on_break: 'warning',
    closed_for_the_day: 'error',
    closed_today: 'error',
};

function formatOpeningState(t: TFunction, state: StopOpeningState, timezone: string): string {
    switch (state.status) {
        case 'open':
        case 'closing_soon':
            return t(`tour.hours.${state.status}`, {time: getLocalTime(state.closesAt, timezone)});
        case 'not_yet_open':
        case 'on_break':
            return t(`tour.hours.${state.status}`, {time: getLocalTime(state.opensAt, timezone)});
        default:
            return t(`tour.hours.${state.status}`);
    }
}

export function OpeningBadge({state, timezone}: {state: StopOpeningState; timezone: string}): ReactElement {
    const {t} = useTranslation();
    return (
        <Badge icon="clock-outline" label={formatOpeningState(t, state, timezone)} tone={STATUS_TONES[state.status]} />
    );
}
