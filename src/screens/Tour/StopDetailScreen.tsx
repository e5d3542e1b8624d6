import {findStopProgress, getStopOpeningState, listAllergens, type LocalizedText} from '@miette/domain';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AllergyWarning} from '../../components/AllergyWarning';
import {AppText} from '../../components/AppText';
import {STOP_TYPE_ICONS} from '../../components/Icon';
import {IconText} from '../../components/IconText';
import {PhotoGallery} from '../../components/PhotoGallery';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import type {ScreenParams} from '../../definitions/screens';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useLocale} from '../../hooks/useLocale';
import {useScreenTitle} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useServices} from '../../hooks/useServices';
import {colors, spacing} from '../../styles/theme';
import {OpeningBadge} from './OpeningBadge';
import {NarrationCard} from './stop/NarrationCard';
import {StopAction} from './stop/StopAction';
import {TastingCard} from './stop/TastingCard';
import {WeeklyHours} from './stop/WeeklyHours';
import {StopGuard, type StopProps} from './TourGuard';

/** In a shorter window, a full gallery and the redeem controls would hide the stop's name and opening state. */
const MIN_REGULAR_HEIGHT = 700;
const COMPACT_GALLERY_ASPECT_RATIO = 3;

function TextSection({title, text}: {title: string; text: LocalizedText}): ReactElement {
    return (
        <Section title={title}>
            <AppText>{text[useLocale()]}</AppText>
        </Section>
    );
}

function StopDetail({booking, content, stop}: StopProps): ReactElement {
    const {t} = useTranslation();
    const locale = useLocale();
    const now = useNow();
    const {backgroundTasks, progress, tourFiles} = useServices();
    // At a large text size, pinned redeem controls would cover most of a small screen.
    const isActionInline = useHasLargeText() && stop.type === 'food' && !findStopProgress(booking.progress, stop.id);
    const aspectRatio = useWindowDimensions().height < MIN_REGULAR_HEIGHT ? COMPACT_GALLERY_ASPECT_RATIO : undefined;
    const {timezone} = booking.tour;
    const photos = stop.photoUrls.map(url => ({
        url: tourFiles.resolveMediaUrl(booking, url),
        credit: stop.photoCredits[url] ?? null,
    }));
    useScreenTitle(t('tour.stop.title', {order: stop.order, stopCount: content.stops.length}));
    useEffect(
        () => backgroundTasks.trackTask(progress.recordStopOpened(booking.id, stop.id)),
        [backgroundTasks, booking.id, progress, stop.id],
    );

    const action = <StopAction booking={booking} content={content} stop={stop} />;
    return (
        <Screen
            header={photos.length > 0 && <PhotoGallery photos={photos} aspectRatio={aspectRatio} />}
            footer={!isActionInline && action}>
            <AllergyWarning allergens={listAllergens([stop])} />
            <View style={styles.heading}>
                <IconText icon={STOP_TYPE_ICONS[stop.type]} variant="overline" color={colors.primary}>
                    {stop.type === 'quiz'
                        ? t('tour.quiz.questionCount', {count: stop.quizQuestions.length})
                        : stop.teaserLabel[locale]}
                </IconText>
                <AppText variant="display" role="heading">
                    {stop.name[locale]}
                </AppText>
                <AppText selectable color={colors.secondaryText}>
                    {stop.address}
                </AppText>
                <OpeningBadge state={getStopOpeningState(stop, timezone, now)} timezone={timezone} />
            </View>
            {stop.type === 'food' && <TastingCard stop={stop} partySize={booking.partySize} />}
            {isActionInline && action}
            <AppText>{stop.description[locale]}</AppText>
            {stop.audioUrl && <NarrationCard booking={booking} stop={stop} mediaUrl={stop.audioUrl[locale]} />}
            <TextSection title={t('tour.stop.directions')} text={stop.walkingDirections} />
            {stop.heritage && (
                <>
                    <TextSection title={t('tour.stop.story')} text={stop.heritage.story} />
                    <TextSection title={t('tour.stop.knowMore')} text={stop.heritage.knowMore} />
                    <TextSection title={t('tour.stop.visitInfo')} text={stop.heritage.visitInfo} />
                </>
            )}
            {stop.weeklyHours.length > 0 && <WeeklyHours schedule={stop} tour={booking.tour} now={now} />}
        </Screen>
    );
}

export function StopDetailScreen(params: ScreenParams['Tour/StopDetail']): ReactElement {
    return <StopGuard {...params}>{stopProps => <StopDetail {...stopProps} />}</StopGuard>;
}

const styles = StyleSheet.create({
    heading: {gap: spacing.xs},
});
