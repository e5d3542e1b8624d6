import {Mutex} from 'async-mutex';

/** Android's activity keeps one permission listener, so a concurrent prompt would never settle the first one. */
export const permissionMutex = new Mutex();
