import {getLocalTime} from '@miette/domain';
import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {Clock} from '../../../src/adapters/Clock';
import {deviceStore} from '../device/deviceStore';
import {PHONE_TIMEZONE} from '../PreviewPhone';
import {usePolledValue} from '../usePolledValue';

const ICON_NAMES = {
    online: ['signal-cellular-3', 'wifi', 'battery'],
    unresponsive: ['wifi-alert', 'battery'],
    offline: ['airplane', 'battery'],
} as const;

export function SystemBars({clock}: {clock: Clock}): ReactElement {
    const time = usePolledValue(() => getLocalTime(clock.getNow(), PHONE_TIMEZONE));
    const networkMode = useStore(deviceStore, state => state.networkMode);
    return (
        <div className="system-bars" aria-hidden>
            <div className="status-bar">
                <time>{time}</time>
                {ICON_NAMES[networkMode].map(name => (
                    <MaterialDesignIcons key={name} name={name} size={16} color="currentColor" />
                ))}
            </div>
            <div className="home-indicator" />
        </div>
    );
}
