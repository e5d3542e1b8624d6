import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlaybackStatus} from '../../adapters/AudioPlayer';
import {IconButton} from '../../components/IconButton';
import {isPlaybackActive} from '../../services/NarrationService';

interface PlaybackButtonProps {
    status: PlaybackStatus;
    variant: 'solid' | 'clear';
    onPress(): void;
}

export function PlaybackButton({status, variant, onPress}: PlaybackButtonProps): ReactElement {
    const {t} = useTranslation();
    const command = isPlaybackActive(status) ? 'pause' : 'play';
    return <IconButton icon={command} label={t(`tour.audio.${command}`)} variant={variant} onPress={onPress} />;
}
