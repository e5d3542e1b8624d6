import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {PreviewPhone} from '../PreviewPhone';
import {ControlGroup, SegmentedControl, Switch} from './inputs';

export function NetworkControls({phone: {deviceStore}}: {phone: PreviewPhone}): ReactElement {
    const {faults, networkMode} = useStore(deviceStore);
    return (
        <ControlGroup title="Network">
            <Switch
                label="Airplane mode"
                value={networkMode === 'offline'}
                onChange={isOn => deviceStore.setState({networkMode: isOn ? 'offline' : 'online'})}
            />
            <Switch
                label="Wi-Fi without internet"
                value={networkMode === 'unresponsive'}
                onChange={isOn => deviceStore.setState({networkMode: isOn ? 'unresponsive' : 'online'})}
            />
            <SegmentedControl
                label="API delay"
                value={faults.delayMs}
                options={[
                    [0, 'None'],
                    [2000, '2 s'],
                    [20_000, '20 s'],
                ]}
                onChange={delayMs => deviceStore.setState({faults: {...faults, delayMs}})}
            />
            <SegmentedControl
                label="API error"
                value={faults.errorStatus}
                options={[
                    [null, 'None'],
                    [401, '401'],
                    [500, '500'],
                ]}
                onChange={errorStatus => deviceStore.setState({faults: {...faults, errorStatus}})}
            />
        </ControlGroup>
    );
}
