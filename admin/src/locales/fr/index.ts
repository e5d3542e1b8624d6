import type {en} from '../en';
import {common} from './common';
import {operations} from './operations';
import {tours} from './tours';

export const fr: typeof en = {...common, ...operations, tours};
