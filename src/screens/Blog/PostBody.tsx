import {isAllowedLink, isMediaUrl} from '@miette/domain';
import {memo, useState, type ReactElement} from 'react';
import {Image, Pressable, StyleSheet, Text, View} from 'react-native';
import Markdown, {type RenderFunction, type RenderRules} from 'react-native-markdown-display';
import {AppText} from '../../components/AppText';
import {GALLERY_ASPECT_RATIO} from '../../components/PhotoGallery';
import {useServices} from '../../hooks/useServices';
import {colors, radii, spacing, textStyles} from '../../styles/theme';

function PostImage({url, description}: {url: string; description: string}): ReactElement {
    const [aspectRatio, setAspectRatio] = useState(GALLERY_ASPECT_RATIO);
    return (
        <Image
            source={{uri: url}}
            accessible={description !== ''}
            role="img"
            aria-label={description}
            onLoad={() => Image.getSize(url, (width, height) => setAspectRatio(width / height))}
            style={[styles.image, {aspectRatio}]}
            accessibilityIgnoresInvertColors
        />
    );
}

const renderHeading: RenderFunction = (node, children) => (
    <View key={node.key} accessible role="heading" style={styles.heading}>
        {children}
    </View>
);

/** The library's parser leaves raw HTML as text. These rules restrict links and images. */
function createRules(apiUrl: string, openUrl: (url: string) => void): RenderRules {
    return {
        ...Object.fromEntries([1, 2, 3, 4, 5, 6].map(level => [`heading${level}`, renderHeading])),
        textgroup: ({key}, children) => (
            <AppText key={key} style={styles.text}>
                {children}
            </AppText>
        ),
        softbreak: ({key}) => <Text key={key}> </Text>,
        link: ({key, attributes: {href}}, children) =>
            isAllowedLink(href) ? (
                <Text key={key} role="link" style={styles.link} onPress={() => openUrl(href)}>
                    {children}
                </Text>
            ) : (
                <Text key={key}>{children}</Text>
            ),
        blocklink: ({key, attributes: {href}}, children) =>
            isAllowedLink(href) ? (
                <Pressable key={key} role="link" style={styles.block} onPress={() => openUrl(href)}>
                    {children}
                </Pressable>
            ) : (
                <View key={key} style={styles.block}>
                    {children}
                </View>
            ),
        image: ({key, attributes: {src, alt}}) =>
            isMediaUrl(src) ? <PostImage key={key} url={apiUrl + src} description={alt} /> : null,
    };
}

interface PostBodyProps {
    markdown: string;
    onLinkPress(url: string): void;
}

export const PostBody = memo(function PostBodyContent({markdown, onLinkPress}: PostBodyProps): ReactElement {
    const {apiUrl} = useServices().adapters.config;
    return (
        <Markdown rules={createRules(apiUrl, onLinkPress)} style={markdownStyles}>
            {markdown}
        </Markdown>
    );
});

const readingText = {fontSize: 17, lineHeight: 27};

// No element sets a text colour: the library copies it to every leaf, where it would override a link's.
const markdownStyles = StyleSheet.create({
    body: readingText,
    heading1: textStyles.title,
    heading2: textStyles.title,
    heading3: {...textStyles.title, fontSize: 18},
    heading4: textStyles.strong,
    heading5: textStyles.strong,
    heading6: textStyles.strong,
    paragraph: {marginTop: spacing.sm, marginBottom: spacing.sm},
    list_item: {marginVertical: spacing.xs},
    bullet_list_icon: {color: colors.primary, fontWeight: '900'},
    ordered_list_icon: {color: colors.primary, fontWeight: '700'},
    blockquote: {
        marginLeft: 0,
        marginVertical: spacing.sm,
        paddingHorizontal: spacing.md,
        backgroundColor: colors.accentTint,
        borderColor: colors.accent,
    },
    hr: {marginVertical: spacing.md, backgroundColor: colors.border},
    table: {marginVertical: spacing.sm, borderColor: colors.border, backgroundColor: colors.card},
    th: {fontWeight: '600'},
    tr: {borderColor: colors.border},
});

const styles = StyleSheet.create({
    heading: {marginTop: spacing.md},
    text: {...readingText, flexShrink: 1},
    link: {color: colors.primary, textDecorationLine: 'underline'},
    block: {width: '100%'},
    image: {width: '100%', borderRadius: radii.card, backgroundColor: colors.accentTint},
});
