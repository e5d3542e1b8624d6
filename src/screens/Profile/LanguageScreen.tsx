import {LOCALES} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ChoiceRow, ListGroup} from '../../components/ListGroup';
import {ErrorNotice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useScreenTitle} from '../../hooks/useNavigation';
import {useSettings, useSettingsUpdate} from '../../hooks/useSettings';
import {colors} from '../../styles/theme';

const LANGUAGES = ['system', ...LOCALES] as const;

export function LanguageScreen(): ReactElement {
    const {t} = useTranslation();
    const settings = useSettings();
    const update = useSettingsUpdate();
    useScreenTitle(t('profile.language.title'));
    return (
        <Screen>
            <AppText color={colors.secondaryText}>{t('profile.language.hint')}</AppText>
            <View role="radiogroup" aria-label={t('profile.language.title')}>
                <ListGroup>
                    {LANGUAGES.map(language => (
                        <ChoiceRow
                            key={language}
                            role="radio"
                            title={t(`profile.language.${language}`)}
                            isChecked={language === settings.language}
                            onPress={() => update.mutate({language})}
                        />
                    ))}
                </ListGroup>
            </View>
            <ErrorNotice error={update.error} />
        </Screen>
    );
}
