import {DevClock} from '../../stand-ins/DevClock';
import {deviceStore} from './deviceStore';

/** The dev server's clock plus this phone's own `clockSkewMs`. */
export class PhoneClock extends DevClock {
    override getNow(): Date {
        return new Date(super.getNow().getTime() + deviceStore.getState().clockSkewMs);
    }
}
