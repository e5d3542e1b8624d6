import type {en} from '../en';

export const myTours: typeof en.myTours = {
    download: {
        start: 'Télécharger la balade',
        retry: 'Relancer le téléchargement',
        missing: 'Baladez-vous sans réseau',
        downloading: 'Téléchargement en cours',
        ready: 'Disponible hors ligne',
        contents: 'Plan, étapes, photos et audio',
        contentsWithSize: 'Plan, étapes, photos et audio · {{size}}',
        progress: '{{downloaded}} sur {{total}}',
    },
};
