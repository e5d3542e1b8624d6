import {getLocalDate} from '@miette/domain';
import {OPERATOR_TIMEZONE} from '@miette/domain/operator';

export function getToday(): string {
    return getLocalDate(new Date(), OPERATOR_TIMEZONE);
}
