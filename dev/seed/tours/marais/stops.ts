import type {SampleStop} from '../../sampleContent';
import {
    createHours,
    EVERY_DAY,
    MONDAY_TO_FRIDAY,
    MONDAY_TO_SATURDAY,
    SUNDAY,
    TUESDAY_TO_SATURDAY,
    WEEKEND,
} from '../weeklyHours';
import {quizQuestions} from './quiz';

export const stops: SampleStop[] = [
    {
        slug: 'hotel-de-sens',
        type: 'heritage',
        teaserLabel: {en: 'Medieval mansion', fr: 'Demeure médiévale'},
        name: {en: 'Hôtel de Sens', fr: 'Hôtel de Sens'},
        address: '1 rue du Figuier, 75004 Paris',
        lat: 48.85339,
        lng: 2.35925,
        imageNames: ['hotel-de-sens'],
        weeklyHours: [],
        walkingDirections: {
            en: 'From Pont Marie metro station (line 7), follow Rue de l’Hôtel-de-Ville east, past the garden, to the turrets on the corner.',
            fr: 'Depuis le métro Pont Marie (ligne 7), suivez la rue de l’Hôtel-de-Ville vers l’est, le long du jardin, jusqu’aux tourelles.',
        },
        description: {
            en: 'Turrets, a Gothic gateway and a cannonball in the wall: one of the last medieval residences in Paris.',
            fr: 'Des tourelles, un portail gothique et un boulet dans le mur : l’une des dernières demeures médiévales de Paris.',
        },
        heritage: {
            story: {
                en: 'For centuries the bishop of Paris answered to the archbishop of Sens, who needed a suitable address in town. Tristan de Salazar built this one between 1475 and 1519. Its best-known lodger arrived in 1605: Queen Margot, the former wife of Henri IV. She stayed less than a year. After one admirer shot another at this very gate, she watched the execution from her window and moved out.',
                fr: 'Pendant des siècles, l’évêque de Paris dépend de l’archevêque de Sens, à qui il faut une adresse digne de son rang. Tristan de Salazar fait bâtir celle-ci entre 1475 et 1519. Sa plus célèbre occupante arrive en 1605 : la reine Margot, ancienne épouse d’Henri IV. Elle reste moins d’un an. Lorsqu’un de ses soupirants en abat un autre devant ce portail, elle assiste à l’exécution de sa fenêtre, puis déménage.',
            },
            knowMore: {
                en: 'Look up near the left turret: a cannonball from the revolution of July 1830 is still lodged in the stone. The street is named after a fig tree that Margot is said to have had cut down because it was in the way of her carriage.',
                fr: 'Levez les yeux près de la tourelle de gauche : un boulet de la révolution de juillet 1830 est resté fiché dans la pierre. La rue doit son nom à un figuier que Margot aurait fait abattre parce qu’il gênait son carrosse.',
            },
            visitInfo: {
                en: 'The façade can be seen from the street at any time. The building now houses the Forney library of decorative arts. Walk round to the back for the garden.',
                fr: 'La façade se voit de la rue à toute heure. Le bâtiment abrite la bibliothèque Forney, consacrée aux arts décoratifs. Faites le tour pour découvrir le jardin.',
            },
        },
    },
    {
        slug: 'le-fournil-du-heron',
        type: 'food',
        teaserLabel: {en: 'Bakery tasting', fr: 'Dégustation en boulangerie'},
        name: {en: 'Le Fournil du Héron', fr: 'Le Fournil du Héron'},
        address: 'Rue Saint-Paul, 75004 Paris',
        lat: 48.85334,
        lng: 2.36151,
        imageNames: ['croissants', 'baguettes'],
        weeklyHours: createHours(EVERY_DAY, ['07:00', '20:00']),
        walkingDirections: {
            en: 'With the gateway behind you, follow Rue de l’Ave-Maria to its end. Turn left into Rue Saint-Paul; the bakery is 100 m along.',
            fr: 'Dos au portail, suivez la rue de l’Ave-Maria jusqu’au bout. Tournez à gauche rue Saint-Paul : la boulangerie est à 100 m.',
        },
        description: {
            en: 'Inès takes three days over a croissant: one to mix, one to fold and one to bake. A fresh tray comes out every hour. Pull yours apart before you bite and look for the honeycomb inside. Crumbs on your coat are a good sign.',
            fr: 'Inès met trois jours à faire un croissant : un pour pétrir, un pour tourer, un pour cuire. Une fournée sort toutes les heures. Ouvrez le vôtre avant de croquer pour admirer ses alvéoles. Des miettes sur le manteau ? C’est bon signe.',
        },
        tastingText: {en: 'An all-butter croissant', fr: 'Un croissant pur beurre'},
        allergens: {contains: ['gluten', 'eggs', 'milk'], mayContain: ['nuts', 'sesame']},
        ratePerPortionCents: 150,
    },
    {
        slug: 'la-souris-du-roi',
        type: 'food',
        teaserLabel: {en: 'Cheese tasting', fr: 'Dégustation de fromages'},
        name: {en: 'La Souris du Roi', fr: 'La Souris du Roi'},
        address: 'Rue de Birague, 75004 Paris',
        lat: 48.85442,
        lng: 2.36506,
        imageNames: ['cheese-platter', 'cheese-wedge'],
        weeklyHours: [
            ...createHours(MONDAY_TO_FRIDAY, ['09:30', '13:30'], ['14:30', '19:30']),
            ...createHours(WEEKEND, ['09:30', '19:30']),
        ],
        walkingDirections: {
            en: 'Continue to the top of Rue Saint-Paul and turn right into Rue Saint-Antoine. After 170 m, turn left into Rue de Birague.',
            fr: 'Remontez la rue Saint-Paul et tournez à droite rue Saint-Antoine. Après 170 m, prenez à gauche la rue de Birague.',
        },
        description: {
            en: 'Bastien ripens his cheeses in the cellar under your feet. Taste from the mildest to the strongest: the fresh goat’s cheese, then the Brie, then the Comté. The benches of the next stop are a minute away if you would rather sit down.',
            fr: 'Bastien affine ses fromages dans la cave, sous vos pieds. Goûtez du plus doux au plus corsé : le chèvre frais, puis le brie, puis le comté. Si vous préférez vous asseoir, les bancs de la prochaine étape sont à une minute.',
        },
        tastingText: {en: 'Three raw-milk cheeses with baguette', fr: 'Trois fromages au lait cru, baguette'},
        allergens: {contains: ['gluten', 'milk'], mayContain: ['nuts']},
        ratePerPortionCents: 550,
    },
    {
        slug: 'place-des-vosges',
        type: 'heritage',
        teaserLabel: {en: 'Historic square', fr: 'Place historique'},
        name: {en: 'Place des Vosges', fr: 'Place des Vosges'},
        address: 'Place des Vosges, 75004 Paris',
        lat: 48.8555,
        lng: 2.36549,
        imageNames: ['place-des-vosges'],
        weeklyHours: [],
        walkingDirections: {
            en: 'Walk under the archway at the end of the street and straight into the garden.',
            fr: 'Passez sous le porche au bout de la rue et entrez tout droit dans le jardin.',
        },
        description: {
            en: 'Thirty-six matching houses of brick, stone and slate around the oldest planned square in Paris.',
            fr: 'Trente-six pavillons de brique, de pierre et d’ardoise autour de la plus ancienne place ordonnancée de Paris.',
        },
        heritage: {
            story: {
                en: 'A royal palace stood here until Henri II was fatally wounded in a joust in 1559. His widow had it pulled down, and the site became a horse market. In 1605 Henri IV ordered something new to Paris: a square where every façade would match. He was assassinated two years before it opened, in 1612. The Place Royale took its present name in 1800, to thank the Vosges, the first department to pay its taxes.',
                fr: 'Un palais royal se dresse ici jusqu’à ce qu’Henri II soit mortellement blessé dans un tournoi, en 1559. Sa veuve le fait raser et le terrain devient un marché aux chevaux. En 1605, Henri IV commande du jamais-vu à Paris : une place aux façades toutes semblables. Il est assassiné deux ans avant l’inauguration de 1612. La place Royale prend son nom actuel en 1800, en l’honneur des Vosges, premier département à avoir payé l’impôt.',
            },
            knowMore: {
                en: 'Two houses stand taller than the rest: the King’s Pavilion, which you have just walked under, and the Queen’s opposite. No monarch ever lived in either.',
                fr: 'Deux pavillons dominent les autres : celui du Roi, sous lequel vous venez de passer, et celui de la Reine, en face. Aucun souverain n’y a jamais habité.',
            },
            visitInfo: {
                en: 'The arcades are always open. The garden is free and closes in the evening; if its gates are shut, go round by the arcades. Victor Hugo’s home, at number 6, is a museum.',
                fr: 'Les arcades sont toujours accessibles. Le jardin, gratuit, ferme le soir ; contournez-le alors par les arcades. La maison de Victor Hugo, au numéro 6, est un musée.',
            },
        },
    },
    {
        slug: 'les-billets-de-la-marquise',
        type: 'food',
        teaserLabel: {en: 'Macaron tasting', fr: 'Dégustation de macarons'},
        name: {en: 'Les Billets de la Marquise', fr: 'Les Billets de la Marquise'},
        address: 'Rue de Sévigné, 75003 Paris',
        lat: 48.85788,
        lng: 2.36352,
        imageNames: ['macarons-pink'],
        weeklyHours: [
            ...createHours(MONDAY_TO_SATURDAY, ['10:00', '19:30']),
            ...createHours(SUNDAY, ['10:00', '18:00']),
        ],
        walkingDirections: {
            en: 'Leave the garden on the far side and turn left. Keep straight on into Rue des Francs-Bourgeois, cross Rue de Turenne, then turn right into Rue de Sévigné.',
            fr: 'Sortez du jardin par le côté opposé et tournez à gauche. Continuez rue des Francs-Bourgeois, traversez la rue de Turenne, puis prenez à droite la rue de Sévigné.',
        },
        description: {
            en: 'A macaron shell is only almonds, sugar and egg white, so there is nowhere to hide. Salomé rests hers overnight, until the filling has softened them from the inside. Listen for the faint crack, then wait for the chew.',
            fr: 'Des amandes, du sucre, du blanc d’œuf : une coque de macaron ne pardonne rien. Salomé laisse reposer les siennes une nuit, le temps que la garniture les attendrisse. D’abord un léger craquement, puis le moelleux.',
        },
        tastingText: {en: 'Two macarons: raspberry and pistachio', fr: 'Deux macarons : framboise et pistache'},
        allergens: {contains: ['eggs', 'milk', 'nuts'], mayContain: ['gluten', 'soybeans']},
        ratePerPortionCents: 420,
    },
    {
        slug: 'place-de-thorigny',
        type: 'quiz',
        teaserLabel: {en: 'Quiz break', fr: 'Pause quiz'},
        name: {en: 'Place de Thorigny', fr: 'Place de Thorigny'},
        address: 'Place de Thorigny, 75003 Paris',
        lat: 48.85902,
        lng: 2.36217,
        imageNames: ['quiz-bench'],
        weeklyHours: [],
        walkingDirections: {
            en: 'At the end of the street, turn left into Rue du Parc-Royal and follow it to the small square.',
            fr: 'Au bout de la rue, tournez à gauche rue du Parc-Royal et suivez-la jusqu’à la placette.',
        },
        description: {
            en: 'A quiet corner to rest your feet and find out who has been listening.',
            fr: 'Un coin tranquille pour souffler et découvrir qui a bien écouté.',
        },
        quizQuestions,
    },
    {
        slug: 'feve-et-fanfreluche',
        type: 'food',
        teaserLabel: {en: 'Chocolate tasting', fr: 'Dégustation de chocolats'},
        name: {en: 'Fève et Fanfreluche', fr: 'Fève et Fanfreluche'},
        address: 'Rue Charlot, 75003 Paris',
        lat: 48.86095,
        lng: 2.36032,
        imageNames: ['chocolate-pieces'],
        weeklyHours: createHours(EVERY_DAY, ['10:00', '19:30']),
        walkingDirections: {
            en: 'Bear left into Rue de la Perle, which becomes Rue des Quatre-Fils. Turn right into Rue Charlot; the shop is 70 m along.',
            fr: 'Obliquez à gauche rue de la Perle, que prolonge la rue des Quatre-Fils. Tournez à droite rue Charlot : la boutique est à 70 m.',
        },
        description: {
            en: 'You will smell this shop before you see it, because Malik roasts his cocoa beans behind the counter. Start with the plain ganache and let it melt without chewing. Keep the hazelnut praline for last.',
            fr: 'On sent la boutique avant de la voir : Malik torréfie ses fèves de cacao derrière le comptoir. Commencez par la ganache nature et laissez-la fondre sans croquer. Gardez le praliné noisette pour la fin.',
        },
        tastingText: {
            en: 'Three chocolates: ganache, caramel, praline',
            fr: 'Trois chocolats : ganache, caramel, praliné',
        },
        allergens: {contains: ['soybeans', 'milk', 'nuts'], mayContain: ['peanuts']},
        ratePerPortionCents: 380,
    },
    {
        slug: 'marche-des-enfants-rouges',
        type: 'heritage',
        teaserLabel: {en: 'Covered market', fr: 'Marché couvert'},
        name: {en: 'Marché des Enfants Rouges', fr: 'Marché des Enfants Rouges'},
        address: '39 rue de Bretagne, 75003 Paris',
        lat: 48.86302,
        lng: 2.36215,
        imageNames: ['marche-des-enfants-rouges'],
        weeklyHours: [
            ...createHours(TUESDAY_TO_SATURDAY, ['08:30', '19:30']),
            ...createHours(SUNDAY, ['08:30', '14:00']),
        ],
        walkingDirections: {
            en: 'Continue up Rue Charlot for 270 m and turn left into Rue de Bretagne. Look for a small iron gate on your left.',
            fr: 'Remontez la rue Charlot sur 270 m et tournez à gauche rue de Bretagne. Cherchez une petite grille sur votre gauche.',
        },
        description: {
            en: 'The oldest covered market in Paris, behind a gate that is easy to walk straight past.',
            fr: 'Le plus vieux marché couvert de Paris, derrière une grille que l’on manque facilement.',
        },
        heritage: {
            story: {
                en: 'The fashionable new Marais had to be fed, so under Louis XIII it was given a market: a wooden hall on oak pillars, with its own well. Nearby stood an orphanage founded by Marguerite de Navarre, the sister of François I. Its children wore red, the colour of charity. The orphanage closed in 1772, but the neighbours kept its memory in the name: the market of the red children.',
                fr: 'Il faut bien nourrir le Marais, devenu à la mode : sous Louis XIII, on lui bâtit un marché, une halle de bois sur piliers de chêne, avec son puits. Tout près se trouve un orphelinat fondé par Marguerite de Navarre, sœur de François Ier. Les enfants y sont vêtus de rouge, couleur de la charité. L’orphelinat ferme en 1772, mais le quartier en garde le souvenir dans le nom du marché.',
            },
            knowMore: {
                en: 'Although listed as a historic monument in 1982, the market nearly became a car park in the 1990s. Residents fought for it, and it reopened in 2000.',
                fr: 'Bien qu’inscrit aux monuments historiques en 1982, le marché a failli devenir un parking dans les années 1990. Défendu par les habitants, il a rouvert en 2000.',
            },
            visitInfo: {
                en: 'Entry is free. On Mondays the market is closed and you can see only its gate. Food from the stalls is not included in the tour.',
                fr: 'L’entrée est libre. Le lundi, le marché est fermé et l’on n’en voit que la grille. Les achats sur les étals ne sont pas compris dans la balade.',
            },
        },
    },
];
