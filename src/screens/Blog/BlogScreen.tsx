import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList} from '../../components/CardList';
import {CoverCard} from '../../components/CoverCard';
import {QueryContent, SkeletonCards} from '../../components/QueryStates';
import {ScreenHeading} from '../../components/ScreenHeading';
import {EmptyState} from '../../components/StateViews';
import {usePosts} from '../../hooks/useCatalogue';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useFormatters} from '../../hooks/useLocale';
import {useNavigation, useScreenTitle} from '../../hooks/useNavigation';

export function BlogScreen(): ReactElement {
    const {t} = useTranslation();
    const {formatInstantDate} = useFormatters();
    const navigation = useNavigation();
    const hasLargeText = useHasLargeText();
    const query = usePosts();
    useScreenTitle(t('common.tabs.blog'));
    return (
        <QueryContent query={query} loadingState={<SkeletonCards />}>
            {() => (
                <PagedList
                    query={query}
                    renderCard={post => (
                        <CoverCard
                            coverUrl={post.coverUrl}
                            overline={formatInstantDate(post.publishedAt)}
                            title={post.title}
                            onPress={() => navigation.pushScreen('Blog/Post', {postId: post.id})}
                        />
                    )}
                    initialCardCount={3}
                    header={!hasLargeText && <ScreenHeading title={t('blog.title')} subtitle={t('blog.subtitle')} />}
                    emptyState={
                        <EmptyState icon="newspaper-variant-outline" {...t('blog.empty', {returnObjects: true})} />
                    }
                />
            )}
        </QueryContent>
    );
}
