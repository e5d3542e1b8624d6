import type {SampleStop} from '../../sampleContent';
import {createHours, EVERY_DAY, MONDAY_TO_SATURDAY} from '../weeklyHours';
import {quizQuestions} from './quiz';

export const stops: SampleStop[] = [
    {
        slug: 'passage-du-grand-cerf',
        type: 'heritage',
        teaserLabel: {en: 'Historic passage', fr: 'Passage historique'},
        name: {en: 'Passage du Grand-Cerf', fr: 'Passage du Grand-Cerf'},
        address: '145 rue Saint-Denis, 75002 Paris',
        lat: 48.86478,
        lng: 2.34949,
        imageNames: ['passage-du-grand-cerf'],
        weeklyHours: createHours(MONDAY_TO_SATURDAY, ['08:30', '20:00']),
        walkingDirections: {
            en: 'From Étienne Marcel metro station (line 4), follow Rue de Turbigo north-east and turn left into Rue Saint-Denis. The entrance is on your left, at number 145.',
            fr: 'Depuis le métro Étienne Marcel (ligne 4), suivez la rue de Turbigo vers le nord-est et tournez à gauche rue Saint-Denis. L’entrée est à gauche, au numéro 145.',
        },
        description: {
            en: 'Three metres wide and almost twelve high: a corridor of iron and daylight.',
            fr: 'Trois mètres de large pour près de douze de haut : un couloir de fer et de lumière.',
        },
        heritage: {
            story: {
                en: 'Before the Revolution, you might have come here with your trunk. This was the yard of the Grand Cerf, the Great Stag inn, where the royal mail coaches began and ended their journeys. The inn was demolished in 1825, and a covered passage took its place and its name. Neglected for a century, it was restored in the late 1980s. Its tall windows now belong to jewellers and designers.',
                fr: 'Avant la Révolution, vous seriez peut-être venus ici avec votre malle. C’était la cour de l’hôtellerie du Grand-Cerf, point de départ et d’arrivée des Messageries royales. L’auberge est démolie en 1825 et un passage couvert hérite de sa place et de son nom. Délaissé pendant un siècle, il est restauré à la fin des années 1980. Ses hautes vitrines accueillent aujourd’hui bijoutiers et créateurs.',
            },
            knowMore: {
                en: 'Count the floors: two of glass for shops and workshops, and a third for living in. Louis Malle filmed a scene of Zazie dans le métro here in 1960.',
                fr: 'Comptez les niveaux : deux vitrés pour les boutiques et les ateliers, un troisième pour les logements. Louis Malle y a tourné une scène de Zazie dans le métro en 1960.',
            },
            visitInfo: {
                en: 'Entry is free. People live above the shops, so please listen to the audio with earphones.',
                fr: 'L’entrée est libre. Le passage est habité : merci d’écouter l’audio avec des écouteurs.',
            },
        },
    },
    {
        slug: 'cafe-du-postillon-bleu',
        type: 'food',
        teaserLabel: {en: 'Coffee and cake', fr: 'Café et douceur'},
        name: {en: 'Café du Postillon Bleu', fr: 'Café du Postillon Bleu'},
        address: 'Rue Marie-Stuart, 75002 Paris',
        lat: 48.86504,
        lng: 2.3476,
        imageNames: ['coffee-cups'],
        weeklyHours: createHours(MONDAY_TO_SATURDAY, ['08:00', '17:30']),
        walkingDirections: {
            en: 'Leave by the far end of the passage, cross Rue Dussoubs and go straight on into Rue Marie-Stuart.',
            fr: 'Sortez à l’autre bout du passage, traversez la rue Dussoubs et continuez tout droit rue Marie-Stuart.',
        },
        description: {
            en: 'Six stools and one roaster. Noor will ask whether you want your coffee short and black or with milk; either comes with a financier, the little almond cake shaped like a gold bar. Drink it at the counter, as the regulars do.',
            fr: 'Six tabourets et un torréfacteur. Serré ou crème, Noor sert votre café avec un financier, ce petit gâteau aux amandes en forme de lingot. Buvez-le au comptoir, comme les habitués.',
        },
        tastingText: {en: 'A coffee and an almond financier', fr: 'Un café et un financier aux amandes'},
        allergens: {contains: ['gluten', 'eggs', 'milk', 'nuts'], mayContain: []},
        ratePerPortionCents: 400,
    },
    {
        slug: 'au-cochon-funambule',
        type: 'food',
        teaserLabel: {en: 'Charcuterie tasting', fr: 'Dégustation de charcuterie'},
        name: {en: 'Au Cochon Funambule', fr: 'Au Cochon Funambule'},
        address: 'Rue Bachaumont, 75002 Paris',
        lat: 48.86603,
        lng: 2.34575,
        imageNames: ['cheese-charcuterie-board'],
        weeklyHours: createHours(MONDAY_TO_SATURDAY, ['09:00', '14:00'], ['15:30', '20:00']),
        walkingDirections: {
            en: 'At the end of the street, turn right among the stalls of Rue Montorgueil. After 80 m, turn left into Rue Bachaumont.',
            fr: 'Au bout de la rue, tournez à droite entre les étals de la rue Montorgueil. Après 80 m, prenez à gauche la rue Bachaumont.',
        },
        description: {
            en: 'Odile poaches her ham in vegetable stock and slices it while you wait. It comes with dry sausage and a corner of country terrine. Take a bite of gherkin between them: the vinegar clears the way for the next.',
            fr: 'Odile poche son jambon dans un bouillon de légumes et le tranche devant vous. Elle y ajoute du saucisson sec et un coin de terrine de campagne. Croquez un cornichon entre deux bouchées : le vinaigre réveille le palais.',
        },
        tastingText: {
            en: 'Ham, dry sausage and pork terrine, with bread and gherkins',
            fr: 'Jambon, saucisson sec et terrine de porc, pain et cornichons',
        },
        allergens: {contains: ['gluten', 'eggs', 'milk', 'celery', 'mustard', 'sulphites'], mayContain: ['nuts']},
        ratePerPortionCents: 520,
    },
    {
        slug: 'galerie-vivienne',
        type: 'heritage',
        teaserLabel: {en: '19th-century arcade', fr: 'Galerie du XIXe siècle'},
        name: {en: 'Galerie Vivienne', fr: 'Galerie Vivienne'},
        address: '4 rue des Petits-Champs, 75002 Paris',
        lat: 48.8667,
        lng: 2.33974,
        imageNames: ['galerie-vivienne'],
        weeklyHours: createHours(EVERY_DAY, ['08:30', '20:00']),
        walkingDirections: {
            en: 'Turn right into Rue Montmartre, then left into Rue d’Aboukir. Go round Place des Victoires to the right and take Rue La Feuillade, which becomes Rue des Petits-Champs. The entrance is on your right.',
            fr: 'Tournez à droite rue Montmartre, puis à gauche rue d’Aboukir. Contournez la place des Victoires par la droite et prenez la rue La Feuillade, que prolonge la rue des Petits-Champs. L’entrée est à droite.',
        },
        description: {
            en: 'Mosaics underfoot, nymphs overhead and 176 metres of window shopping.',
            fr: 'Des mosaïques au sol, des nymphes sous la verrière et 176 mètres de lèche-vitrines.',
        },
        heritage: {
            story: {
                en: 'In 1823 a notary named Marchoux set out to build the finest passage in Paris. It opened three years later, perfectly placed between the Palais-Royal and the stock exchange, and filled with tailors, booksellers and confectioners. Then Haussmann opened his boulevards, and the smart shops moved west. The gallery dozed for a century, until fashion brought the crowds back: Jean Paul Gaultier opened a shop here in 1986.',
                fr: 'En 1823, un notaire nommé Marchoux entreprend de bâtir le plus beau passage de Paris. Inaugurée trois ans plus tard, idéalement placée entre le Palais-Royal et la Bourse, la galerie se remplit de tailleurs, de libraires et de confiseurs. Puis Haussmann perce ses boulevards et les belles boutiques partent vers l’ouest. Elle sommeille un siècle, avant que la mode ne la réveille : Jean Paul Gaultier s’y installe en 1986.',
            },
            knowMore: {
                en: 'The decoration is all about trade: look for anchors, horns of plenty and Mercury’s staff around the half-moon windows. The floor is by the mosaicist Giandomenico Facchina. Vidocq, the convict turned police chief, lived at number 13.',
                fr: 'Tout le décor célèbre le commerce : cherchez ancres, cornes d’abondance et caducées autour des fenêtres en demi-lune. Le sol est du mosaïste Giandomenico Facchina. Vidocq, bagnard devenu chef de la Sûreté, a habité au numéro 13.',
            },
            visitInfo: {
                en: 'Entry is free. The shops keep their own hours, and the mosaic floor is slippery on wet days.',
                fr: 'L’entrée est libre. Chaque boutique a ses horaires, et la mosaïque glisse les jours de pluie.',
            },
        },
    },
    {
        slug: 'le-chou-du-cardinal',
        type: 'food',
        teaserLabel: {en: 'Pastry tasting', fr: 'Dégustation en pâtisserie'},
        name: {en: 'Le Chou du Cardinal', fr: 'Le Chou du Cardinal'},
        address: 'Rue de Beaujolais, 75001 Paris',
        lat: 48.86622,
        lng: 2.33819,
        imageNames: ['choux'],
        weeklyHours: createHours(EVERY_DAY, ['10:00', '19:00']),
        walkingDirections: {
            en: 'Follow the gallery round to the left and out into Rue Vivienne. Turn left, cross Rue des Petits-Champs and go down to Rue de Beaujolais, then turn right.',
            fr: 'Suivez le coude de la galerie vers la gauche et sortez rue Vivienne. Tournez à gauche, traversez la rue des Petits-Champs, descendez jusqu’à la rue de Beaujolais et prenez à droite.',
        },
        description: {
            en: 'Théo makes one thing only, and fills it when you order so that the pastry stays crisp. Each bun wears a small cap of icing, red for the cardinal. Eat it in two bites, with the cream facing up.',
            fr: 'Théo ne fait qu’une chose, et la garnit à la commande pour que la pâte reste croustillante. Chaque chou porte sa calotte de glaçage, rouge comme celle du cardinal. Comptez deux bouchées, crème vers le haut.',
        },
        tastingText: {en: 'Two choux buns with vanilla cream', fr: 'Deux choux à la crème vanille'},
        allergens: {contains: ['gluten', 'eggs', 'milk'], mayContain: ['soybeans', 'nuts']},
        ratePerPortionCents: 360,
    },
    {
        slug: 'palais-royal',
        type: 'heritage',
        teaserLabel: {en: 'Hidden garden', fr: 'Jardin caché'},
        name: {en: 'Palais-Royal garden', fr: 'Jardin du Palais-Royal'},
        address: 'Jardin du Palais-Royal, 75001 Paris',
        lat: 48.86515,
        lng: 2.33786,
        imageNames: ['palais-royal'],
        weeklyHours: createHours(EVERY_DAY, ['08:30', '20:30']),
        walkingDirections: {
            en: 'Go back a few steps and turn right through the narrow Passage du Perron. Walk down the middle of the garden to the fountain.',
            fr: 'Revenez de quelques pas et prenez à droite l’étroit passage du Perron. Traversez le jardin par le milieu jusqu’au bassin.',
        },
        description: {
            en: 'One of the calmest places in the centre of Paris was once the rowdiest.',
            fr: 'L’un des lieux les plus calmes du centre de Paris en fut longtemps le plus agité.',
        },
        heritage: {
            story: {
                en: 'Cardinal Richelieu built the palace, which later passed to the Orléans family. In the 1780s the duke surrounded his garden with arcades and let them to shops, cafés and gambling rooms. The police were not allowed in, so people said what they liked. In July 1789 Camille Desmoulins climbed on a café table here and called the crowd to arms. Within days, the Bastille had fallen.',
                fr: 'Bâti pour le cardinal de Richelieu, le palais passe ensuite à la famille d’Orléans. Dans les années 1780, le duc entoure son jardin d’arcades où s’installent boutiques, cafés et maisons de jeu. La police n’a pas le droit d’y entrer : on y parle donc librement. En juillet 1789, Camille Desmoulins monte sur une table de café et appelle la foule aux armes. Peu après, la Bastille tombe.',
            },
            knowMore: {
                en: 'Parisians used to set their watches here by a small cannon, which the sun’s rays fired at noon. The wooden galleries that once closed the south side were the model for the covered passages.',
                fr: 'Les Parisiens réglaient ici leur montre sur un petit canon que les rayons du soleil déclenchaient à midi. Les galeries de bois qui fermaient le côté sud ont servi de modèle aux passages couverts.',
            },
            visitInfo: {
                en: 'The garden is free, and so are the chairs around the fountain. The palace itself is not part of the visit.',
                fr: 'Le jardin est gratuit, tout comme les chaises autour du bassin. Le palais ne fait pas partie de la visite.',
            },
        },
    },
    {
        slug: 'place-colette',
        type: 'quiz',
        teaserLabel: {en: 'Final quiz', fr: 'Quiz final'},
        name: {en: 'Place Colette', fr: 'Place Colette'},
        address: 'Place Colette, 75001 Paris',
        lat: 48.86332,
        lng: 2.33612,
        imageNames: ['quiz-bench'],
        weeklyHours: [],
        walkingDirections: {
            en: 'Continue to the end of the garden. Keep to the arcade on the right of the striped columns, then turn right on to the square.',
            fr: 'Continuez jusqu’au bout du jardin. Longez les colonnes rayées par la galerie de droite, puis sortez à droite sur la place.',
        },
        description: {
            en: 'Three questions outside the Comédie-Française before you go. The metro is on the square.',
            fr: 'Trois questions devant la Comédie-Française avant de se quitter. Le métro est sur la place.',
        },
        quizQuestions,
    },
];
