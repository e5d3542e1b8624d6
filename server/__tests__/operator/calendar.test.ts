import {createTourWithShop, setUpOperatorTest} from './operatorSupport';

const {server, clients} = setUpOperatorTest();

const CLOSURE = {startDate: '2027-06-20', endDate: '2027-06-21', isOpen: false};

async function listUnbookableDates(tour) {
    const {body: days} = await server.visitor.get(`/tours/${tour.id}/availability`);
    return days.filter(day => !day.bookable).map(day => day.date);
}

async function getCalendarDay(tour, date) {
    return (await clients.operator.get(`/operator/tours/${tour.id}/calendar/2027-06`)).body.find(
        day => day.date === date,
    );
}

describe('PUT /operator/tours/:id/calendar', () => {
    it('closes both ends of the range to customers', async () => {
        const tour = await server.createTour();

        await clients.operator.put(`/operator/tours/${tour.id}/calendar`, CLOSURE);

        expect(await listUnbookableDates(tour)).toEqual(['2027-06-20', '2027-06-21']);
    });

    it('reopens a closed day', async () => {
        const tour = await server.createTour();
        await clients.operator.put(`/operator/tours/${tour.id}/calendar`, CLOSURE);

        await clients.operator.put(`/operator/tours/${tour.id}/calendar`, {
            ...CLOSURE,
            endDate: '2027-06-20',
            isOpen: true,
        });

        expect(await listUnbookableDates(tour)).toEqual(['2027-06-21']);
    });

    it('leaves the bookings of a closed day in the calendar', async () => {
        const tour = await server.createTour();
        await clients.customer.createPaidBooking({tourId: tour.id, date: '2027-06-20'});

        await clients.operator.put(`/operator/tours/${tour.id}/calendar`, CLOSURE);

        expect(await getCalendarDay(tour, '2027-06-20')).toMatchObject({
            isOpen: false,
            isBookable: false,
            bookingCount: 1,
            headcount: 2,
        });
    });

    it.each(['2027-06-19', '2028-06-20'])('returns 400 when endDate is %s', async endDate => {
        const response = await clients.operator.put(`/operator/tours/${server.tour.id}/calendar`, {
            ...CLOSURE,
            endDate,
        });

        expect(response.body.message).toBe('endDate must be startDate or one of the 365 days after it');
    });
});

describe('PUT /operator/shops/:id/closures', () => {
    it("closes the shop's tours to customers", async () => {
        const {tour, shopId} = await createTourWithShop(server);

        await clients.operator.put(`/operator/shops/${shopId}/closures`, CLOSURE);

        expect(await listUnbookableDates(tour)).toEqual(['2027-06-20', '2027-06-21']);
    });

    it("names the shop in the tour's calendar", async () => {
        const {tour, shopId} = await createTourWithShop(server, 'Chez Odile');

        await clients.operator.put(`/operator/shops/${shopId}/closures`, CLOSURE);

        expect(await getCalendarDay(tour, '2027-06-20')).toMatchObject({
            isOpen: true,
            isBookable: false,
            closedShopNames: ['Chez Odile'],
        });
    });

    it('makes phones refresh their download', async () => {
        const {tour, shopId} = await createTourWithShop(server);

        await clients.operator.put(`/operator/shops/${shopId}/closures`, CLOSURE);

        expect((await server.visitor.get(`/tours/${tour.id}`)).body.contentVersion).toBe(2);
    });

    it('removes a closure', async () => {
        const {shopId} = await createTourWithShop(server);
        await clients.operator.put(`/operator/shops/${shopId}/closures`, CLOSURE);

        await clients.operator.put(`/operator/shops/${shopId}/closures`, {...CLOSURE, isOpen: true});

        expect((await clients.operator.get(`/operator/shops/${shopId}/closures`)).body).toEqual([]);
    });
});

describe('GET /operator/shops/:id/closures', () => {
    it("counts only the bookings of the shop's tours", async () => {
        const {tour, shopId} = await createTourWithShop(server);
        await clients.customer.createPaidBooking({tourId: tour.id, date: '2027-06-20'});
        await clients.customer.createPaidBooking({date: '2027-06-21'});
        await clients.operator.put(`/operator/shops/${shopId}/closures`, CLOSURE);

        expect((await clients.operator.get(`/operator/shops/${shopId}/closures`)).body).toEqual([
            {date: '2027-06-20', bookingCount: 1, headcount: 2},
            {date: '2027-06-21', bookingCount: 0, headcount: 0},
        ]);
    });
});
