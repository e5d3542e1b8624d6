import {ALLERGENS, getAllergenLists, type Allergen, type AllergenDeclaration, type AllergenLists} from '@miette/domain';
import CheckIcon from '@mui/icons-material/Check';
import {Checkbox, Chip, FormControlLabel, Stack, Typography} from '@mui/material';
import {without} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {FieldError} from '../../forms/SchemaForm';
import {useI18n} from '../../hooks/useI18n';

const LIST_NAMES = ['contains', 'mayContain'] as const;

export function AllergensInput({source}: {source: string}): ReactElement {
    const {translate} = useI18n();
    const {field} = useController({name: source});
    const declaration: AllergenDeclaration | null = field.value;
    const lists = getAllergenLists(declaration);

    /** An allergen is in at most one list, and emptying both lists does not mean "none". */
    function toggleAllergen(listName: keyof AllergenLists, allergen: Allergen): void {
        const nextLists = {
            contains: without(lists.contains, allergen),
            mayContain: without(lists.mayContain, allergen),
        };
        if (!lists[listName].includes(allergen)) {
            nextLists[listName].push(allergen);
        }
        field.onChange(nextLists.contains.length + nextLists.mayContain.length > 0 ? nextLists : null);
    }

    return (
        <Stack spacing={2}>
            {LIST_NAMES.map(listName => (
                <Stack key={listName} role="group" aria-label={translate(`tours.fields.${listName}`)} spacing={1}>
                    <Typography variant="h3">{translate(`tours.fields.${listName}`)}</Typography>
                    <Stack direction="row" spacing={1} sx={{flexWrap: 'wrap'}}>
                        {ALLERGENS.map(allergen => {
                            const isSelected = lists[listName].includes(allergen);
                            return (
                                <Chip
                                    key={allergen}
                                    label={translate(`allergens.${allergen}`)}
                                    aria-pressed={isSelected}
                                    icon={isSelected ? <CheckIcon fontSize="small" /> : undefined}
                                    color={isSelected ? 'primary' : 'default'}
                                    variant={isSelected ? 'filled' : 'outlined'}
                                    onClick={() => toggleAllergen(listName, allergen)}
                                />
                            );
                        })}
                    </Stack>
                </Stack>
            ))}
            <FormControlLabel
                label={translate('tours.noAllergens')}
                disabled={declaration !== null && declaration !== 'none'}
                control={
                    <Checkbox
                        checked={declaration === 'none'}
                        onChange={event => field.onChange(event.target.checked ? 'none' : null)}
                    />
                }
            />
            <FieldError name={source} />
        </Stack>
    );
}
