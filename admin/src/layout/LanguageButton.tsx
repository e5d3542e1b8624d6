import LanguageIcon from '@mui/icons-material/Language';
import {Button} from '@mui/material';
import type {ReactElement} from 'react';
import {useLocaleState} from 'react-admin';
import {useUnsavedChangesGuard} from '../forms/unsavedChangesStore';

export function LanguageButton(): ReactElement {
    const [locale, setLocale] = useLocaleState();
    const otherLocale = locale === 'fr' ? 'en' : 'fr';
    // react-admin remounts the screen in the new language.
    const switchLanguage = useUnsavedChangesGuard(() => setLocale(otherLocale));
    return (
        <Button color="inherit" lang={otherLocale} startIcon={<LanguageIcon />} onClick={switchLanguage}>
            {otherLocale === 'fr' ? 'Français' : 'English'}
        </Button>
    );
}
