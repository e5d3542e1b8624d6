import type {SampleStop} from '../../sampleContent';
import {createHours, EVERY_DAY, SUNDAY, TUESDAY_TO_SATURDAY, TUESDAY_TO_SUNDAY} from '../weeklyHours';
import {quizQuestions} from './quiz';

export const stops: SampleStop[] = [
    {
        slug: 'l-ane-du-meunier',
        type: 'food',
        teaserLabel: {en: 'Bread tasting', fr: 'Dégustation de pain'},
        name: {en: 'L’Âne du Meunier', fr: 'L’Âne du Meunier'},
        address: 'Rue des Abbesses, 75018 Paris',
        lat: 48.88521,
        lng: 2.33663,
        imageNames: ['baguettes'],
        weeklyHours: createHours(TUESDAY_TO_SUNDAY, ['06:30', '20:00']),
        walkingDirections: {
            en: 'From Abbesses metro station (line 12), face the brick church and turn right along Rue des Abbesses for 150 m.',
            fr: 'À la sortie du métro Abbesses (ligne 12), face à l’église en brique, prenez à droite la rue des Abbesses sur 150 m.',
        },
        description: {
            en: 'Flour, water, salt, leaven and a whole night to rise: Yacine puts nothing else in his baguette. Squeeze it next to your ear, and it should crackle. With cold salted butter, it is all you need for the climb.',
            fr: 'De la farine, de l’eau, du sel, du levain et toute une nuit de pousse : Yacine ne met rien d’autre dans sa baguette. Pressez-la près de l’oreille, elle doit chanter. Avec du beurre demi-sel, vous voilà prêts pour la montée.',
        },
        tastingText: {en: 'Warm baguette with salted butter', fr: 'Baguette tiède et beurre demi-sel'},
        allergens: {contains: ['gluten', 'milk'], mayContain: ['sesame']},
        ratePerPortionCents: 180,
    },
    {
        slug: 'la-meule-perchee',
        type: 'food',
        teaserLabel: {en: 'Cheese tasting', fr: 'Dégustation de fromages'},
        name: {en: 'La Meule Perchée', fr: 'La Meule Perchée'},
        address: 'Rue Tholozé, 75018 Paris',
        lat: 48.88631,
        lng: 2.33538,
        imageNames: ['cheese-wedge'],
        weeklyHours: [
            ...createHours(TUESDAY_TO_SATURDAY, ['09:30', '13:00'], ['14:30', '20:00']),
            ...createHours(SUNDAY, ['09:30', '13:30']),
        ],
        walkingDirections: {
            en: 'Continue for 140 m and turn right up Rue Tholozé. The shop is a third of the way up.',
            fr: 'Continuez sur 140 m et montez à droite la rue Tholozé. La boutique est au premier tiers de la côte.',
        },
        description: {
            en: 'Maëlle sells only mountain cheeses, which suits the slope. She cuts you the same Comté at two ages. The younger tastes of butter; in the older, look out for tiny crystals that crunch between your teeth.',
            fr: 'Maëlle ne vend que des fromages de montagne, ce qui va bien avec la pente. Elle vous coupe le même comté à deux âges. Le plus jeune a un goût de beurre ; dans le plus vieux, de minuscules cristaux croquent sous la dent.',
        },
        tastingText: {en: 'Comté aged 12 and 30 months', fr: 'Comté affiné 12 et 30 mois'},
        allergens: {contains: ['milk'], mayContain: []},
        ratePerPortionCents: 480,
    },
    {
        slug: 'moulin-de-la-galette',
        type: 'heritage',
        teaserLabel: {en: 'Painters’ landmark', fr: 'Rendez-vous des peintres'},
        name: {en: 'Moulin de la Galette', fr: 'Moulin de la Galette'},
        address: '83 rue Lepic, 75018 Paris',
        lat: 48.88731,
        lng: 2.33704,
        imageNames: ['moulin-de-la-galette'],
        weeklyHours: [],
        walkingDirections: {
            en: 'Climb the steps at the top of the street and turn right into Rue Lepic. The mill is on the next corner.',
            fr: 'Gravissez les marches en haut de la rue et tournez à droite rue Lepic. Le moulin est au carrefour suivant.',
        },
        description: {
            en: 'One of the last two windmills on the hill, and a dance hall named after a snack.',
            fr: 'L’un des deux derniers moulins de la Butte, et un bal qui doit son nom à un casse-croûte.',
        },
        heritage: {
            story: {
                en: 'More than a dozen windmills once turned on this hill. Two are left: the Radet, in front of you, and the Blute-Fin, in the trees along the street. Both belonged to the Debray family, who sold walkers a flat rye loaf, the galette, with a glass of milk. The milk became wine, musicians arrived, and the mill became a dance hall. Renoir painted its crowd in 1876.',
                fr: 'Plus d’une douzaine de moulins ont tourné sur la Butte. Il en reste deux : le Radet, devant vous, et le Blute-Fin, dans les arbres un peu plus loin. Tous deux appartenaient aux Debray, qui vendaient aux promeneurs un petit pain de seigle, la galette, avec un verre de lait. Le lait devient du vin, les musiciens arrivent et le moulin se fait guinguette. Renoir en peint le bal en 1876.',
            },
            knowMore: {
                en: 'The Radet dates from 1717 and was moved to this corner in 1924. Van Gogh, Toulouse-Lautrec and Picasso also painted the Moulin de la Galette. Renoir’s canvas is in the Musée d’Orsay.',
                fr: 'Le Radet date de 1717 et a été déplacé à ce carrefour en 1924. Van Gogh, Toulouse-Lautrec et Picasso ont eux aussi peint le Moulin de la Galette. La toile de Renoir est au musée d’Orsay.',
            },
            visitInfo: {
                en: 'Both mills are seen from the street. The Radet stands above a restaurant, and the Blute-Fin is on private land.',
                fr: 'Les deux moulins s’admirent depuis la rue. Le Radet coiffe un restaurant et le Blute-Fin se trouve dans une propriété privée.',
            },
        },
    },
    {
        slug: 'clos-montmartre',
        type: 'heritage',
        teaserLabel: {en: 'A corner of countryside', fr: 'Un coin de campagne'},
        name: {en: 'Clos Montmartre', fr: 'Clos Montmartre'},
        address: 'Rue des Saules, 75018 Paris',
        lat: 48.88849,
        lng: 2.34,
        imageNames: ['montmartre-vineyard'],
        weeklyHours: [],
        walkingDirections: {
            en: 'Turn left into Rue Girardon. At Place Dalida, turn right up Rue de l’Abreuvoir, then left at the pink house, down Rue des Saules to the next corner.',
            fr: 'Tournez à gauche rue Girardon. Place Dalida, montez à droite la rue de l’Abreuvoir puis, à la maison rose, descendez à gauche la rue des Saules jusqu’au carrefour.',
        },
        description: {
            en: 'A working vineyard in the middle of Paris, facing the wrong way.',
            fr: 'Une vraie vigne en plein Paris, tournée du mauvais côté.',
        },
        heritage: {
            story: {
                en: 'The nuns of Montmartre were making wine in the twelfth century, and vines covered these slopes until the city swallowed them. When builders came for this plot, the illustrator Francisque Poulbot and his neighbours turned it into a playground. In 1933 it was planted with vines. It faces north, which no winegrower would choose, but the city’s gardeners bring in a harvest every autumn.',
                fr: 'Les religieuses de Montmartre font déjà du vin au douzième siècle, et la vigne couvre ces pentes jusqu’à ce que la ville les engloutisse. Quand les promoteurs convoitent ce terrain, le dessinateur Francisque Poulbot et ses voisins en font un square pour enfants. En 1933, on y plante des ceps. Aucun vigneron ne choisirait ce versant nord, mais les jardiniers de la Ville y vendangent chaque automne.',
            },
            knowMore: {
                en: 'Fewer than 2,000 vines grow here, on about 1,500 square metres. The wine is sold to fund local social projects, and the October harvest festival dates from 1934.',
                fr: 'Moins de 2 000 pieds poussent ici sur environ 1 500 mètres carrés. Le vin est vendu au profit des œuvres sociales du quartier, et la fête des Vendanges, en octobre, remonte à 1934.',
            },
            visitInfo: {
                en: 'The vineyard opens only for special visits. The best view is through the railings on Rue Saint-Vincent.',
                fr: 'La vigne n’ouvre que pour des visites exceptionnelles. C’est depuis les grilles de la rue Saint-Vincent qu’on la voit le mieux.',
            },
        },
    },
    {
        slug: 'la-crepe-du-rapin',
        type: 'food',
        teaserLabel: {en: 'Crêpe tasting', fr: 'Dégustation de crêpe'},
        name: {en: 'La Crêpe du Rapin', fr: 'La Crêpe du Rapin'},
        address: 'Rue du Mont-Cenis, 75018 Paris',
        lat: 48.88737,
        lng: 2.34146,
        imageNames: ['crepe-chocolate'],
        weeklyHours: createHours(EVERY_DAY, ['10:30', '22:00']),
        walkingDirections: {
            en: 'Follow Rue Saint-Vincent with the vines on your right. Turn right up the steps of Rue du Mont-Cenis and continue past the water tower.',
            fr: 'Suivez la rue Saint-Vincent, la vigne à votre droite. Montez à droite l’escalier de la rue du Mont-Cenis et dépassez le château d’eau.',
        },
        description: {
            en: 'That was the last climb. A rapin was a penniless young painter, and Gwen still cooks as if you had not eaten for days. Watch her wrist: one turn of the wooden rake spreads the batter as thin as lace.',
            fr: 'C’était la dernière montée. Un rapin, c’était un jeune peintre sans le sou, et Gwen cuisine comme si vous n’aviez rien mangé depuis des jours. Regardez son poignet : un tour de râteau, et la pâte devient dentelle.',
        },
        tastingText: {en: 'A chocolate and almond crêpe', fr: 'Une crêpe chocolat-amandes'},
        allergens: {contains: ['gluten', 'eggs', 'soybeans', 'milk', 'nuts'], mayContain: []},
        ratePerPortionCents: 450,
    },
    {
        slug: 'sacre-coeur',
        type: 'heritage',
        teaserLabel: {en: 'Monument with a view', fr: 'Monument et panorama'},
        name: {en: 'Sacré-Cœur Basilica', fr: 'Basilique du Sacré-Cœur'},
        address: 'Parvis du Sacré-Cœur, 75018 Paris',
        lat: 48.88612,
        lng: 2.34301,
        imageNames: ['sacre-coeur'],
        weeklyHours: createHours(EVERY_DAY, ['06:30', '22:30']),
        walkingDirections: {
            en: 'Turn left into Rue du Chevalier-de-la-Barre, then right along the side of the basilica to its front steps.',
            fr: 'Tournez à gauche rue du Chevalier-de-la-Barre, puis à droite le long de la basilique jusqu’au parvis.',
        },
        description: {
            en: 'White domes behind you, and the whole of Paris in front.',
            fr: 'Des coupoles blanches dans le dos, et tout Paris devant soi.',
        },
        heritage: {
            story: {
                en: 'The basilica looks ancient, but it was finished after the Eiffel Tower. It was vowed as an act of penance after France’s defeat by Prussia in 1870, and paid for by donations. Coming so soon after the Paris Commune, it was bitterly contested. The first stone of Paul Abadie’s design was laid in 1875. Work ended in 1914, and war delayed the consecration until 1919.',
                fr: 'La basilique paraît ancienne, mais elle a été achevée après la tour Eiffel. Née d’un vœu de pénitence après la défaite de 1870 face à la Prusse, elle est financée par des dons. Au lendemain de la Commune, le projet est vivement contesté. La première pierre de l’édifice de Paul Abadie est posée en 1875. Le chantier s’achève en 1914, et la guerre repousse la consécration à 1919.',
            },
            knowMore: {
                en: 'The Château-Landon stone whitens in the rain, so the sheltered corners are the darkest. The two bronze riders are Joan of Arc and Saint Louis. The great bell, the Savoyarde, weighs about 19 tonnes.',
                fr: 'La pierre de Château-Landon blanchit sous la pluie : les recoins abrités sont donc les plus sombres. Les deux cavaliers de bronze sont Jeanne d’Arc et Saint Louis. Le bourdon, la Savoyarde, pèse près de 19 tonnes.',
            },
            visitInfo: {
                en: 'Entry is free, and the dome needs a separate ticket. It is a place of continuous prayer, so pause the audio before you go in.',
                fr: 'L’entrée est libre ; la montée au dôme est payante. La prière y est continue : mettez l’audio en pause avant d’entrer.',
            },
        },
    },
    {
        slug: 'place-suzanne-valadon',
        type: 'quiz',
        teaserLabel: {en: 'Quiz break', fr: 'Pause quiz'},
        name: {en: 'Place Suzanne-Valadon', fr: 'Place Suzanne-Valadon'},
        address: 'Place Suzanne-Valadon, 75018 Paris',
        lat: 48.8845,
        lng: 2.3425,
        imageNames: ['quiz-bench'],
        weeklyHours: [],
        walkingDirections: {
            en: 'Facing the view, go right to the top of the funicular and take the steps of Rue Foyatier beside it all the way down.',
            fr: 'Face au panorama, rejoignez à droite le haut du funiculaire et descendez l’escalier de la rue Foyatier qui le longe.',
        },
        description: {
            en: 'Your legs have done their part. Three questions stand between you and a glass.',
            fr: 'Vos jambes ont fait leur part. Plus que trois questions avant de trinquer.',
        },
        quizQuestions,
    },
    {
        slug: 'le-tonneau-de-l-abbesse',
        type: 'food',
        teaserLabel: {en: 'Wine tasting', fr: 'Dégustation de vin'},
        name: {en: 'Le Tonneau de l’Abbesse', fr: 'Le Tonneau de l’Abbesse'},
        address: 'Rue Yvonne-Le-Tac, 75018 Paris',
        lat: 48.88424,
        lng: 2.3393,
        imageNames: ['wine-glasses'],
        weeklyHours: createHours(TUESDAY_TO_SUNDAY, ['11:30', '01:00']),
        walkingDirections: {
            en: 'Turn right into Rue Tardieu and continue into Rue Yvonne-Le-Tac. The bar is just past Rue des Martyrs, 70 m before the square where you started.',
            fr: 'Tournez à droite rue Tardieu et continuez rue Yvonne-Le-Tac. Le bar est juste après la rue des Martyrs, à 70 m de votre point de départ.',
        },
        description: {
            en: 'The hill’s own wine is too scarce to pour, so Lucien serves a Gamay from the Loire, a grape that you saw growing earlier. It is light, and best slightly cool. Under-eighteens, and anyone who prefers it, get grape juice from the same grower.',
            fr: 'Le vin de la Butte est trop rare pour être servi au verre : Lucien propose donc un gamay de Loire, cépage que vous avez vu pousser tout à l’heure. Léger, il se boit un peu frais. Pour les mineurs et ceux qui préfèrent, il y a le jus de raisin du même vigneron.',
        },
        tastingText: {en: 'A glass of Gamay or grape juice', fr: 'Un verre de gamay ou de jus de raisin'},
        allergens: {contains: ['sulphites'], mayContain: []},
        ratePerPortionCents: 550,
    },
];
