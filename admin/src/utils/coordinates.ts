import {round} from 'es-toolkit';

/** Six decimals of a degree are about 10 cm. */
export function roundCoordinate(degrees: number): number {
    return round(degrees, 6);
}
