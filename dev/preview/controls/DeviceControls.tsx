import type {ReactElement, ReactNode} from 'react';
import {useStore} from 'zustand';
import type {PreviewPhone} from '../PreviewPhone';
import {ControlGroup, SegmentedControl, Switch} from './inputs';

const SWITCHES = [
    ['isLocationAllowed', 'Location allowed'],
    ['areNotificationsAllowed', 'Notifications allowed'],
    ['supportsPasskeys', 'Passkeys supported'],
    ['isStorageFull', 'Storage full'],
] as const;

export function DeviceControls({phone, children}: {phone: PreviewPhone; children: ReactNode}): ReactElement {
    const {deviceStore} = phone;
    const device = useStore(deviceStore);
    return (
        <ControlGroup title="Phone">
            {SWITCHES.map(([key, label]) => (
                <Switch
                    key={key}
                    label={label}
                    value={device[key]}
                    onChange={isOn => deviceStore.setState({[key]: isOn})}
                />
            ))}
            <SegmentedControl
                label="NFC"
                value={device.nfcAvailability}
                options={[
                    ['available', 'On'],
                    ['disabled', 'Off'],
                    ['unsupported', 'Absent'],
                ]}
                onChange={nfcAvailability => deviceStore.setState({nfcAvailability})}
            />
            <SegmentedControl
                label="System language"
                value={device.systemLocale}
                options={[
                    ['en', 'English'],
                    ['fr', 'French'],
                ]}
                onChange={systemLocale => deviceStore.setState({systemLocale})}
            />
            {children}
        </ControlGroup>
    );
}
