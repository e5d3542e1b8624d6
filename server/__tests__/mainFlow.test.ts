import {createProgress} from './support/builders';
import {Customer} from './support/Customer';
import {setUpTestServer} from './support/TestServer';

const server = setUpTestServer();

it('takes a new customer from the catalogue to a completed tour', async () => {
    const email = 'marie@miette.test';
    const [tour] = (await server.visitor.get('/tours')).body;
    const code = await server.requestCode(email);
    const customer = new Customer(server, (await server.visitor.post('/auth/code/verify', {email, code})).body);
    const booking = await customer.createPaidBooking({tourId: tour.id, acknowledgedAllergens: tour.allergens});
    const {stops} = (await customer.get(`/bookings/${booking.id}/content`)).body;
    await customer.post(`/bookings/${booking.id}/start`);

    await customer.syncProgress(
        booking.id,
        stops.map(stop => createProgress(stop)),
    );

    const {items} = (await customer.get('/bookings')).body;
    expect(items).toMatchObject([{id: booking.id, status: 'completed', totalCents: 7000}]);
});
