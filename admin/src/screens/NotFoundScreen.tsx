import type {ReactElement} from 'react';
import {Page} from '../components/Page';
import {EmptyState} from '../components/QueryView';
import {useI18n} from '../hooks/useI18n';

export function NotFoundScreen(): ReactElement {
    const {translate} = useI18n();
    return (
        <Page title={translate('signIn.title')}>
            <EmptyState title={translate('common.notFoundTitle')} hint={translate('common.notFoundHint')} />
        </Page>
    );
}
