import type {AllergenOccurrence, TourDetail} from '@miette/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLocale} from '../hooks/useLocale';
import {AllergyWarning} from './AllergyWarning';
import {ListGroup, ListRow} from './ListGroup';
import {Notice} from './Notice';

/** Lists a tour's allergens, each with the generic labels of the tastings that it occurs in. */
export function TourAllergens({tour}: {tour: TourDetail}): ReactElement {
    const {t} = useTranslation();
    const locale = useLocale();
    const describeOccurrence = (occurrence: AllergenOccurrence): string =>
        (['contains', 'mayContain'] as const)
            .filter(listName => occurrence[listName].length > 0)
            .map(listName =>
                t(`explore.allergens.${listName}`, {
                    tastings: occurrence[listName].map(label => label[locale]).join(', '),
                }),
            )
            .join('\n');

    if (tour.allergens.length === 0) {
        return <Notice tone="neutral" message={t('explore.allergens.none')} />;
    }
    return (
        <>
            <AllergyWarning allergens={tour.allergens} />
            <ListGroup>
                {tour.allergenOccurrences.map(occurrence => (
                    <ListRow
                        key={occurrence.allergen}
                        hasStrongTitle
                        title={t(`common.allergens.${occurrence.allergen}`)}
                        subtitle={describeOccurrence(occurrence)}
                    />
                ))}
            </ListGroup>
        </>
    );
}
