import type {OpeningRange} from '@miette/domain';
import type {StopInput, TourInput} from '@miette/domain/operator';

export interface FixtureIds {
    coverId: string;
    /** One for each stop. */
    photoIds: string[];
    audioIds: StopInput['audioIds'];
    bakeryId: string;
    cheeseShopId: string;
}

const STOP_DEFAULTS = {
    id: null,
    audioIds: {en: null, fr: null},
    transcript: null,
    weeklyHours: [],
    shopId: null,
    tastingText: null,
    allergens: null,
    heritage: null,
    quizQuestions: [],
};

function createDailyHours(open: string, close: string): OpeningRange[] {
    return [0, 1, 2, 3, 4, 5, 6].map(day => ({day, open, close}));
}

function createHeritageStop({photoIds, audioIds}: FixtureIds): StopInput {
    return {
        ...STOP_DEFAULTS,
        type: 'heritage',
        teaserLabel: {en: 'Royal square', fr: 'Place royale'},
        name: {en: 'Place des Vosges', fr: 'Place des Vosges'},
        lat: 48.856,
        lng: 2.366,
        address: '1 Place des Vosges, 75004 Paris',
        description: {en: 'The oldest planned square in Paris.', fr: 'La plus ancienne place ordonnancée de Paris.'},
        walkingDirections: {en: 'Enter by the south arch.', fr: 'Entrez par l’arche sud.'},
        photoIds: [photoIds[0]],
        audioIds,
        transcript: {en: 'Look up at the brick fronts.', fr: 'Levez les yeux vers les façades de brique.'},
        heritage: {
            story: {en: 'Henri IV ordered it in 1605.', fr: 'Henri IV la commande en 1605.'},
            knowMore: {en: 'Victor Hugo lived at number 6.', fr: 'Victor Hugo a vécu au numéro 6.'},
            visitInfo: {en: 'The garden is free.', fr: 'Le jardin est gratuit.'},
        },
    };
}

function createFoodStops({photoIds, bakeryId, cheeseShopId}: FixtureIds): StopInput[] {
    return [
        {
            ...STOP_DEFAULTS,
            type: 'food',
            teaserLabel: {en: 'Bakery tasting', fr: 'Dégustation en boulangerie'},
            name: {en: 'Boulangerie Aubépine', fr: 'Boulangerie Aubépine'},
            lat: 48.856,
            lng: 2.362,
            address: '12 Rue de Sévigné, 75004 Paris',
            description: {en: 'A family bakery.', fr: 'Une boulangerie familiale.'},
            walkingDirections: {en: 'Walk west for 300 m.', fr: 'Marchez 300 m vers l’ouest.'},
            photoIds: [photoIds[1]],
            weeklyHours: createDailyHours('07:00', '20:00'),
            shopId: bakeryId,
            tastingText: {en: 'A butter croissant', fr: 'Un croissant au beurre'},
            allergens: {contains: ['gluten', 'milk'], mayContain: ['nuts']},
        },
        {
            ...STOP_DEFAULTS,
            type: 'food',
            teaserLabel: {en: 'Cheese tasting', fr: 'Dégustation de fromages'},
            name: {en: 'Fromagerie Célestin', fr: 'Fromagerie Célestin'},
            lat: 48.859,
            lng: 2.362,
            address: '8 Rue Elzévir, 75003 Paris',
            description: {en: 'Cheeses aged in the cellar.', fr: 'Des fromages affinés en cave.'},
            walkingDirections: {en: 'Turn right and walk north.', fr: 'Tournez à droite, vers le nord.'},
            photoIds: [photoIds[2]],
            weeklyHours: createDailyHours('09:00', '19:30'),
            shopId: cheeseShopId,
            tastingText: {en: 'A slice of Comté', fr: 'Une tranche de comté'},
            allergens: {contains: ['milk'], mayContain: []},
        },
    ];
}

function createQuizStop({photoIds}: FixtureIds): StopInput {
    return {
        ...STOP_DEFAULTS,
        type: 'quiz',
        teaserLabel: {en: 'Final quiz', fr: 'Quiz final'},
        name: {en: 'Jardin des Archives', fr: 'Jardin des Archives'},
        lat: 48.859,
        lng: 2.358,
        address: '60 Rue des Francs-Bourgeois, 75003 Paris',
        description: {en: 'Take a bench and test yourself.', fr: 'Prenez un banc et testez-vous.'},
        walkingDirections: {en: 'Turn left and walk west.', fr: 'Tournez à gauche, vers l’ouest.'},
        photoIds: [photoIds[3]],
        quizQuestions: [
            {
                prompt: {en: 'Which king ordered the square?', fr: 'Quel roi a commandé la place ?'},
                choices: [
                    {en: 'Henri IV', fr: 'Henri IV'},
                    {en: 'Louis XIV', fr: 'Louis XIV'},
                ],
                correctIndex: 0,
            },
            {
                prompt: {en: 'Which milk makes Comté?', fr: 'Avec quel lait fait-on le comté ?'},
                choices: [
                    {en: 'Goat', fr: 'Chèvre'},
                    {en: 'Cow', fr: 'Vache'},
                ],
                correctIndex: 1,
            },
        ],
    };
}

export function createFixtureTourInput(ids: FixtureIds): TourInput {
    return {
        status: 'published',
        city: 'Paris',
        neighbourhood: 'Le Marais',
        title: {en: 'Flavours of the Marais', fr: 'Saveurs du Marais'},
        description: {en: 'Bread, cheese and old stones.', fr: 'Du pain, du fromage et de vieilles pierres.'},
        durationMin: 120,
        openTime: '10:00',
        closeTime: '18:00',
        timezone: 'Europe/Paris',
        priceTiers: [
            {minParty: 1, pricePerPersonCents: 4000, currency: 'EUR'},
            {minParty: 2, pricePerPersonCents: 3500, currency: 'EUR'},
        ],
        galleryIds: [ids.coverId],
        polyline: [
            [48.856, 2.366],
            [48.856, 2.362],
            [48.859, 2.362],
            [48.859, 2.358],
        ],
        stops: [createHeritageStop(ids), ...createFoodStops(ids), createQuizStop(ids)],
    };
}
