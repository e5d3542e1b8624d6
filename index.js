import {createNativeAdapters} from './src/adapters/native/createNativeAdapters';
import {registerBackgroundHandlers} from './src/adapters/native/registerBackgroundHandlers';
import {startApp} from './src/startApp';

registerBackgroundHandlers();
startApp(createNativeAdapters());
