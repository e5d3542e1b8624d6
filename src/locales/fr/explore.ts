import type {en} from '../en';

export const explore: typeof en.explore = {};
