import {alpha, Card, Stack} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {useFormState} from 'react-hook-form';
import {colors} from '../styles/theme';
import {SubmitError} from './SchemaForm';
import {useReportUnsavedChanges} from './unsavedChangesStore';

/** Keeps a page form's buttons and its error in view, and asks before leaving with unsaved changes. */
export function SaveBar({alerts, children}: {alerts?: ReactNode; children: ReactNode}): ReactElement {
    useReportUnsavedChanges(useFormState().isDirty);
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
                boxShadow: `0 0 24px ${alpha(colors.text, 0.15)}`,
            }}>
            <Stack spacing={1}>
                {alerts}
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
