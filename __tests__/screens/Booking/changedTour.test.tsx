import {copyTour, editTour, sendOperatorRequest} from '../../support/backOffice';
import {ACKNOWLEDGEMENT_LABEL, openBookingForm, submitBookingForm} from '../../support/bookingActions';
import {createCustomer} from '../../support/customers';
import {findLabel, findRole, findText, pressButton, pressControl} from '../../support/renderApp';
import {setUpTestServer} from '../../support/testServer';

const server = setUpTestServer();
let tourId: string;

beforeEach(async () => {
    tourId = await copyTour(server);
    await editTour(server, tourId, tour => (tour.title.en = 'Changing tour'));
});

afterEach(() => editTour(server, tourId, tour => (tour.status = 'draft')));

/** Pays for a tour that `changeTour` changes once the form has loaded, then returns from the 409 to the form. */
async function payForChangedTour(changeTour: () => Promise<unknown>) {
    await openBookingForm((await createCustomer(server)).phone, 'Changing tour');
    await findRole('button', 'Next month');
    await changeTour();
    await submitBookingForm(server.getDate());
    await pressButton('Back to booking');
}

const raisePrice = () => editTour(server, tourId, tour => (tour.priceTiers[1].pricePerPersonCents = 3800));

const addSesame = () =>
    editTour(server, tourId, tour => (tour.stops[2].allergens = {contains: ['milk', 'sesame'], mayContain: []}));

const closeToday = () =>
    sendOperatorRequest(server, 'PUT', `/tours/${tourId}/calendar`, {
        startDate: server.getDate(),
        endDate: server.getDate(),
        isOpen: false,
    });

describe('Booking after a 409', () => {
    it('shows the new total and requires a new acknowledgement', async () => {
        await payForChangedTour(raisePrice);

        expect(await findText('This tour’s price has changed. Please check the new total.')).toBeOnTheScreen();
        expect(await findLabel('Total, €76.00')).toBeOnTheScreen();
        expect(await findRole('checkbox', ACKNOWLEDGEMENT_LABEL)).not.toBeChecked();
    });

    it('shows the new allergens and requires a new acknowledgement', async () => {
        await payForChangedTour(addSesame);

        expect(await findText('This tour’s allergens have changed. Please read them again.')).toBeOnTheScreen();
        expect(await findText('Sesame')).toBeOnTheScreen();
        expect(await findRole('checkbox', ACKNOWLEDGEMENT_LABEL)).not.toBeChecked();
    });

    it('charges the new total once it is acknowledged', async () => {
        await payForChangedTour(raisePrice);

        await pressControl('checkbox', ACKNOWLEDGEMENT_LABEL);
        await pressButton('Pay');

        expect(await findRole('heading', 'You’re booked!')).toBeOnTheScreen();
        expect(await findLabel('Amount paid, €76.00')).toBeOnTheScreen();
    });

    it('requires another date when the date has closed', async () => {
        await payForChangedTour(closeToday);

        expect(await findRole('alert', 'This day is no longer available. Please choose another.')).toBeOnTheScreen();
    });
});
