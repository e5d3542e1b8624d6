import type {Locale} from '@miette/domain';
import {mediaSchema} from '@miette/domain/operator';
import DeleteIcon from '@mui/icons-material/DeleteOutline';
import {Box, Stack} from '@mui/material';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {TooltipButton} from '../../components/buttons';
import {QueryView} from '../../components/QueryView';
import {FieldError} from '../../forms/SchemaForm';
import {UploadButton} from '../../forms/UploadButton';
import {AUDIO_UPLOAD} from '../../forms/uploadTypes';
import {useI18n} from '../../hooks/useI18n';
import {useOperatorQuery} from '../../hooks/useOperatorQuery';

function AudioPlayer({audioId, label}: {audioId: string; label: string}): ReactElement {
    const query = useOperatorQuery(mediaSchema, `/media/${audioId}`);
    return (
        <QueryView query={query}>
            {audio => (
                <Box
                    component="audio"
                    controls
                    src={audio.url}
                    aria-label={label}
                    sx={{flex: 1, minWidth: 0, height: 40}}
                />
            )}
        </QueryView>
    );
}

export function AudioInput({source, locale}: {source: string; locale: Locale}): ReactElement {
    const {translate} = useI18n();
    const {value: audioId, onChange} = useController<Record<string, string | null>>({name: source}).field;
    const addLanguage = (label: string): string => translate(`common.inLanguage.${locale}`, {label});
    return (
        <div>
            {audioId === null ? (
                <UploadButton
                    label={addLanguage(translate('uploads.addAudio'))}
                    uploadType={AUDIO_UPLOAD}
                    onUploaded={audio => onChange(audio.id)}
                />
            ) : (
                <Stack direction="row" spacing={1} sx={{alignItems: 'center'}}>
                    <AudioPlayer audioId={audioId} label={addLanguage(translate('tours.fields.audioIds'))} />
                    <TooltipButton
                        label={addLanguage(translate('uploads.removeAudio'))}
                        icon={DeleteIcon}
                        onClick={() => onChange(null)}
                    />
                </Stack>
            )}
            <FieldError name={source} />
        </div>
    );
}
