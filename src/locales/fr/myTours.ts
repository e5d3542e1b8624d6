import type {en} from '../en';

export const myTours: typeof en.myTours = {};
