import {Button, Dialog, DialogActions, DialogContent, DialogTitle} from '@mui/material';
import {useEffect, type ReactNode} from 'react';
import {useBeforeUnload, useBlocker} from 'react-router-dom';
import {useI18n} from '../hooks/useI18n';
import {useHasUnsavedChanges} from './unsavedChangesStore';

/** Confirms leaving a dirty page or dialog form. Mounted once, because the router supports one blocker at a time. */
export function UnsavedChangesDialog(): ReactNode {
    const {translate} = useI18n();
    const hasUnsavedChanges = useHasUnsavedChanges();
    const blocker = useBlocker(
        ({currentLocation, nextLocation}) => hasUnsavedChanges && nextLocation.pathname !== currentLocation.pathname,
    );

    useBeforeUnload(event => {
        if (hasUnsavedChanges) {
            event.preventDefault();
        }
    });

    // A save resets its form and navigates in one tick, before the store has the form as clean.
    useEffect(() => {
        if (blocker.state === 'blocked' && !hasUnsavedChanges) {
            blocker.proceed();
        }
    }, [blocker, hasUnsavedChanges]);

    if (blocker.state !== 'blocked' || !hasUnsavedChanges) {
        return null;
    }
    return (
        <Dialog open fullWidth maxWidth="xs" onClose={blocker.reset}>
            <DialogTitle>{translate('unsavedChanges.title')}</DialogTitle>
            <DialogContent>{translate('unsavedChanges.hint')}</DialogContent>
            <DialogActions>
                <Button onClick={blocker.proceed}>{translate('unsavedChanges.leave')}</Button>
                <Button variant="contained" onClick={blocker.reset}>
                    {translate('unsavedChanges.stay')}
                </Button>
            </DialogActions>
        </Dialog>
    );
}
