import {useEffect, type ReactElement} from 'react';
import {useI18n} from '../hooks/useI18n';

export function DocumentTitle({title}: {title: string}): ReactElement {
    const {locale} = useI18n();
    useEffect(() => {
        document.documentElement.lang = locale;
    }, [locale]);
    return <title>{`${title} · Miette`}</title>;
}
