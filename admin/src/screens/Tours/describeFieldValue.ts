import {
    allergenSchema,
    LOCALES,
    measureRouteLengthM,
    openingRangeSchema,
    polylineSchema,
    priceTierSchema,
} from '@miette/domain';
import {quizQuestionInputSchema, type QuizQuestionInput} from '@miette/domain/operator';
import {uniq} from 'es-toolkit';
import {describeScalarValue} from '../../forms/ConflictDialog';
import type {I18n} from '../../hooks/useI18n';

function describeQuestion({prompt, choices, correctIndex}: QuizQuestionInput): string {
    return LOCALES.flatMap(locale => [
        prompt[locale],
        ...choices.map((choice, index) => `${index === correctIndex ? '●' : '○'} ${choice[locale]}`),
    ]).join('\n');
}

/** Returns the value of a tour's field as text. */
export function describeFieldValue(value: unknown, i18n: I18n): string {
    const {translate, formatDecimal, formatPrice, formatWeekday} = i18n;
    const polyline = polylineSchema.min(2).safeParse(value).data;
    if (polyline) {
        return translate('tours.routeLength', {distance: formatDecimal(measureRouteLengthM(polyline) / 1000)});
    }
    if (Array.isArray(value)) {
        return uniq(value.map(item => describeFieldValue(item, i18n))).join('\n');
    }
    const tier = priceTierSchema.safeParse(value).data;
    if (tier) {
        return translate('tours.priceTier', {
            smart_count: tier.minParty,
            price: formatPrice(tier.pricePerPersonCents),
        });
    }
    const range = openingRangeSchema.safeParse(value).data;
    if (range) {
        return `${formatWeekday(range.day, 'long')} ${range.open}–${range.close}`;
    }
    const question = quizQuestionInputSchema.safeParse(value).data;
    if (question) {
        return describeQuestion(question);
    }
    if (value === 'none') {
        return translate('tours.noAllergens');
    }
    const allergen = allergenSchema.safeParse(value).data;
    if (allergen) {
        return translate(`allergens.${allergen}`);
    }
    return describeScalarValue(value, i18n);
}
