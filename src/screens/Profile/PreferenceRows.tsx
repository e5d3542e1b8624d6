import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, SwitchRow} from '../../components/ListGroup';
import {AnnouncedNotice, ErrorNotice} from '../../components/Notice';
import {useNavigation} from '../../hooks/useNavigation';
import {useServices} from '../../hooks/useServices';
import {useSettings} from '../../hooks/useSettings';
import {REMINDER_LEAD_MIN} from '../../services/ReminderService';
import {formatAllergens} from '../../utils/formatAllergens';

export function PreferenceRows(): ReactElement {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {adapters, backgroundTasks, reminders, settings} = useServices();
    const {language, reminderEnabled, allergens} = useSettings();
    const reminderUpdate = useMutation({
        async mutationFn(isEnabled: boolean) {
            await settings.updateSettings({reminderEnabled: isEnabled});
            return reminders.requestPermissionIfEnabled();
        },
    });

    function openSystemSettings(): void {
        reminderUpdate.reset();
        backgroundTasks.trackTask(adapters.notificationScheduler.openSettings());
    }

    return (
        <>
            <ListGroup title={t('profile.groups.preferences')}>
                <ListRow
                    icon="translate"
                    title={t('profile.language.title')}
                    subtitle={t(`profile.language.${language}`)}
                    onPress={() => navigation.pushScreen('Profile/Language', {})}
                />
                <ListRow
                    icon="peanut-off-outline"
                    title={t('profile.allergies.title')}
                    subtitle={formatAllergens(t, allergens) || t('profile.allergies.none')}
                    onPress={() => navigation.pushScreen('Profile/Allergies', {})}
                />
                <SwitchRow
                    icon="bell-outline"
                    title={t('profile.reminder.title')}
                    subtitle={t('profile.reminder.subtitle', {leadMin: REMINDER_LEAD_MIN})}
                    isChecked={reminderEnabled}
                    onChange={reminderUpdate.mutate}
                />
            </ListGroup>
            {reminderEnabled && reminderUpdate.data === false && (
                <AnnouncedNotice
                    tone="warning"
                    icon="bell-off-outline"
                    message={t('profile.reminder.denied')}
                    action={{label: t('profile.reminder.openSettings'), onPress: openSystemSettings}}
                />
            )}
            <ErrorNotice error={reminderUpdate.error} />
        </>
    );
}
