import {Mutex} from 'async-mutex';

/** Held until a modal has appeared. iOS can refuse to present over one that is still appearing, and reports no error. */
export const modalPresentationMutex = new Mutex();
