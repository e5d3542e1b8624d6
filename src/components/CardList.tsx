import type {Page} from '@miette/domain';
import type {InfiniteData, UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRefreshControl} from '../hooks/useRefreshControl';
import {spacing} from '../styles/theme';
import {hasQueryRefreshFailed, OfflineBanner} from './OfflineBanner';
import {InlineQueryState} from './QueryStates';

interface ListContentProps<Item> {
    renderCard(item: Item): ReactElement;
    header: ReactNode;
    emptyState: ReactElement;
    /** Enough cards to fill a tall phone. */
    initialCardCount: number;
}

interface CardListProps<Item> extends ListContentProps<Item> {
    items: Item[];
    footer?: ReactElement;
    onRefresh(): Promise<unknown>;
    onEndReached?(): void;
}

/** The layout of a screen that is a long list: virtualised, with pull to refresh. */
export function CardList<Item extends {id: string}>(props: CardListProps<Item>): ReactElement {
    const {items, renderCard, header, emptyState, initialCardCount, footer, onRefresh, onEndReached} = props;
    const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
    return (
        <FlatList
            testID="cardList"
            data={items}
            renderItem={({item}) => renderCard(item)}
            initialNumToRender={initialCardCount}
            windowSize={7}
            contentContainerStyle={[styles.content, {paddingBottom}]}
            ListHeaderComponent={<View style={styles.header}>{header}</View>}
            ListEmptyComponent={emptyState}
            ListFooterComponent={footer}
            refreshControl={useRefreshControl(onRefresh)}
            onEndReached={onEndReached}
        />
    );
}

interface PagedListProps<Item> extends ListContentProps<Item> {
    query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
}

/** Shows the pages of `query`, and fetches the next as the end comes into view. */
export function PagedList<Item extends {id: string}>({
    query,
    header,
    ...listProps
}: PagedListProps<Item>): ReactElement {
    const handleEndReached = (): void => {
        if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
            void query.fetchNextPage();
        }
    };
    const nextPageError = query.isFetchNextPageError && !query.isFetchingNextPage ? query.error : null;
    return (
        <CardList
            {...listProps}
            items={query.data?.pages.flatMap(page => page.items) ?? []}
            header={
                <>
                    <OfflineBanner hasRefreshFailed={hasQueryRefreshFailed(query)} />
                    {header}
                </>
            }
            footer={
                query.hasNextPage ? <InlineQueryState error={nextPageError} onRetry={query.fetchNextPage} /> : undefined
            }
            onRefresh={query.refetch}
            onEndReached={handleEndReached}
        />
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, paddingHorizontal: spacing.md, paddingTop: spacing.sm, gap: spacing.md},
    header: {gap: spacing.md},
});
