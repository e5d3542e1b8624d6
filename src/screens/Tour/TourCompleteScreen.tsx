import {canEditProgress, getLocalTime, summarizeProgress} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BookingGuard} from '../../components/BookingGuard';
import {Button} from '../../components/Button';
import {Hero} from '../../components/Hero';
import {Notice} from '../../components/Notice';
import {OwnReviewCard} from '../../components/OwnReviewCard';
import {Screen} from '../../components/Screen';
import {SignInBanner} from '../../components/SyncStatus';
import type {ScreenParams} from '../../definitions/screens';
import type {LocalBooking} from '../../entities/LocalBooking';
import {useLocale} from '../../hooks/useLocale';
import {useNavigation, useScreenTitle} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {canWriteReview} from '../../utils/bookingRules';
import {ReviewForm} from './complete/ReviewForm';
import {ProgressStats} from './complete/ProgressStats';

function TourSummary({booking}: {booking: LocalBooking}): ReactElement {
    const {t} = useTranslation();
    const locale = useLocale();
    const isInProgress = canEditProgress(booking, useNow());
    const {closesAt, content, progress, tour} = booking;
    const summary = content && summarizeProgress(content.stops, progress);
    const remainingTastingCount = summary ? summary.tastingCount - summary.redeemedTastingCount : 0;
    return (
        <>
            <Hero icon="flag-checkered" title={t('tour.complete.heading')} message={tour.title[locale]} />
            {summary && <ProgressStats summary={summary} />}
            {isInProgress && remainingTastingCount > 0 && (
                <Notice
                    tone="warning"
                    icon="food-croissant"
                    message={t('tour.complete.remainingTastings', {
                        count: remainingTastingCount,
                        time: getLocalTime(closesAt, tour.timezone),
                    })}
                />
            )}
        </>
    );
}

function TourComplete({booking}: {booking: LocalBooking}): ReactElement {
    const {t} = useTranslation();
    const {popToRoot} = useNavigation();
    if (canWriteReview(booking)) {
        return (
            <ReviewForm booking={booking}>
                <TourSummary booking={booking} />
            </ReviewForm>
        );
    }
    return (
        <Screen footer={<Button label={t('tour.complete.backToMyTours')} onPress={popToRoot} />}>
            <TourSummary booking={booking} />
            <OwnReviewCard booking={booking} />
            <SignInBanner />
        </Screen>
    );
}

export function TourCompleteScreen({bookingId}: ScreenParams['Tour/Complete']): ReactElement {
    useScreenTitle(useTranslation().t('tour.complete.title'));
    return <BookingGuard bookingId={bookingId}>{booking => <TourComplete booking={booking} />}</BookingGuard>;
}
