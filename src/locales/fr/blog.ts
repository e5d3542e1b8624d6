import type {en} from '../en';

export const blog: typeof en.blog = {};
