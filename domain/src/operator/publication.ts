import {measureDistanceFromRouteM} from '../rules/routeDistance';
import {LOCALES, type LocalizedText} from '../schemas/common';
import type {Polyline} from '../schemas/content';
import {MIN_PARTY_SIZE, type PriceTier} from '../schemas/tour';
import type {QuizQuestionInput, StopInput, TourInput} from './tourInput';

export const MAX_STOP_DISTANCE_FROM_ROUTE_M = 50;
export const MIN_CHOICE_COUNT = 2;

export type PublicationProblemCode =
    | 'missing_translation'
    | 'close_time_not_after_open_time'
    | 'missing_one_person_tier'
    | 'duplicate_tier'
    | 'missing_cover'
    | 'missing_route'
    | 'missing_stops'
    | 'missing_address'
    | 'missing_position'
    | 'far_from_route'
    | 'missing_audio'
    | 'missing_shop'
    | 'missing_allergens'
    | 'missing_hours'
    | 'missing_quiz_questions'
    | 'too_few_choices'
    | 'invalid_correct_index';

export interface PublicationProblem {
    code: PublicationProblemCode;
    /** The field of the `TourInput`, such as `stops.2.name.fr`. */
    path: string;
    /** Set for `far_from_route`. */
    distanceM?: number;
}

function checkCondition(isSatisfied: boolean, code: PublicationProblemCode, path: string): PublicationProblem[] {
    return isSatisfied ? [] : [{code, path}];
}

function checkTranslations(text: LocalizedText | null | undefined, path: string): PublicationProblem[] {
    return LOCALES.flatMap(locale =>
        checkCondition(Boolean(text?.[locale].trim()), 'missing_translation', `${path}.${locale}`),
    );
}

function checkPriceTiers(priceTiers: PriceTier[]): PublicationProblem[] {
    const minParties = priceTiers.map(tier => tier.minParty);
    return [
        ...checkCondition(minParties.includes(MIN_PARTY_SIZE), 'missing_one_person_tier', 'priceTiers'),
        ...minParties.flatMap((minParty, index) =>
            checkCondition(minParties.indexOf(minParty) === index, 'duplicate_tier', `priceTiers.${index}.minParty`),
        ),
    ];
}

function checkPosition({lat, lng}: StopInput, polyline: Polyline, path: string): PublicationProblem[] {
    if (lat === null || lng === null) {
        return [{code: 'missing_position', path: `${path}.lat`}];
    }
    if (polyline.length < 2) {
        return [];
    }
    const distanceM = Math.round(measureDistanceFromRouteM(polyline, {lat, lng}));
    return distanceM > MAX_STOP_DISTANCE_FROM_ROUTE_M ? [{code: 'far_from_route', path: `${path}.lat`, distanceM}] : [];
}

/** Audio is optional, but a stop that has it needs a recording and a transcript in both languages. */
function checkAudio({audioIds, transcript}: StopInput, path: string): PublicationProblem[] {
    const hasAudio = LOCALES.some(locale => audioIds[locale] !== null);
    const hasTranscript = LOCALES.some(locale => transcript?.[locale].trim());
    return [
        ...LOCALES.flatMap(locale =>
            checkCondition(!hasAudio || audioIds[locale] !== null, 'missing_audio', `${path}.audioIds.${locale}`),
        ),
        ...(hasAudio || hasTranscript ? checkTranslations(transcript, `${path}.transcript`) : []),
    ];
}

function checkQuizQuestion({prompt, choices, correctIndex}: QuizQuestionInput, path: string): PublicationProblem[] {
    return [
        ...checkTranslations(prompt, `${path}.prompt`),
        ...checkCondition(choices.length >= MIN_CHOICE_COUNT, 'too_few_choices', `${path}.choices`),
        ...choices.flatMap((choice, index) => checkTranslations(choice, `${path}.choices.${index}`)),
        ...checkCondition(correctIndex < choices.length, 'invalid_correct_index', `${path}.correctIndex`),
    ];
}

function checkTypeSpecificFields(stop: StopInput, path: string): PublicationProblem[] {
    switch (stop.type) {
        case 'food':
            return [
                ...checkCondition(stop.shopId !== null, 'missing_shop', `${path}.shopId`),
                ...checkTranslations(stop.tastingText, `${path}.tastingText`),
                ...checkCondition(stop.allergens !== null, 'missing_allergens', `${path}.allergens`),
                ...checkCondition(stop.weeklyHours.length > 0, 'missing_hours', `${path}.weeklyHours`),
            ];
        case 'heritage':
            return (['story', 'knowMore', 'visitInfo'] as const).flatMap(field =>
                checkTranslations(stop.heritage?.[field], `${path}.heritage.${field}`),
            );
        case 'quiz':
            return [
                ...checkCondition(stop.quizQuestions.length > 0, 'missing_quiz_questions', `${path}.quizQuestions`),
                ...stop.quizQuestions.flatMap((question, index) =>
                    checkQuizQuestion(question, `${path}.quizQuestions.${index}`),
                ),
            ];
    }
}

function checkStop(stop: StopInput, polyline: Polyline, path: string): PublicationProblem[] {
    return [
        ...(['name', 'teaserLabel', 'description', 'walkingDirections'] as const).flatMap(field =>
            checkTranslations(stop[field], `${path}.${field}`),
        ),
        ...checkCondition(stop.address.trim() !== '', 'missing_address', `${path}.address`),
        ...checkPosition(stop, polyline, path),
        ...checkTypeSpecificFields(stop, path),
        ...checkAudio(stop, path),
    ];
}

/** Lists what prevents `tour` from being published, whatever its `status`. An empty list means that it is complete. */
export function validateTourForPublication(tour: TourInput): PublicationProblem[] {
    return [
        ...checkTranslations(tour.title, 'title'),
        ...checkTranslations(tour.description, 'description'),
        ...checkCondition(tour.closeTime > tour.openTime, 'close_time_not_after_open_time', 'closeTime'),
        ...checkPriceTiers(tour.priceTiers),
        ...checkCondition(tour.galleryIds.length > 0, 'missing_cover', 'galleryIds'),
        ...checkCondition(tour.polyline.length >= 2, 'missing_route', 'polyline'),
        ...checkCondition(tour.stops.length > 0, 'missing_stops', 'stops'),
        ...tour.stops.flatMap((stop, index) => checkStop(stop, tour.polyline, `stops.${index}`)),
    ];
}
