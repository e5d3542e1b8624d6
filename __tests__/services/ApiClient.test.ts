import {FakeClock} from '../../dev/stand-ins/FakeClock';
import {FakePhone} from '../support/FakePhone';
import {launchServices} from '../support/launchServices';
import {createErrorHandler, createPortalHandler, interceptRequests} from '../support/networkFaults';

/** Every request is answered by `handleRequest`, or else never. */
async function createApiClient(handleRequest?: Parameters<typeof interceptRequests>[2]) {
    const phone = new FakePhone('http://api.miette.test', new FakeClock('2027-06-14T08:30:00Z'));
    phone.network.setMode('unresponsive');
    if (handleRequest) {
        interceptRequests(phone, '/', handleRequest);
    }
    return (await launchServices(phone)).api;
}

afterEach(() => jest.useRealTimers());

it('rejects with network_unavailable after 15 s without a response', async () => {
    const api = await createApiClient();
    const onError = jest.fn();
    jest.useFakeTimers();
    api.listTours().catch(onError);
    await jest.advanceTimersByTimeAsync(14_999);
    expect(onError).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({code: 'network_unavailable'}));
});

it('rejects with invalid_response when a captive portal answers a read', async () => {
    const api = await createApiClient(createPortalHandler());

    await expect(api.listTours()).rejects.toMatchObject({code: 'invalid_response'});
});

it('does not take the 200 of a captive portal for the success of a write', async () => {
    const api = await createApiClient(createPortalHandler());

    await expect(api.deleteUser()).rejects.toMatchObject({code: 'invalid_response'});
});

it('rejects with invalid_response when the JSON does not match the schema', async () => {
    const api = await createApiClient(async () => new Response('[{"id": 1}]'));

    await expect(api.listTours()).rejects.toMatchObject({code: 'invalid_response'});
});

it("rejects with the server's error code", async () => {
    const api = await createApiClient(createErrorHandler('rate_limited'));

    await expect(api.listTours()).rejects.toMatchObject({code: 'rate_limited'});
});

it('rejects with internal_error for the code of a newer server', async () => {
    const api = await createApiClient(async () => new Response('{"code": "new_code", "message": ""}', {status: 409}));

    await expect(api.listTours()).rejects.toMatchObject({code: 'internal_error'});
});
