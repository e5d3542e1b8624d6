import {MINUTES_PER_DAY, MS_PER_MINUTE} from '@miette/domain';

export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;
