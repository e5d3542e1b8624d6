import type {SampleStop} from '../../sampleContent';
import {createHours, EVERY_DAY, SUNDAY, TUESDAY_TO_SATURDAY, TUESDAY_TO_SUNDAY} from '../weeklyHours';
import {quizQuestions} from './quiz';

const GARDEN_WINTER_HOURS = createHours(EVERY_DAY, ['08:15', '16:30']);

export const stops: SampleStop[] = [
    {
        slug: 'la-poire-de-pantagruel',
        type: 'food',
        teaserLabel: {en: 'Market tasting', fr: 'Dégustation chez le primeur'},
        name: {en: 'La Poire de Pantagruel', fr: 'La Poire de Pantagruel'},
        address: 'Rue Daubenton, 75005 Paris',
        lat: 48.84015,
        lng: 2.35025,
        imageNames: ['market-stall'],
        weeklyHours: [
            ...createHours(TUESDAY_TO_SATURDAY, ['08:00', '19:30']),
            ...createHours(SUNDAY, ['08:00', '13:30']),
        ],
        walkingDirections: {
            en: 'From Censier–Daubenton metro station (line 7), follow Rue Daubenton west for 100 m, along the side of the church.',
            fr: 'Depuis le métro Censier–Daubenton (ligne 7), suivez la rue Daubenton vers l’ouest sur 100 m, le long de l’église.',
        },
        description: {
            en: 'What you taste depends on the month: strawberries in May, apricots in July, pears all winter. Let Rosa choose, because at a Paris stall it is the greengrocer who handles the fruit. She can tell to the day when it will be ripe.',
            fr: 'Tout dépend du mois : des fraises en mai, des abricots en juillet, des poires tout l’hiver. Laissez Rosa choisir, car ici c’est la marchande qui touche les fruits. Elle sait au jour près quand ils seront mûrs.',
        },
        tastingText: {en: 'A cone of seasonal fruit', fr: 'Un cornet de fruits de saison'},
        allergens: 'none',
        ratePerPortionCents: 280,
    },
    {
        slug: 'le-levain-savant',
        type: 'food',
        teaserLabel: {en: 'Bread and cheese', fr: 'Pain et fromage'},
        name: {en: 'Le Levain Savant', fr: 'Le Levain Savant'},
        address: 'Rue Ortolan, 75005 Paris',
        lat: 48.84319,
        lng: 2.3502,
        imageNames: ['sourdough-bread'],
        weeklyHours: createHours(TUESDAY_TO_SUNDAY, ['07:30', '14:00'], ['15:00', '19:30']),
        walkingDirections: {
            en: 'Turn right into Rue Mouffetard and walk up through the market for 350 m. Turn right into Rue Ortolan.',
            fr: 'Tournez à droite rue Mouffetard et remontez le marché sur 350 m. Prenez à droite la rue Ortolan.',
        },
        description: {
            en: 'Anouk gave up a chemistry thesis to bake, and still keeps a laboratory notebook on her starter. Her loaves are dark outside and gently sour within. She spreads a thick slice with goat’s cheese and finishes it with honey and walnuts.',
            fr: 'Anouk a quitté sa thèse de chimie pour le fournil, mais tient toujours un cahier de laboratoire sur son levain. Ses miches ont la croûte brune et la mie acidulée. Elle en tartine une belle tranche de chèvre, de miel et de noix.',
        },
        tastingText: {en: 'Sourdough with goat’s cheese, honey and walnuts', fr: 'Une tartine chèvre, miel et noix'},
        allergens: {contains: ['gluten', 'milk', 'nuts'], mayContain: ['sesame', 'lupin']},
        ratePerPortionCents: 450,
    },
    {
        slug: 'arenes-de-lutece',
        type: 'heritage',
        teaserLabel: {en: 'Roman remains', fr: 'Vestiges romains'},
        name: {en: 'Arènes de Lutèce', fr: 'Arènes de Lutèce'},
        address: '49 rue Monge, 75005 Paris',
        lat: 48.84508,
        lng: 2.35289,
        imageNames: ['arenes-de-lutece'],
        weeklyHours: createHours(EVERY_DAY, ['09:00', '18:00']),
        walkingDirections: {
            en: 'Cross Place Monge and turn left into Rue Monge. Turn right into Rue de Navarre, and take the garden gate on your left at the bend.',
            fr: 'Traversez la place Monge et tournez à gauche rue Monge. Prenez à droite la rue de Navarre, puis la grille du square, à gauche dans le virage.',
        },
        description: {
            en: 'A Roman amphitheatre behind a row of apartment blocks.',
            fr: 'Un amphithéâtre romain derrière une rangée d’immeubles.',
        },
        heritage: {
            story: {
                en: 'When Paris was the Roman town of Lutetia, ten thousand people or more sat here to watch gladiators and actors. Later the stones were carted away, and the arena was buried and lost. Workers cutting the Rue Monge found it in 1869. It was about to become a tram depot when Victor Hugo wrote to the city council, in 1883: keep it, he said, at any price. Today the contests are at pétanque.',
                fr: 'Au temps de Lutèce, dix mille spectateurs au moins viennent ici applaudir gladiateurs et comédiens. Puis on emporte les pierres, et les arènes disparaissent sous la terre. Le percement de la rue Monge les met au jour en 1869. Elles vont céder la place à un dépôt de tramways quand Victor Hugo écrit au conseil municipal, en 1883 : conservez-les, dit-il, à tout prix. Aujourd’hui, on s’y affronte à la pétanque.',
            },
            knowMore: {
                en: 'The building was both an arena and a theatre. Find the stage, whose niches helped to carry the actors’ voices. Much of the seating was rebuilt in 1917 and 1918.',
                fr: 'L’édifice servait à la fois d’arène et de théâtre. Repérez la scène, dont les niches portaient la voix des acteurs. Une bonne partie des gradins a été reconstruite en 1917 et 1918.',
            },
            visitInfo: {
                en: 'The arena is in a free public garden whose closing time changes with the season. You may sit on the terraces.',
                fr: 'Les arènes se trouvent dans un square gratuit, dont l’heure de fermeture varie selon la saison. On peut s’asseoir sur les gradins.',
            },
        },
    },
    {
        slug: 'la-planche-du-gladiateur',
        type: 'food',
        teaserLabel: {en: 'Charcuterie tasting', fr: 'Dégustation de charcuterie'},
        name: {en: 'La Planche du Gladiateur', fr: 'La Planche du Gladiateur'},
        address: 'Rue Rollin, 75005 Paris',
        lat: 48.8447,
        lng: 2.3508,
        imageNames: ['cheese-charcuterie-board'],
        weeklyHours: createHours(TUESDAY_TO_SUNDAY, ['10:30', '24:00']),
        walkingDirections: {
            en: 'Go back the way you came, cross Rue Monge and climb the steps opposite into Rue Rollin.',
            fr: 'Revenez sur vos pas, traversez la rue Monge et montez en face l’escalier de la rue Rollin.',
        },
        description: {
            en: 'This is the main course, so take a stool. Firmin buys his ham and sausage from a cousin in the Auvergne, and pots the rillettes himself. Hold a slice of ham up to the window: you should almost be able to read through it.',
            fr: 'Voici le plat de résistance : prenez un tabouret. Firmin fait venir jambon et saucisson de chez un cousin auvergnat, et prépare lui-même ses rillettes. Levez une tranche vers la fenêtre : on pourrait presque lire au travers.',
        },
        tastingText: {
            en: 'Cured ham, dry sausage and pork rillettes, with bread and gherkins',
            fr: 'Jambon sec, saucisson et rillettes de porc, pain et cornichons',
        },
        allergens: {contains: ['gluten', 'mustard', 'sulphites'], mayContain: ['milk', 'nuts', 'celery']},
        ratePerPortionCents: 750,
    },
    {
        slug: 'la-crepe-de-la-methode',
        type: 'food',
        teaserLabel: {en: 'Crêpe tasting', fr: 'Dégustation de crêpe'},
        name: {en: 'La Crêpe de la Méthode', fr: 'La Crêpe de la Méthode'},
        address: 'Rue Descartes, 75005 Paris',
        lat: 48.84558,
        lng: 2.34913,
        imageNames: ['crepe-chocolate'],
        weeklyHours: createHours(EVERY_DAY, ['11:00', '02:00']),
        walkingDirections: {
            en: 'At the end of the street, turn left to Place de la Contrescarpe. Cross it and turn right into Rue Mouffetard, which becomes Rue Descartes.',
            fr: 'Au bout de la rue, tournez à gauche vers la place de la Contrescarpe. Traversez-la et prenez à droite la rue Mouffetard, que prolonge la rue Descartes.',
        },
        description: {
            en: 'Students queue at this window until two in the morning. Erwan has a method, naturally: rest the batter overnight, brown the butter, and fold the crêpe twice so that you can eat it as you walk.',
            fr: 'Les étudiants font la queue à ce guichet jusqu’à deux heures du matin. Erwan a sa méthode, forcément : une nuit de repos pour la pâte, du beurre noisette, et une crêpe pliée en quatre pour la manger en marchant.',
        },
        tastingText: {en: 'A chocolate and hazelnut crêpe', fr: 'Une crêpe chocolat-noisettes'},
        allergens: {contains: ['gluten', 'eggs', 'soybeans', 'milk', 'nuts'], mayContain: ['peanuts']},
        ratePerPortionCents: 400,
    },
    {
        slug: 'pantheon',
        type: 'heritage',
        teaserLabel: {en: 'National monument', fr: 'Monument national'},
        name: {en: 'Panthéon', fr: 'Panthéon'},
        address: 'Place du Panthéon, 75005 Paris',
        lat: 48.84643,
        lng: 2.345,
        imageNames: ['pantheon'],
        weeklyHours: createHours(EVERY_DAY, ['10:00', '18:00']),
        walkingDirections: {
            en: 'Turn left into Rue Clovis. Keep the dome on your left and walk round to the columns at the front.',
            fr: 'Tournez à gauche rue Clovis. Gardez le dôme à votre gauche et longez le monument jusqu’aux colonnes de la façade.',
        },
        description: {
            en: 'Built as a church, and now the resting place of the people whom France most wants to remember.',
            fr: 'Bâti comme une église, il accueille celles et ceux que la France tient à ne pas oublier.',
        },
        heritage: {
            story: {
                en: 'Gravely ill in 1744, Louis XV promised a new church to Saint Geneviève, the patron of Paris, if he recovered. He did. But the work took so long that both the king and his architect, Soufflot, died first. It was finished just in time for the Revolution, which made it a tomb for the nation’s heroes. It became a church again twice, until Victor Hugo’s funeral settled the matter in 1885.',
                fr: 'Gravement malade en 1744, Louis XV promet une nouvelle église à sainte Geneviève, patronne de Paris, s’il guérit. Il guérit. Mais le chantier dure tant que ni le roi ni son architecte, Soufflot, n’en voient la fin. L’édifice est prêt juste à temps pour la Révolution, qui en fait le tombeau des grands hommes. Il redevient deux fois une église, avant que les funérailles de Victor Hugo ne tranchent la question en 1885.',
            },
            knowMore: {
                en: 'In 1851 Léon Foucault hung a 67-metre pendulum from the dome to show the Earth turning. Voltaire, Rousseau, Zola and Marie Curie lie in the crypt.',
                fr: 'En 1851, Léon Foucault suspend sous la coupole un pendule de 67 mètres pour montrer que la Terre tourne. Voltaire, Rousseau, Zola et Marie Curie reposent dans la crypte.',
            },
            visitInfo: {
                en: 'The stop is on the square. Going inside needs a separate ticket and about an hour more.',
                fr: 'L’étape se fait sur la place. Pour visiter l’intérieur, prévoyez un billet à part et environ une heure de plus.',
            },
        },
    },
    {
        slug: 'le-cafe-du-pendule',
        type: 'food',
        teaserLabel: {en: 'Coffee and cake', fr: 'Café et douceur'},
        name: {en: 'Le Café du Pendule', fr: 'Le Café du Pendule'},
        address: 'Rue Soufflot, 75005 Paris',
        lat: 48.8471,
        lng: 2.34196,
        imageNames: ['coffee-cups'],
        weeklyHours: createHours(EVERY_DAY, ['07:30', '19:00']),
        walkingDirections: {
            en: 'With the columns behind you, walk down Rue Soufflot for 230 m, crossing Rue Saint-Jacques.',
            fr: 'Dos aux colonnes, descendez la rue Soufflot sur 230 m en traversant la rue Saint-Jacques.',
        },
        description: {
            en: 'In France, coffee comes after dessert, never with it. Ask Hélène for an express if you like it short, an allongé if you like it long, or a noisette for a drop of milk. The table is yours for as long as you like.',
            fr: 'Le café vient après le dessert, jamais avec. Express, allongé ou noisette : dites à Hélène comment vous l’aimez. La table est à vous aussi longtemps qu’il vous plaira.',
        },
        tastingText: {en: 'A coffee and an almond financier', fr: 'Un café et un financier aux amandes'},
        allergens: {contains: ['gluten', 'eggs', 'milk', 'nuts'], mayContain: []},
        ratePerPortionCents: 420,
    },
    {
        slug: 'jardin-du-luxembourg',
        type: 'heritage',
        teaserLabel: {en: 'Historic garden', fr: 'Jardin historique'},
        name: {en: 'Luxembourg Garden', fr: 'Jardin du Luxembourg'},
        address: 'Place Edmond-Rostand, 75006 Paris',
        lat: 48.84689,
        lng: 2.33828,
        imageNames: ['jardin-du-luxembourg'],
        weeklyHours: GARDEN_WINTER_HOURS,
        walkingDirections: {
            en: 'At the bottom of the street, cross Boulevard Saint-Michel and go through the gates. Keep straight on to the terrace above the pond.',
            fr: 'En bas de la rue, traversez le boulevard Saint-Michel et passez la grille. Allez tout droit jusqu’à la terrasse qui domine le bassin.',
        },
        description: {
            en: 'A homesick queen’s corner of Florence, now the back garden of the Left Bank.',
            fr: 'Le coin de Florence d’une reine nostalgique, devenu le jardin de toute la rive gauche.',
        },
        heritage: {
            story: {
                en: 'After Henri IV was assassinated, his widow, Marie de Médicis, wanted a home that would remind her of Florence. In 1612 she bought the Duke of Luxembourg’s estate, planted two thousand elms, and asked Salomon de Brosse for something like the Pitti Palace. She had little time to enjoy it: she lost a power struggle with Richelieu and died in exile. Her palace now houses the French Senate.',
                fr: 'Après l’assassinat d’Henri IV, sa veuve, Marie de Médicis, veut une demeure qui lui rappelle Florence. En 1612, elle achète le domaine du duc de Luxembourg, fait planter deux mille ormes et demande à Salomon de Brosse de s’inspirer du palais Pitti. Elle en profite peu : vaincue par Richelieu, elle meurt en exil. Son palais abrite aujourd’hui le Sénat.',
            },
            knowMore: {
                en: 'The garden covers 23 hectares and produces food of its own: it has beehives and an orchard of old apple and pear varieties. The statues along the terrace are queens and famous women of France.',
                fr: 'Sur ses 23 hectares, le jardin a aussi son garde-manger : des ruches et un verger de variétés anciennes de pommes et de poires. Les statues de la terrasse représentent des reines et des femmes illustres de France.',
            },
            visitInfo: {
                en: 'Entry is free. The hours shown are those of winter; in other seasons the gates stay open until dusk. The green chairs may be moved wherever you like.',
                fr: 'L’entrée est libre. Les horaires indiqués sont ceux de l’hiver. Le reste de l’année, les grilles ferment à la tombée du jour. Les chaises vertes se déplacent à volonté.',
            },
        },
    },
    {
        slug: 'fontaine-medicis',
        type: 'quiz',
        teaserLabel: {en: 'Final quiz', fr: 'Quiz final'},
        name: {en: 'Medici Fountain', fr: 'Fontaine Médicis'},
        address: 'Jardin du Luxembourg, 75006 Paris',
        lat: 48.84805,
        lng: 2.3388,
        imageNames: ['quiz-bench'],
        weeklyHours: GARDEN_WINTER_HOURS,
        walkingDirections: {
            en: 'Facing the pond, turn right along the terrace. The fountain is under the trees, to the right of the palace.',
            fr: 'Face au bassin, longez la terrasse vers la droite. La fontaine est sous les arbres, à droite du palais.',
        },
        description: {
            en: 'No day in the student quarter is complete without an exam. Pull up a chair.',
            fr: 'Pas de journée au Quartier latin sans examen. Prenez une chaise.',
        },
        quizQuestions,
    },
];
