import {Alert} from '@mui/material';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useI18n} from '../../hooks/useI18n';
import {listStaleDirectionIndexes, type StopDirections} from './staleDirections';
import type {TourFormValues} from './tourFormValues';

export function StaleDirectionsAlert({savedStops}: {savedStops: StopDirections[]}): ReactNode {
    const {translate} = useI18n();
    const stops = useWatch<TourFormValues, 'stops'>({name: 'stops'});
    const stopNumbers = listStaleDirectionIndexes(stops, savedStops).map(index => index + 1);
    if (stopNumbers.length === 0) {
        return null;
    }
    return (
        <Alert severity="warning">
            {translate('tours.staleDirections', {smart_count: stopNumbers.length, numbers: stopNumbers.join(', ')})}
        </Alert>
    );
}
