import {MAX_PHOTO_COUNT} from '@miette/domain/operator';
import LeftIcon from '@mui/icons-material/ArrowBack';
import DeleteIcon from '@mui/icons-material/DeleteOutline';
import {Stack} from '@mui/material';
import type {ReactElement} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {TooltipButton} from '../components/buttons';
import {useI18n} from '../hooks/useI18n';
import {PhotoCard} from './PhotoCard';
import {FieldError} from './SchemaForm';
import {UploadButton} from './UploadButton';
import {PHOTO_UPLOAD} from './uploadTypes';

/** An ordered list of photo ids. With `hasCover`, the first photo is labelled as the cover. */
export function PhotosInput({source, hasCover = false}: {source: string; hasCover?: boolean}): ReactElement {
    const {translate} = useI18n();
    const {getValues} = useFormContext<Record<string, string[]>>();
    const {value: photoIds, onChange} = useController<Record<string, string[]>>({name: source}).field;
    return (
        <Stack spacing={2}>
            {photoIds.length > 0 && (
                <Stack direction="row" spacing={2} sx={{flexWrap: 'wrap'}}>
                    {photoIds.map((photoId, index) => (
                        <PhotoCard
                            key={photoId}
                            photoId={photoId}
                            label={
                                hasCover && index === 0
                                    ? translate('uploads.cover')
                                    : translate('uploads.photo', {number: index + 1})
                            }
                            actions={
                                <>
                                    <TooltipButton
                                        label={translate('uploads.moveEarlier')}
                                        icon={LeftIcon}
                                        disabled={index === 0}
                                        onClick={() =>
                                            onChange(photoIds.toSpliced(index - 1, 2, photoId, photoIds[index - 1]))
                                        }
                                    />
                                    <TooltipButton
                                        label={translate('uploads.removePhoto')}
                                        icon={DeleteIcon}
                                        onClick={() => onChange(photoIds.toSpliced(index, 1))}
                                    />
                                </>
                            }
                        />
                    ))}
                </Stack>
            )}
            <UploadButton
                label={translate('uploads.addPhoto')}
                uploadType={PHOTO_UPLOAD}
                disabled={photoIds.length >= MAX_PHOTO_COUNT}
                onUploaded={photo => onChange([...getValues(source), photo.id])}
            />
            <FieldError name={source} />
        </Stack>
    );
}
