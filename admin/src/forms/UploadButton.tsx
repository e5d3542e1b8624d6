import UploadIcon from '@mui/icons-material/FileUploadOutlined';
import {Alert, Button, Stack} from '@mui/material';
import {useIsMutating, useMutation} from '@tanstack/react-query';
import {useRef, type ChangeEvent, type ReactElement} from 'react';
import {useI18n} from '../hooks/useI18n';
import {CodedError, hasErrorCode} from '../utils/CodedError';
import type {UploadType} from './uploadTypes';

const UPLOAD_MUTATION_KEY = ['upload'];

/** While this is true, saving the form or hiding the field would drop the file. */
export function useIsUploading(): boolean {
    return useIsMutating({mutationKey: UPLOAD_MUTATION_KEY}) > 0;
}

async function uploadFile<Result>({maxBytes, processFile}: UploadType<Result>, file: File): Promise<Result> {
    if (file.size > maxBytes) {
        throw new CodedError('payload_too_large', `file must have at most ${maxBytes} bytes, received ${file.size}`);
    }
    return processFile(file);
}

interface UploadButtonProps<Result> {
    label: string;
    uploadType: UploadType<Result>;
    disabled?: boolean;
    onUploaded: (result: Result) => void;
}

export function UploadButton<Result>({
    label,
    uploadType,
    disabled,
    onUploaded,
}: UploadButtonProps<Result>): ReactElement {
    const {translate, translateError} = useI18n();
    const inputRef = useRef<HTMLInputElement>(null);
    const upload = useMutation({
        mutationKey: UPLOAD_MUTATION_KEY,
        mutationFn: (file: File) => uploadFile(uploadType, file),
    });

    function handleChange(event: ChangeEvent<HTMLInputElement>): void {
        const file = event.target.files?.[0];
        if (file) {
            // A callback given to `mutate` is dropped on unmount, when the field may belong to another stop.
            upload.mutate(file, {onSuccess: result => onUploaded(result)});
        }
        // Choosing the same file again fires no event unless the input is cleared.
        event.target.value = '';
    }

    function describeError(error: Error): string {
        if (hasErrorCode(error, 'payload_too_large')) {
            return translate('uploads.tooLarge', {maxMegabytes: uploadType.maxBytes / 1_000_000});
        }
        return hasErrorCode(error, 'unsupported_media_type')
            ? translate(uploadType.formatErrorKey)
            : translateError(error);
    }

    return (
        <Stack spacing={1} sx={{alignItems: 'flex-start'}}>
            <Button
                variant="outlined"
                startIcon={<UploadIcon />}
                disabled={disabled}
                loading={upload.isPending}
                onClick={() => inputRef.current?.click()}>
                {label}
            </Button>
            <input ref={inputRef} type="file" hidden accept={uploadType.accept} onChange={handleChange} />
            {upload.error && <Alert severity="error">{describeError(upload.error)}</Alert>}
        </Stack>
    );
}
