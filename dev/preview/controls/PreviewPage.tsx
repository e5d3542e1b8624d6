import {useRef, useState, type ReactElement} from 'react';
import markUrl from '../../../assets/artwork/mark.svg?url';
import {PHONE_SIZES, type PhoneSizeName} from '../PreviewPhone';
import {usePolledValue} from '../usePolledValue';
import {ClockControls} from './ClockControls';
import {DeviceControls} from './DeviceControls';
import {SegmentedControl} from './inputs';
import {NetworkControls} from './NetworkControls';
import {RouteControls} from './RouteControls';
import {SignInControls} from './SignInControls';

export function PreviewPage(): ReactElement {
    const frameRef = useRef<HTMLIFrameElement>(null);
    const [sizeName, setSizeName] = useState<PhoneSizeName>('390x844');
    const phone = usePolledValue(() => frameRef.current?.contentWindow?.previewPhone);
    return (
        <main>
            <div className="phone" data-size={sizeName} style={PHONE_SIZES[sizeName]}>
                <iframe ref={frameRef} title="Phone" src="/phone.html" />
            </div>
            <aside>
                <header>
                    <img src={markUrl} alt="" />
                    <h1>Miette</h1>
                    <p>
                        The phone app in your browser. Book a tour for today, start it, then walk the route from here.
                    </p>
                </header>
                {phone && (
                    <div className="groups">
                        <div>
                            <SignInControls />
                            <RouteControls phone={phone} />
                        </div>
                        <div>
                            <ClockControls phone={phone} /> <NetworkControls phone={phone} />
                            <DeviceControls phone={phone}>
                                <SegmentedControl
                                    label="Screen"
                                    value={sizeName}
                                    options={[
                                        ['390x844', '390 × 844'],
                                        ['320x568', '320 × 568'],
                                    ]}
                                    onChange={setSizeName}
                                />
                                <button onClick={() => frameRef.current?.contentWindow?.location.reload()}>
                                    Restart the app
                                </button>
                            </DeviceControls>
                        </div>
                    </div>
                )}
            </aside>
        </main>
    );
}
