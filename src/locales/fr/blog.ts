import type {en} from '../en';

export const blog: typeof en.blog = {
    title: 'Préparez votre séjour',
    subtitle: 'Que goûter, quand venir, comment commander.',
    empty: {title: 'Pas encore d’article', message: 'Nos premiers articles sont au four. Revenez bientôt.'},
};
