import {Card, Stack} from '@mui/material';
import {useEffect, type PropsWithChildren, type ReactElement} from 'react';
import {useWarnWhenUnsavedChanges} from 'react-admin';
import {useFormState} from 'react-hook-form';
import {SubmitError} from './SchemaForm';
import {useUnsavedChangesStore} from './unsavedChangesStore';

/** Keeps a page form's buttons and its error in view, and asks before leaving with unsaved changes. */
export function SaveBar({children}: PropsWithChildren): ReactElement {
    const {isDirty} = useFormState();
    useWarnWhenUnsavedChanges(isDirty);
    useEffect(() => {
        useUnsavedChangesStore.setState({hasUnsavedChanges: isDirty});
        return () => useUnsavedChangesStore.setState({hasUnsavedChanges: false});
    }, [isDirty]);

    return (
        <Card
            sx={{
                position: 'sticky',
                bottom: 0,
                zIndex: 'appBar',
                mx: -1,
                mb: -4,
                px: 3,
                py: 1.5,
                borderRadius: '16px 16px 0 0',
                boxShadow: '0 0 24px #22201C26',
            }}>
            <Stack spacing={1}>
                <SubmitError />
                <Stack
                    direction="row"
                    spacing={1}
                    sx={{alignItems: 'center', justifyContent: 'flex-end', flexWrap: 'wrap'}}>
                    {children}
                </Stack>
            </Stack>
        </Card>
    );
}
