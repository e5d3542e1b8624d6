import type {BlogPost} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {AnnouncedNotice} from '../../components/Notice';
import {hasQueryRefreshFailed, OfflineBanner} from '../../components/OfflineBanner';
import {PhotoGallery} from '../../components/PhotoGallery';
import {QueryContent} from '../../components/QueryStates';
import {Screen} from '../../components/Screen';
import type {ScreenParams} from '../../definitions/screens';
import {usePost} from '../../hooks/useCatalogue';
import {useLinkOpener} from '../../hooks/useLinkOpener';
import {useFormatters} from '../../hooks/useLocale';
import {useScreenTitle} from '../../hooks/useNavigation';
import {useServices} from '../../hooks/useServices';
import {colors, spacing} from '../../styles/theme';
import {PostBody} from './PostBody';

function PostContent({post, hasRefreshFailed}: {post: BlogPost; hasRefreshFailed: boolean}): ReactElement {
    const {formatInstantDate} = useFormatters();
    const {apiUrl} = useServices().adapters.config;
    const {openUrl, errorMessage} = useLinkOpener();
    return (
        <Screen
            header={
                post.coverUrl !== null && (
                    <PhotoGallery photos={[{url: apiUrl + post.coverUrl, credit: post.coverCredit}]} />
                )
            }
            footer={errorMessage && <AnnouncedNotice tone="error" message={errorMessage} />}>
            <OfflineBanner hasRefreshFailed={hasRefreshFailed} />
            <View style={styles.article}>
                <AppText variant="overline" color={colors.primary}>
                    {formatInstantDate(post.publishedAt)}
                </AppText>
                <AppText variant="display" role="heading">
                    {post.title}
                </AppText>
                <PostBody markdown={post.bodyMarkdown} onLinkPress={openUrl} />
            </View>
        </Screen>
    );
}

export function PostScreen({postId}: ScreenParams['Blog/Post']): ReactElement {
    const {t} = useTranslation();
    const query = usePost(postId);
    useScreenTitle(t('common.tabs.blog'));
    return (
        <QueryContent query={query}>
            {post => <PostContent post={post} hasRefreshFailed={hasQueryRefreshFailed(query)} />}
        </QueryContent>
    );
}

const styles = StyleSheet.create({
    article: {gap: spacing.xs},
});
