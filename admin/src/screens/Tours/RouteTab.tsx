import {measureRouteLengthM} from '@miette/domain';
import {Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Section} from '../../components/Section';
import {FieldError} from '../../forms/SchemaForm';
import {UploadButton} from '../../forms/UploadButton';
import {ROUTE_UPLOAD} from '../../forms/uploadTypes';
import {useI18n} from '../../hooks/useI18n';
import type {TourFormValues} from './tourFormValues';
import {TourMap} from './TourMap';

export function RouteTab({onSelectStop}: {onSelectStop: (stopIndex: number) => void}): ReactElement {
    const {translate, formatDecimal} = useI18n();
    const {value: polyline, onChange} = useController<TourFormValues, 'polyline'>({name: 'polyline'}).field;
    const distanceM = measureRouteLengthM(polyline);
    return (
        <Section title={translate('tours.fields.polyline')} hint={translate('tours.hints.route')}>
            <Stack direction="row" spacing={2} sx={{alignItems: 'baseline', justifyContent: 'space-between'}}>
                <UploadButton
                    label={translate(distanceM > 0 ? 'tours.replaceRoute' : 'tours.importRoute')}
                    uploadType={ROUTE_UPLOAD}
                    onUploaded={onChange}
                />
                {distanceM > 0 && (
                    <Typography variant="h3" component="p" sx={{flexShrink: 0}}>
                        {translate('tours.routeLength', {distance: formatDecimal(distanceM / 1000)})}
                    </Typography>
                )}
            </Stack>
            <FieldError name="polyline" />
            {/* The key fits the camera to each imported route. */}
            {distanceM > 0 && <TourMap key={distanceM} height={440} onSelectStop={onSelectStop} />}
        </Section>
    );
}
