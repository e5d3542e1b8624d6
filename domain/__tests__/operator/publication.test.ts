import {validateTourForPublication} from '../../src/operator';

const ID = '3f2b8c1e-5d4a-4e6f-8a7b-9c0d1e2f3a4b';
const TEXT = {en: 'Text', fr: 'Texte'};

const createStop = overrides => ({
    id: null,
    type: 'food',
    teaserLabel: TEXT,
    name: TEXT,
    lat: 48.855,
    lng: 2.361,
    address: '1 rue de Rivoli',
    description: TEXT,
    walkingDirections: TEXT,
    photoIds: [],
    audioIds: {en: null, fr: null},
    transcript: null,
    weeklyHours: [{day: 1, open: '08:00', close: '19:00'}],
    shopId: ID,
    tastingText: TEXT,
    allergens: 'none',
    heritage: null,
    quizQuestions: [],
    ...overrides,
});

const createTier = minParty => ({minParty, pricePerPersonCents: 4000, currency: 'EUR'});

const createTour = overrides => ({
    status: 'published',
    city: 'Paris',
    neighbourhood: 'Le Marais',
    title: TEXT,
    description: TEXT,
    durationMin: 120,
    openTime: '10:00',
    closeTime: '18:00',
    timezone: 'Europe/Paris',
    priceTiers: [createTier(1)],
    galleryIds: [ID],
    polyline: [
        [48.855, 2.36],
        [48.855, 2.365],
    ],
    stops: [createStop({})],
    ...overrides,
});

const validateStop = overrides => validateTourForPublication(createTour({stops: [createStop(overrides)]}));

const validateQuestion = overrides =>
    validateStop({type: 'quiz', quizQuestions: [{prompt: TEXT, choices: [TEXT, TEXT], correctIndex: 1, ...overrides}]});

describe('validateTourForPublication', () => {
    it('returns no problem for a complete tour', () => {
        expect(validateTourForPublication(createTour({}))).toEqual([]);
    });

    it.each([
        ['missing_translation', 'title.fr', {title: {en: 'Marais', fr: ' '}}],
        ['close_time_not_after_open_time', 'closeTime', {closeTime: '10:00'}],
        ['missing_one_person_tier', 'priceTiers', {priceTiers: [createTier(2)]}],
        ['duplicate_tier', 'priceTiers.1.minParty', {priceTiers: [createTier(1), createTier(1)]}],
        ['missing_cover', 'galleryIds', {galleryIds: []}],
        ['missing_route', 'polyline', {polyline: []}],
        ['missing_stops', 'stops', {stops: []}],
    ])('reports %s at %s', (code, path, overrides) => {
        expect(validateTourForPublication(createTour(overrides))).toEqual([{code, path}]);
    });

    it.each([
        ['missing_translation', 'stops.0.walkingDirections.en', {walkingDirections: {en: '', fr: 'À gauche'}}],
        ['missing_translation', 'stops.0.tastingText.fr', {tastingText: {en: 'A croissant', fr: ''}}],
        ['missing_address', 'stops.0.address', {address: ''}],
        ['missing_position', 'stops.0.lat', {lng: null}],
        ['missing_shop', 'stops.0.shopId', {shopId: null}],
        ['missing_allergens', 'stops.0.allergens', {allergens: null}],
        ['missing_hours', 'stops.0.weeklyHours', {weeklyHours: []}],
        ['missing_audio', 'stops.0.audioIds.fr', {audioIds: {en: ID, fr: null}, transcript: TEXT}],
        ['missing_quiz_questions', 'stops.0.quizQuestions', {type: 'quiz'}],
    ])('reports %s at %s', (code, path, overrides) => {
        expect(validateStop(overrides)).toEqual([{code, path}]);
    });

    it('accepts a stop 50 m from the route', () => {
        expect(validateStop({lat: 48.85545})).toEqual([]);
    });

    it('reports the distance of a stop 51 m from the route', () => {
        expect(validateStop({lat: 48.85546})).toEqual([{code: 'far_from_route', path: 'stops.0.lat', distanceM: 51}]);
    });

    it('requires a transcript in both languages for a stop with audio', () => {
        expect(validateStop({audioIds: {en: ID, fr: ID}})).toEqual([
            {code: 'missing_translation', path: 'stops.0.transcript.en'},
            {code: 'missing_translation', path: 'stops.0.transcript.fr'},
        ]);
    });

    it('requires neither a shop, allergens nor hours for a heritage stop', () => {
        const heritage = {story: TEXT, knowMore: TEXT, visitInfo: TEXT};

        expect(validateStop({type: 'heritage', heritage, shopId: null, allergens: null, weeklyHours: []})).toEqual([]);
    });

    it('reports an untranslated heritage text', () => {
        const heritage = {story: TEXT, knowMore: {en: 'Built in 1612', fr: ''}, visitInfo: TEXT};

        expect(validateStop({type: 'heritage', heritage})).toEqual([
            {code: 'missing_translation', path: 'stops.0.heritage.knowMore.fr'},
        ]);
    });

    it.each([
        ['too_few_choices', 'stops.0.quizQuestions.0.choices', {choices: [TEXT], correctIndex: 0}],
        ['missing_translation', 'stops.0.quizQuestions.0.choices.1.fr', {choices: [TEXT, {en: 'Yes', fr: ''}]}],
        ['invalid_correct_index', 'stops.0.quizQuestions.0.correctIndex', {correctIndex: 2}],
    ])('reports %s at %s', (code, path, overrides) => {
        expect(validateQuestion(overrides)).toEqual([{code, path}]);
    });
});
