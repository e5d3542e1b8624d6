import {captureException, init} from '@sentry/react-native';
import {startSentry} from '../../src/adapters/native/startSentry';

jest.mock('@sentry/react-native', () => ({init: jest.fn(), captureException: jest.fn()}));

const DSN = 'https://key@sentry.example/1';

function getSentryOptions() {
    startSentry(DSN);
    return init.mock.lastCall[0];
}

describe('startSentry', () => {
    it('collects no default personal data, sessions or breadcrumbs', () => {
        expect(getSentryOptions()).toMatchObject({
            dsn: DSN,
            sendDefaultPii: false,
            enableAutoSessionTracking: false,
            maxBreadcrumbs: 0,
        });
    });

    it('captures a reported error', () => {
        startSentry(DSN).reportError(new Error('Render failed'));

        expect(captureException).toHaveBeenCalledWith(new Error('Render failed'));
    });

    it.each(['josé+1@example.com', 'eyJhbGci.eyJzdWIi.c2ln-_', 'pi_3N_secret_x9', '012345'])('redacts %s', text => {
        const event = getSentryOptions().beforeSend({exception: {values: [{type: 'Error', value: `Bad "${text}"`}]}});

        expect(event.exception.values).toEqual([{type: 'Error', value: 'Bad "[redacted]"'}]);
    });

    it.each(['user', 'extra'])('drops the %s field', field => {
        const event = getSentryOptions().beforeSend({[field]: {email: 'ada@example.com'}});

        expect(event[field]).toBeUndefined();
    });
});
