import {useTranslation} from 'react-i18next';
import {useServices} from './useServices';

/** The "Sign in" button of a state view or a notice. */
export function useSignInAction(): {label: string; onPress(): void} {
    const {t} = useTranslation();
    const {backgroundTasks, signInPrompt} = useServices();
    return {label: t('common.signIn'), onPress: () => backgroundTasks.trackTask(signInPrompt.requestSignIn())};
}
