import {FakeApi} from '../../dev/fake-api/FakeApi';
import {FakeClock} from '../../dev/stand-ins/FakeClock';
import {FakePhone} from './FakePhone';

/** Monday 14 June 2027, 10:30 in Paris. */
const FIXTURE_NOW = new Date('2027-06-14T08:30:00Z');

/** Call once at the top of a test file. Each test starts with the default fixtures and no faults. */
export function setUpFakeApi() {
    const api = new FakeApi();
    beforeAll(() => api.startServer());
    beforeEach(() => api.resetState(FIXTURE_NOW));
    afterAll(() => api.stopServer());
    return api;
}

export function createFakeApiPhone(api: FakeApi) {
    return new FakePhone(api.apiUrl, new FakeClock(FIXTURE_NOW));
}
