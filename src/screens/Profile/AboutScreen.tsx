import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Hero} from '../../components/Hero';
import {Icon, type IconName} from '../../components/Icon';
import {ListGroup, ListRow} from '../../components/ListGroup';
import {AnnouncedNotice} from '../../components/Notice';
import {InlineQueryState} from '../../components/QueryStates';
import {Screen} from '../../components/Screen';
import {usePhotoCredits} from '../../hooks/useCatalogue';
import {useLinkOpener} from '../../hooks/useLinkOpener';
import {useScreenTitle} from '../../hooks/useNavigation';
import {useServices} from '../../hooks/useServices';

const MAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function AboutScreen(): ReactElement {
    const {t} = useTranslation();
    const {appVersion, termsUrl, privacyUrl} = useServices().adapters.config;
    const {openUrl, errorMessage} = useLinkOpener();
    const {data: photoCredits, error, refetch} = usePhotoCredits();
    useScreenTitle(t('profile.about.title'));

    const renderLink = (icon: IconName, url: string, title: string, subtitle?: string): ReactElement => (
        <ListRow
            role="link"
            icon={icon}
            title={title}
            subtitle={subtitle}
            trailing={<Icon name="open-in-new" />}
            onPress={() => openUrl(url)}
        />
    );
    return (
        <Screen>
            <Hero icon="appMark" title={t('common.appName')} message={t('common.tagline')} />
            <ListGroup>
                <ListRow icon="cellphone" title={t('profile.about.version', {appVersion})} />
                {renderLink('file-document-outline', termsUrl, t('profile.about.terms'))}
                {renderLink('shield-lock-outline', privacyUrl, t('profile.about.privacy'))}
            </ListGroup>
            <AnnouncedNotice tone="error" message={errorMessage} />
            <ListGroup title={t('profile.about.credits')}>
                {renderLink('map-outline', MAP_COPYRIGHT_URL, t('profile.about.maps'), t('profile.about.mapCredit'))}
                {photoCredits && photoCredits.length > 0 && (
                    <ListRow
                        icon="camera-outline"
                        title={t('profile.about.photos')}
                        subtitle={photoCredits.join('\n')}
                    />
                )}
            </ListGroup>
            {!photoCredits && <InlineQueryState error={error} onRetry={refetch} />}
        </Screen>
    );
}
