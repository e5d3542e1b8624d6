import type {Photo as PhotoData} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {colors, radii, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {Photo} from './Photo';

export const GALLERY_ASPECT_RATIO = 3 / 2;

interface PhotoGalleryProps {
    photos: PhotoData[];
    aspectRatio?: number;
}

/** Full-width photos that page sideways. Their URLs are absolute. */
export function PhotoGallery({photos, aspectRatio = GALLERY_ASPECT_RATIO}: PhotoGalleryProps): ReactElement {
    const {t} = useTranslation();
    const {width} = useSafeAreaFrame();
    return (
        <ScrollView horizontal pagingEnabled showsHorizontalScrollIndicator={false} scrollEnabled={photos.length > 1}>
            {photos.map(({url, credit}, index) => (
                <View key={index} style={{width}}>
                    <Photo url={url} style={{aspectRatio}} />
                    <View style={styles.captions}>
                        {photos.length > 1 && (
                            <AppText
                                color={colors.onPrimary}
                                style={styles.caption}
                                aria-label={t('common.photoPosition', {position: index + 1, total: photos.length})}>
                                {`${index + 1}/${photos.length}`}
                            </AppText>
                        )}
                        {credit ? (
                            <AppText color={colors.onPrimary} style={[styles.caption, styles.credit]}>
                                {t('common.photoCredit', {credit})}
                            </AppText>
                        ) : null}
                    </View>
                </View>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    captions: {
        position: 'absolute',
        left: spacing.sm,
        right: spacing.sm,
        bottom: spacing.sm,
        flexDirection: 'row-reverse',
        alignItems: 'flex-end',
        justifyContent: 'space-between',
        gap: spacing.sm,
    },
    caption: {
        fontSize: 12,
        lineHeight: 20,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.control,
        overflow: 'hidden',
        backgroundColor: colors.scrim,
    },
    credit: {flexShrink: 1},
});
