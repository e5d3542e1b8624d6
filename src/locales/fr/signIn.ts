import type {en} from '../en';

export const signIn: typeof en.signIn = {};
