import type {Polyline, TourContent} from '@miette/domain';
import CheapRuler from 'cheap-ruler';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {PreviewPhone} from '../PreviewPhone';
import {usePolledValue} from '../usePolledValue';
import {ControlGroup} from './inputs';

const OFF_ROUTE_DISTANCE_M = 400;

/** Returns the content of the booking that was opened last among the mounted screens. */
function findOpenContent({adapters, services}: PreviewPhone): TourContent | null {
    const bookingId = adapters.navigator.state
        .getState()
        .screens.flatMap(({params}) => ('bookingId' in params ? [params.bookingId] : []))
        .at(-1);
    return services.bookingStore.listBookings().find(({id}) => id === bookingId)?.content ?? null;
}

function PositionControls({phone: {deviceStore}, polyline}: {phone: PreviewPhone; polyline: Polyline}): ReactElement {
    const position = useStore(deviceStore, state => state.position);
    const ruler = new CheapRuler(polyline[0][0], 'meters');
    const line = polyline.map(([lat, lng]): [number, number] => [lng, lat]);
    const walkedM = position ? ruler.lineDistance(ruler.lineSlice(line[0], [position.lng, position.lat], line)) : 0;
    const northernmostPoint = line.reduce((first, second) => (first[1] > second[1] ? first : second));
    const setPosition = ([lng, lat]: [number, number]): void => deviceStore.setState({position: {lat, lng}});
    return (
        <>
            <label className="row">
                Position
                <input
                    type="range"
                    max={Math.floor(ruler.lineDistance(line))}
                    value={Math.round(walkedM)}
                    onChange={event => setPosition(ruler.along(line, event.target.valueAsNumber))}
                />
            </label>
            {!position && <p>The phone has no GPS fix. Drag the slider or go to a stop.</p>}
            <div className="buttons">
                <button onClick={() => setPosition(ruler.offset(northernmostPoint, 0, OFF_ROUTE_DISTANCE_M))}>
                    Leave the route
                </button>
                <button disabled={!position} onClick={() => deviceStore.setState({position: null})}>
                    Lose GPS
                </button>
            </div>
        </>
    );
}

function StopControls({phone, content}: {phone: PreviewPhone; content: TourContent}): ReactElement {
    const {nfcReader} = phone.adapters;
    const isScanning = usePolledValue(() => nfcReader.isScanning);
    const tapSticker = (stickerId: string | null): void => nfcReader.finishScan({status: 'read', stickerId});
    return (
        <>
            <ol>
                {content.stops.map(({id, order, name, lat, lng, stickerId}) => (
                    <li key={id} className="row">
                        <span>
                            {order}. {name.en}
                        </span>
                        {stickerId && (
                            <button disabled={!isScanning} onClick={() => tapSticker(stickerId)}>
                                Tap sticker
                            </button>
                        )}
                        <button onClick={() => phone.deviceStore.setState({position: {lat, lng}})}>Go</button>
                    </li>
                ))}
            </ol>
            <div className="row">
                <p>Start a scan in the app first.</p>
                <button disabled={!isScanning} onClick={() => tapSticker('unknown')}>
                    Tap unknown
                </button>
            </div>
        </>
    );
}

export function RouteControls({phone}: {phone: PreviewPhone}): ReactElement {
    const content = usePolledValue(() => findOpenContent(phone));
    return (
        <ControlGroup title="Route">
            {content ? (
                <>
                    <PositionControls phone={phone} polyline={content.route.polyline} />
                    <StopControls phone={phone} content={content} />
                </>
            ) : (
                <p>Open a paid booking to move along its route and tap its stickers.</p>
            )}
        </ControlGroup>
    );
}
