import {useSyncExternalStore, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import type {MapViewProps} from '../../src/adapters/MapView';

/** Renders only the markers. A test reads the other props with `UNSAFE_getByType(FakeMapView)`. */
export function FakeMapView({markers, positionSource}: MapViewProps): ReactElement {
    const position = useSyncExternalStore(positionSource.subscribe, positionSource.getPosition);
    return (
        <View testID="map">
            {markers.map(marker => (
                <Pressable key={marker.id} accessible={false} onPress={marker.onPress}>
                    {marker.content}
                </Pressable>
            ))}
            {position && <View testID="map.position" />}
        </View>
    );
}
