import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList} from '../../components/CardList';
import {QueryContent} from '../../components/QueryStates';
import {Section} from '../../components/Section';
import {EmptyState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';
import {useReviews, useTourDetail} from '../../hooks/useCatalogue';
import {useLocale} from '../../hooks/useLocale';
import {useScreenTitle} from '../../hooks/useNavigation';
import {RatingOverview} from './RatingSummary';
import {ModerationNote, ReviewCard} from './ReviewCard';

export function ReviewsScreen({tourId}: ScreenParams['Explore/Reviews']): ReactElement {
    const {t} = useTranslation();
    const locale = useLocale();
    const tour = useTourDetail(tourId).data;
    const query = useReviews(tourId);
    useScreenTitle(t('explore.reviews.title'));
    return (
        <QueryContent query={query}>
            {() => (
                <PagedList
                    query={query}
                    renderCard={review => <ReviewCard review={review} />}
                    initialCardCount={8}
                    header={
                        <>
                            {tour && (
                                <Section title={tour.title[locale]}>
                                    {tour.ratingCount > 0 && <RatingOverview tour={tour} />}
                                </Section>
                            )}
                            <ModerationNote />
                        </>
                    }
                    emptyState={
                        <EmptyState icon="star-outline" {...t('explore.reviews.empty', {returnObjects: true})} />
                    }
                />
            )}
        </QueryContent>
    );
}
