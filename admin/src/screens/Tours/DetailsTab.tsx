import {Stack} from '@mui/material';
import type {ReactElement} from 'react';
import {AutocompleteInput, NumberInput} from 'react-admin';
import {Columns} from '../../components/Columns';
import {Section} from '../../components/Section';
import {PhotosInput} from '../../forms/PhotosInput';
import {PickerInput, StringInput, TranslatedInput} from '../../forms/StringInput';
import {useI18n} from '../../hooks/useI18n';
import {formatClosingTime, parseClosingTime} from './closingTime';
import {PriceTiersInput} from './PriceTiersInput';

const TIMEZONE_CHOICES = Intl.supportedValuesOf('timeZone').map(timezone => ({id: timezone, name: timezone}));

export function DetailsTab(): ReactElement {
    const {translate} = useI18n();
    return (
        <Stack spacing={3}>
            <Section title={translate('tours.sections.presentation')}>
                <TranslatedInput source="title" label={translate('tours.fields.title')} />
                <TranslatedInput
                    source="description"
                    label={translate('tours.fields.description')}
                    hint={translate('tours.hints.description')}
                    minRows={4}
                />
                <Columns>
                    <StringInput source="city" label={translate('tours.fields.city')} />
                    <StringInput source="neighbourhood" label={translate('tours.fields.neighbourhood')} />
                </Columns>
            </Section>
            <Columns gap={3} alignItems="stretch">
                <Section title={translate('tours.sections.hours')} hint={translate('tours.hints.hours')}>
                    <Columns>
                        <PickerInput type="time" source="openTime" label={translate('tours.fields.openTime')} />
                        <PickerInput
                            type="time"
                            source="closeTime"
                            label={translate('tours.fields.closeTime')}
                            format={formatClosingTime}
                            parse={parseClosingTime}
                        />
                    </Columns>
                    <Columns>
                        <NumberInput
                            source="durationMin"
                            label={translate('tours.fields.durationMin')}
                            helperText={false}
                        />
                        <AutocompleteInput
                            source="timezone"
                            label={translate('tours.fields.timezone')}
                            choices={TIMEZONE_CHOICES}
                            translateChoice={false}
                            disableClearable
                            helperText={false}
                        />
                    </Columns>
                </Section>
                <Section title={translate('tours.fields.priceTiers')} hint={translate('tours.hints.priceTiers')}>
                    <PriceTiersInput />
                </Section>
            </Columns>
            <Section title={translate('tours.fields.galleryIds')} hint={translate('tours.hints.gallery')}>
                <PhotosInput source="galleryIds" hasCover />
            </Section>
        </Stack>
    );
}
