import type {Allergen} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSettings} from '../hooks/useSettings';
import {Notice} from './Notice';

/** Names those of `allergens` that the customer has picked in Profile. Renders nothing without a match. */
export function AllergyWarning({allergens}: {allergens: Allergen[]}): ReactElement | null {
    const {t} = useTranslation();
    const settings = useSettings();
    const names = allergens
        .filter(allergen => settings.allergens.includes(allergen))
        .map(allergen => t(`common.allergens.${allergen}`));
    if (names.length === 0) {
        return null;
    }
    return (
        <Notice tone="error" icon="alert-outline" message={t('common.allergyWarning', {allergens: names.join(', ')})} />
    );
}
