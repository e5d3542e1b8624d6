import type {Tour} from '@miette/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CardList} from '../../components/CardList';
import {hasQueryRefreshFailed, OfflineBanner} from '../../components/OfflineBanner';
import {QueryContent, SkeletonCards} from '../../components/QueryStates';
import {ScreenHeading} from '../../components/ScreenHeading';
import {EmptyState} from '../../components/StateViews';
import {useTours} from '../../hooks/useCatalogue';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useLocale} from '../../hooks/useLocale';
import {useScreenTitle} from '../../hooks/useNavigation';
import {
    DURATION_RANGES,
    filterTours,
    listNeighbourhoodOptions,
    NO_FILTERS,
    type TourFilters,
} from '../../utils/tourFilters';
import {FilterChips} from './FilterChips';
import {StartedBookings} from './StartedBookings';
import {TourCard} from './TourCard';

interface FilterBarProps {
    tours: Tour[];
    filters: TourFilters;
    onChange(filters: TourFilters): void;
}

function FilterBar({tours, filters, onChange}: FilterBarProps): ReactElement {
    const {t} = useTranslation();
    const locale = useLocale();
    const neighbourhoodOptions = useMemo(() => listNeighbourhoodOptions(tours, locale), [locale, tours]);
    return (
        <View>
            <FilterChips
                label={t('explore.filters.neighbourhood')}
                icon="map-marker-outline"
                anyLabel={t('explore.filters.anyNeighbourhood')}
                options={neighbourhoodOptions}
                selectedValue={filters.area}
                onSelect={area => onChange({...filters, area})}
            />
            <FilterChips
                label={t('explore.filters.duration')}
                icon="timer-sand"
                anyLabel={t('explore.filters.anyDuration')}
                options={DURATION_RANGES.map(value => ({value, label: t(`explore.filters.${value}`)}))}
                selectedValue={filters.durationRange}
                onSelect={durationRange => onChange({...filters, durationRange})}
            />
        </View>
    );
}

export function ExploreScreen(): ReactElement {
    const {t} = useTranslation();
    const hasLargeText = useHasLargeText();
    const query = useTours();
    const [filters, setFilters] = useState(NO_FILTERS);
    useScreenTitle(t('common.appName'));

    const noToursState = <EmptyState icon="map-search-outline" {...t('explore.empty', {returnObjects: true})} />;
    const noMatchesState = (
        <EmptyState
            icon="filter-variant-remove"
            {...t('explore.noMatches', {returnObjects: true})}
            action={{label: t('explore.filters.clear'), onPress: () => setFilters(NO_FILTERS)}}
        />
    );
    return (
        <>
            <StartedBookings />
            <QueryContent query={query} loadingState={<SkeletonCards />}>
                {tours => (
                    <CardList
                        items={filterTours(tours, filters)}
                        renderCard={tour => <TourCard tour={tour} />}
                        initialCardCount={3}
                        header={
                            <>
                                <OfflineBanner hasRefreshFailed={hasQueryRefreshFailed(query)} />
                                {!hasLargeText && (
                                    <ScreenHeading title={t('common.tagline')} subtitle={t('explore.subtitle')} />
                                )}
                                {tours.length > 0 && (
                                    <FilterBar tours={tours} filters={filters} onChange={setFilters} />
                                )}
                            </>
                        }
                        emptyState={tours.length === 0 ? noToursState : noMatchesState}
                        onRefresh={query.refetch}
                    />
                )}
            </QueryContent>
        </>
    );
}
