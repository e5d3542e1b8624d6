import {createRoot} from 'react-dom/client';
import {startApp} from '../../src/startApp';
import {applyFontScale} from './applyFontScale';
import {applyThemeVariables} from './applyThemeVariables';
import {createBrowserAdapters} from './device/createBrowserAdapters';
import {deviceStore} from './device/deviceStore';
import {NavigatorView} from './navigation/NavigatorView';
import './phone.css';
import {NotificationBanner} from './system/NotificationBanner';
import {PromptView} from './system/PromptView';
import {SystemBars} from './system/SystemBars';

const fontScale = new URLSearchParams(location.search).get('fontScale');
if (fontScale) {
    applyFontScale(Number(fontScale));
}

const adapters = await createBrowserAdapters();
const {services} = startApp(adapters);

applyThemeVariables();
createRoot(document.getElementById('root')!).render(
    <>
        <NavigatorView navigator={adapters.navigator} />
        <SystemBars clock={adapters.clock} />
        <NotificationBanner scheduler={adapters.notificationScheduler} />
        <PromptView />
    </>,
);
window.previewPhone = {adapters, deviceStore, services};
