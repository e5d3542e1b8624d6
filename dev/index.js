import {registerBackgroundHandlers} from '../src/adapters/native/registerBackgroundHandlers';
import {startApp} from '../src/startApp';
import {createDebugAdapters} from './device/createDebugAdapters';

registerBackgroundHandlers();
startApp(createDebugAdapters());
