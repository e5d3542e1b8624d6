import type {LocalizedText} from '@miette/domain';
import {OPERATOR_TIMEZONE, type EditableTour, type StopInput, type TourInput} from '@miette/domain/operator';
import {omit} from 'es-toolkit';

/** A stop keeps the fields of every type while it is edited, so that changing its type discards no input. */
export interface StopFormValues extends StopInput {
    transcript: LocalizedText;
    tastingText: LocalizedText;
    heritage: NonNullable<StopInput['heritage']>;
    stickerId: string | null;
}

export interface TourFormValues extends TourInput {
    stops: StopFormValues[];
}

export function createEmptyText(): LocalizedText {
    return {en: '', fr: ''};
}

export function createEmptyStop(): StopFormValues {
    return {
        id: null,
        type: 'food',
        teaserLabel: createEmptyText(),
        name: createEmptyText(),
        lat: null,
        lng: null,
        address: '',
        description: createEmptyText(),
        walkingDirections: createEmptyText(),
        photoIds: [],
        audioIds: {en: null, fr: null},
        transcript: createEmptyText(),
        weeklyHours: [],
        shopId: null,
        tastingText: createEmptyText(),
        allergens: null,
        heritage: {story: createEmptyText(), knowMore: createEmptyText(), visitInfo: createEmptyText()},
        quizQuestions: [],
        stickerId: null,
    };
}

export function createEmptyTour(): TourFormValues {
    return {
        status: 'draft',
        city: 'Paris',
        neighbourhood: '',
        title: createEmptyText(),
        description: createEmptyText(),
        durationMin: 120,
        openTime: '10:00',
        closeTime: '18:00',
        timezone: OPERATOR_TIMEZONE,
        priceTiers: [],
        galleryIds: [],
        polyline: [],
        stops: [],
    };
}

export function convertToFormValues(tour: EditableTour): TourFormValues {
    const stops = tour.stops.map(stop => ({
        ...stop,
        transcript: stop.transcript ?? createEmptyText(),
        tastingText: stop.tastingText ?? createEmptyText(),
        heritage: stop.heritage ?? createEmptyStop().heritage,
    }));
    return {...omit(tour, ['id', 'revision']), stops};
}

function convertToStopInput(stop: StopFormValues): StopInput {
    const isFood = stop.type === 'food';
    return {
        ...omit(stop, ['stickerId']),
        transcript: stop.transcript.en.trim() || stop.transcript.fr.trim() ? stop.transcript : null,
        shopId: isFood ? stop.shopId : null,
        tastingText: isFood ? stop.tastingText : null,
        allergens: isFood ? stop.allergens : null,
        heritage: stop.type === 'heritage' ? stop.heritage : null,
        quizQuestions: stop.type === 'quiz' ? stop.quizQuestions : [],
    };
}

export function convertToTourInput(values: TourFormValues): TourInput {
    return {...values, stops: values.stops.map(convertToStopInput)};
}
