import LanguageIcon from '@mui/icons-material/Language';
import {Button} from '@mui/material';
import type {ReactElement} from 'react';
import {useLocaleState, useNotify} from 'react-admin';
import {useUnsavedChangesStore} from '../forms/unsavedChangesStore';

export function LanguageButton(): ReactElement {
    const [locale, setLocale] = useLocaleState();
    const {hasUnsavedChanges} = useUnsavedChangesStore();
    const notify = useNotify();
    const otherLocale = locale === 'fr' ? 'en' : 'fr';

    function switchLanguage(): void {
        // react-admin remounts the screen in the new language, which would empty a form.
        if (hasUnsavedChanges) {
            notify('common.saveBeforeLanguageChange', {type: 'warning'});
        } else {
            setLocale(otherLocale);
        }
    }

    return (
        <Button color="inherit" lang={otherLocale} startIcon={<LanguageIcon />} onClick={switchLanguage}>
            {otherLocale === 'fr' ? 'Français' : 'English'}
        </Button>
    );
}
