import {LOCALES, STOP_TYPES} from '@miette/domain';
import {Stack} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {NumberInput} from 'react-admin';
import {useWatch} from 'react-hook-form';
import {Columns} from '../../components/Columns';
import {Section} from '../../components/Section';
import {ChoiceInput} from '../../forms/ChoiceInput';
import {PhotosInput} from '../../forms/PhotosInput';
import {StringInput, TranslatedInput} from '../../forms/StringInput';
import {useI18n} from '../../hooks/useI18n';
import {AudioInput} from './AudioInput';
import {FoodSections} from './FoodSections';
import {QuizSection} from './QuizSection';
import type {TourFormValues} from './tourFormValues';
import {TourMap} from './TourMap';
import {WeeklyHoursInput} from './WeeklyHoursInput';

const HERITAGE_FIELDS = ['story', 'knowMore', 'visitInfo'] as const;

export function StopEditor({stopIndex, actions}: {stopIndex: number; actions: ReactNode}): ReactElement {
    const {translate} = useI18n();
    const path = `stops.${stopIndex}` as const;
    const type = useWatch<TourFormValues, `${typeof path}.type`>({name: `${path}.type`});
    return (
        <Stack spacing={3}>
            <Section title={translate('tours.listItems.stops', {number: stopIndex + 1})} actions={actions}>
                <Columns>
                    <ChoiceInput
                        source={`${path}.type`}
                        label={translate('tours.fields.type')}
                        choices={STOP_TYPES.map(value => ({value, label: translate(`tours.stopTypes.${value}`)}))}
                    />
                    <StringInput source={`${path}.address`} label={translate('tours.fields.address')} />
                </Columns>
                <TranslatedInput source={`${path}.name`} label={translate('tours.fields.name')} />
                <TranslatedInput
                    source={`${path}.teaserLabel`}
                    label={translate('tours.fields.teaserLabel')}
                    hint={translate('tours.hints.teaserLabel')}
                />
                <TranslatedInput
                    source={`${path}.description`}
                    label={translate('tours.fields.description')}
                    minRows={3}
                />
            </Section>
            <Section title={translate('tours.fields.lat')} hint={translate('tours.hints.position')}>
                <TourMap height={380} editedStopIndex={stopIndex} />
                <Columns>
                    <NumberInput source={`${path}.lat`} label={translate('tours.latitude')} helperText={false} />
                    <NumberInput source={`${path}.lng`} label={translate('tours.fields.lng')} helperText={false} />
                </Columns>
                <TranslatedInput
                    source={`${path}.walkingDirections`}
                    label={translate('tours.fields.walkingDirections')}
                    hint={translate(stopIndex === 0 ? 'tours.hints.firstDirections' : 'tours.hints.directions')}
                    minRows={2}
                />
            </Section>
            {type === 'food' && <FoodSections path={path} />}
            {type === 'quiz' && <QuizSection path={path} />}
            {type === 'heritage' && (
                <Section title={translate('tours.stopTypes.heritage')}>
                    {HERITAGE_FIELDS.map(field => (
                        <TranslatedInput
                            key={field}
                            source={`${path}.heritage.${field}`}
                            label={translate(`tours.fields.${field}`)}
                            minRows={3}
                        />
                    ))}
                </Section>
            )}
            <Section
                title={translate('tours.fields.weeklyHours')}
                hint={translate(type === 'food' ? 'tours.hints.shopHours' : 'tours.hints.optionalHours')}>
                <WeeklyHoursInput source={`${path}.weeklyHours`} />
            </Section>
            <Section title={translate('tours.fields.photoIds')} hint={translate('tours.hints.stopPhotos')}>
                <PhotosInput source={`${path}.photoIds`} />
            </Section>
            <Section title={translate('tours.fields.audioIds')} hint={translate('tours.hints.audio')}>
                <Columns>
                    {LOCALES.map(locale => (
                        <AudioInput key={locale} source={`${path}.audioIds.${locale}`} locale={locale} />
                    ))}
                </Columns>
                <TranslatedInput
                    source={`${path}.transcript`}
                    label={translate('tours.fields.transcript')}
                    minRows={3}
                />
            </Section>
        </Stack>
    );
}
