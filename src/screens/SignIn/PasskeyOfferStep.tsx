import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Hero} from '../../components/Hero';
import {ErrorNotice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useServices} from '../../hooks/useServices';

export function PasskeyOfferStep({onDone}: {onDone(): void}): ReactElement {
    const {t} = useTranslation();
    const {auth} = useServices();
    const creation = useMutation({mutationFn: () => auth.createPasskey()});
    const createPasskey = (): void => creation.mutate(undefined, {onSuccess: passkey => passkey && onDone()});
    useAnnouncement(t('signIn.passkey.offerTitle'));
    return (
        <Screen
            isCentred
            footer={
                <>
                    <Button label={t('signIn.passkey.create')} isLoading={creation.isPending} onPress={createPasskey} />
                    <Button variant="clear" label={t('signIn.passkey.decline')} onPress={onDone} />
                </>
            }>
            <Hero
                icon="account-key-outline"
                title={t('signIn.passkey.offerTitle')}
                message={t('signIn.passkey.explanation')}
            />
            <ErrorNotice error={creation.error} fallbackMessage={t('signIn.passkey.creationFailed')} />
        </Screen>
    );
}
