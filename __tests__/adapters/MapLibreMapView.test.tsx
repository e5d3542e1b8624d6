import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {MapLibreMapView} from '../../src/adapters/native/MapLibreMapView';

jest.mock('@maplibre/maplibre-react-native', () => ({
    Camera: 'Camera',
    GeoJSONSource: 'GeoJSONSource',
    Layer: 'Layer',
    Map: 'Map',
    Marker: 'Marker',
}));

const ROUTE = [
    [48.85, 2.35],
    [48.86, 2.36],
];

const findById = id => screen.root.findByProps({id});
const getCoordinates = sourceId => findById(sourceId).props.data.features[0]?.geometry.coordinates;

function renderMap(overrides) {
    const camera = {fitBounds: jest.fn()};
    const positionSource = {subscribe: jest.fn(() => jest.fn()), getPosition: jest.fn(() => null)};
    const props = {
        styleJson: '{}',
        route: ROUTE,
        currentLeg: [],
        markers: [],
        cameraPoints: ROUTE,
        positionSource,
        ...overrides,
    };
    render(<MapLibreMapView {...props} />, {createNodeMock: () => camera});
    return {camera, positionSource, props};
}

describe('MapLibreMapView', () => {
    it('draws the route in longitude, latitude order', () => {
        renderMap();

        expect(getCoordinates('miette-route')).toEqual([
            [2.35, 48.85],
            [2.36, 48.86],
        ]);
    });

    it('starts on cameraPoints without a camera command before the style has loaded', () => {
        const {camera} = renderMap();

        expect(screen.root.findByType('Camera').props.initialViewState.bounds).toEqual([2.35, 48.85, 2.36, 48.86]);
        expect(camera.fitBounds).not.toHaveBeenCalled();
    });

    it('moves the camera again for equal cameraPoints in a new array', () => {
        const {camera, props} = renderMap();
        fireEvent(screen.root, 'didFinishLoadingStyle');

        screen.rerender(<MapLibreMapView {...props} cameraPoints={[...ROUTE]} />);

        expect(camera.fitBounds).toHaveBeenCalledTimes(2);
    });

    it('draws a new position without rendering the map again', () => {
        const {positionSource} = renderMap();
        const initialMapProps = screen.root.props;

        positionSource.getPosition.mockReturnValue({lat: 48.855, lng: 2.355});
        act(positionSource.subscribe.mock.lastCall[0]);

        expect(getCoordinates('miette-position')).toEqual([2.355, 48.855]);
        expect(screen.root.props).toBe(initialMapProps);
    });

    it('reports a press on a marker', () => {
        const onPress = jest.fn();
        renderMap({markers: [{id: 'stop-1', position: {lat: 48.85, lng: 2.35}, content: <Text>1</Text>, onPress}]});

        fireEvent.press(screen.getByText('1'));

        expect(onPress).toHaveBeenCalledTimes(1);
    });
});
