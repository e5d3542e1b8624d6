import {addDays, getInstant, getLocalDate, getLocalTime, MS_PER_MINUTE} from '@miette/domain';
import type {ReactElement} from 'react';
import {PHONE_TIMEZONE, type PreviewPhone} from '../PreviewPhone';
import {CLOCK_PATH} from '../routes';
import {usePolledValue} from '../usePolledValue';
import {ControlGroup} from './inputs';

const dateFormat = new Intl.DateTimeFormat('en-GB', {dateStyle: 'full', timeZone: PHONE_TIMEZONE});

export function ClockControls({phone}: {phone: PreviewPhone}): ReactElement {
    const {appLifecycle, clock} = phone.adapters;
    const time = usePolledValue(() => getLocalTime(clock.getNow(), PHONE_TIMEZONE));
    const date = usePolledValue(() => getLocalDate(clock.getNow(), PHONE_TIMEZONE));

    async function advanceClock(advanceMs: number): Promise<void> {
        const headers = {'Content-Type': 'application/json'};
        await fetch(CLOCK_PATH, {method: 'POST', headers, body: JSON.stringify({advanceMs})});
        await clock.fetchOffset();
        // On a phone, time skips ahead only while the app is in the background.
        appLifecycle.setForeground(false);
        appLifecycle.setForeground(true);
    }

    function advanceToNextMorning(): Promise<void> {
        return advanceClock(getInstant(addDays(date, 1), '10:30', PHONE_TIMEZONE).getTime() - clock.getNow().getTime());
    }

    return (
        <ControlGroup title="Clock">
            <div>
                <output aria-label="Paris time">{time}</output>
                <p>{dateFormat.format(clock.getNow())}, Paris time</p>
            </div>
            <div className="buttons">
                <button onClick={() => advanceClock(MS_PER_MINUTE)}>+1 min</button>
                <button onClick={() => advanceClock(10 * MS_PER_MINUTE)}>+10 min</button>
                <button onClick={() => advanceClock(60 * MS_PER_MINUTE)}>+1 h</button>
                <button onClick={advanceToNextMorning}>Next day</button>
            </div>
        </ControlGroup>
    );
}
