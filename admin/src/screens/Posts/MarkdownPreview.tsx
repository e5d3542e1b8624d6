import {isAllowedLink, isMediaUrl} from '@miette/domain';
import {Box, Link} from '@mui/material';
import type {ReactElement} from 'react';
import Markdown, {type Components} from 'react-markdown';
import {colors, serifFontFamily} from '../../styles/theme';

/** The app's rules: only uploaded images, and only `https:` and `mailto:` links. */
const COMPONENTS: Components = {
    a: ({href = '', children}) =>
        isAllowedLink(href) ? (
            <Link href={href} target="_blank" rel="noreferrer">
                {children}
            </Link>
        ) : (
            children
        ),
    img: ({src = '', alt}) => isMediaUrl(src) && <img src={src} alt={alt} />,
};

export function MarkdownPreview({markdown}: {markdown: string}): ReactElement {
    return (
        <Box
            sx={{
                overflowWrap: 'anywhere',
                '& :is(h1, h2, h3)': {fontFamily: serifFontFamily, fontSize: '1.125rem', mt: 3, mb: 1},
                '& p': {mt: 0},
                '& img': {maxWidth: '100%', borderRadius: 1.5},
                '& blockquote': {mx: 0, pl: 2, borderLeft: `4px solid ${colors.accent}`},
            }}>
            <Markdown components={COMPONENTS}>{markdown}</Markdown>
        </Box>
    );
}
