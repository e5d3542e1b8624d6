import type {en} from '../en';

export const tour: typeof en.tour = {};
