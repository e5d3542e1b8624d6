import {MAX_PARTY_SIZE, MIN_PARTY_SIZE} from '@miette/domain';
import DeleteIcon from '@mui/icons-material/DeleteOutline';
import {Stack} from '@mui/material';
import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {AddButton, TooltipButton} from '../../components/buttons';
import {ChoiceInput} from '../../forms/ChoiceInput';
import {EuroInput} from '../../forms/EuroInput';
import {FieldError} from '../../forms/SchemaForm';
import {useI18n} from '../../hooks/useI18n';
import type {TourFormValues} from './tourFormValues';

const PARTY_SIZES = range(MIN_PARTY_SIZE, MAX_PARTY_SIZE + 1);

export function PriceTiersInput(): ReactElement {
    const {translate} = useI18n();
    const {fields, append, remove} = useFieldArray<TourFormValues, 'priceTiers'>({name: 'priceTiers'});
    const priceTiers = useWatch<TourFormValues, 'priceTiers'>({name: 'priceTiers'});
    const unusedPartySize = PARTY_SIZES.find(partySize => priceTiers.every(tier => tier.minParty !== partySize));
    const choices = PARTY_SIZES.map(value => ({value, label: translate('common.personCount', {smart_count: value})}));
    return (
        <Stack spacing={2}>
            {fields.map((field, index) => (
                <Stack key={field.id} direction="row" spacing={2} sx={{alignItems: 'flex-start'}}>
                    <ChoiceInput
                        source={`priceTiers.${index}.minParty`}
                        label={translate('tours.fields.minParty')}
                        choices={choices}
                    />
                    <EuroInput
                        source={`priceTiers.${index}.pricePerPersonCents`}
                        label={translate('tours.fields.pricePerPersonCents')}
                    />
                    <TooltipButton
                        label={translate('tours.removePrice')}
                        icon={DeleteIcon}
                        onClick={() => remove(index)}
                    />
                </Stack>
            ))}
            {unusedPartySize && (
                <AddButton
                    onClick={() => append({minParty: unusedPartySize, pricePerPersonCents: NaN, currency: 'EUR'})}>
                    {translate('tours.addPrice')}
                </AddButton>
            )}
            <FieldError name="priceTiers" />
        </Stack>
    );
}
