import {findStopProgress, getStopOpeningState, needsShopWarning, type Stop} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';
import {Screen} from '../../components/Screen';
import {Timeline, type TimelineItem} from '../../components/Timeline';
import type {ScreenParams} from '../../definitions/screens';
import {useLocale} from '../../hooks/useLocale';
import {useNavigation, useScreenTitle} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {formatStopResult} from './formatStopResult';
import {OpeningBadge} from './OpeningBadge';
import {TourGuard, type TourProps} from './TourGuard';
import {useNextStop} from './useNextStop';

function StopList({booking, content}: TourProps): ReactElement {
    const {t} = useTranslation();
    const locale = useLocale();
    const now = useNow();
    const {replaceStack} = useNavigation();
    const nextStop = useNextStop({booking, content});
    const {timezone} = booking.tour;

    function listBadges(stop: Stop): ReactElement[] {
        const row = findStopProgress(booking.progress, stop.id);
        if (row) {
            return [
                <Badge key="result" tone="success" icon="check" label={formatStopResult(t, stop, row, timezone)} />,
            ];
        }
        const badges =
            stop === nextStop ? [<Badge key="next" tone="error" icon="walk" label={t('tour.stops.next')} />] : [];
        const openingState = getStopOpeningState(stop, timezone, now);
        if (nextStop && needsShopWarning(stop, openingState)) {
            badges.push(<OpeningBadge key="hours" state={openingState} timezone={timezone} />);
        }
        return badges;
    }

    function createItem(stop: Stop): TimelineItem {
        const badges = listBadges(stop);
        return {
            marker: stop.order,
            tone: findStopProgress(booking.progress, stop.id) ? 'neutral' : undefined,
            title: stop.name[locale],
            subtitle: stop.teaserLabel[locale],
            detail: badges.length > 0 && badges,
            onPress: () => replaceStack('Tour/StopDetail', {bookingId: booking.id, stopId: stop.id}),
        };
    }

    return (
        <Screen>
            <Timeline items={content.stops.map(createItem)} />
        </Screen>
    );
}

export function StopsScreen({bookingId}: ScreenParams['Tour/Stops']): ReactElement {
    useScreenTitle(useTranslation().t('tour.stops.title'));
    return <TourGuard bookingId={bookingId}>{tourProps => <StopList {...tourProps} />}</TourGuard>;
}
