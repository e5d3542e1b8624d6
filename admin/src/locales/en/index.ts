import {common} from './common';
import {operations} from './operations';
import {tours} from './tours';

// `%{name}` is a value, and `||||` separates the singular from the plural.
export const en = {...common, ...operations, tours};
