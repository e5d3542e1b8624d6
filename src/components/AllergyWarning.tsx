import type {Allergen} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSettings} from '../hooks/useSettings';
import {formatAllergens} from '../utils/formatAllergens';
import {Notice} from './Notice';

/** Names those of `allergens` that the customer has picked in Profile. Renders nothing without a match. */
export function AllergyWarning({allergens}: {allergens: Allergen[]}): ReactElement | null {
    const {t} = useTranslation();
    const settings = useSettings();
    const matches = allergens.filter(allergen => settings.allergens.includes(allergen));
    if (matches.length === 0) {
        return null;
    }
    return (
        <Notice
            tone="error"
            icon="alert-outline"
            message={t('common.allergyWarning', {allergens: formatAllergens(t, matches)})}
        />
    );
}
