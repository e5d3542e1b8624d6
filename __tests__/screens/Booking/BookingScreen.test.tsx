import {AccessibilityInfo} from 'react-native';
import {createErrorResponse} from '../../../dev/fake-api/routes';
import {ACKNOWLEDGEMENT_LABEL, selectDate, openBookingForm, submitBookingForm} from '../../support/bookingActions';
import {createFakeApiPhone, setUpFakeApi} from '../../support/fakeApi';
import {
    findLabel,
    findRole,
    findText,
    pressButton,
    pressControl,
    pressTopBarButton,
    renderApp,
} from '../../support/renderApp';

const api = setUpFakeApi();

const openForm = () => openBookingForm(createFakeApiPhone(api), 'A short taste of the Marais');

describe('Booking', () => {
    it('starts at the minimum partySize of 1', async () => {
        await openForm();

        expect(await findLabel('Total, €40.00')).toBeOnTheScreen();
        expect(await findRole('button', 'Remove a person')).toBeDisabled();
    });

    it('shows the lower price of a larger party', async () => {
        await openForm();

        expect(await findText('€35.00 per person from 2 people')).toBeOnTheScreen();
    });

    it('enables only bookable dates', async () => {
        api.setFixtures({
            availability: [
                {date: '2027-06-14', bookable: false},
                {date: '2027-06-15', bookable: true},
            ],
        });

        await openForm();

        expect(await findRole('button', 'Sunday 13 June 2027')).toBeDisabled();
        expect(await findRole('button', 'Monday 14 June 2027')).toBeDisabled();
        expect(await findRole('button', 'Tuesday 15 June 2027')).toBeEnabled();
    });

    it('selects a date in a later month', async () => {
        await openForm();

        await selectDate('2027-07-01');

        expect(await findRole('button', 'Thursday 1 July 2027')).toBeSelected();
    });

    it('opens on the first month that has a bookable date', async () => {
        api.setFixtures({
            availability: [
                {date: '2027-06-30', bookable: false},
                {date: '2027-08-01', bookable: true},
            ],
        });

        await openForm();

        expect(await findRole('button', 'Sunday 1 August 2027')).toBeEnabled();
    });

    it('shows a notice when no date is bookable', async () => {
        api.setFixtures({availability: [{date: '2027-06-14', bookable: false}]});

        await openForm();

        expect(await findText(/^No days are open/)).toBeOnTheScreen();
    });

    it('shows the calendar when a retry follows a failure to load the dates', async () => {
        api.stubResponse('GET /tours/:id/availability', createErrorResponse('internal_error', ''));
        await openForm();
        await findRole('button', 'Try again');
        api.stubResponse('GET /tours/:id/availability', null);

        await pressButton('Try again');

        expect(await findRole('heading', 'June 2027')).toBeOnTheScreen();
    });

    it('shows the calendar and the total in French on a French phone', async () => {
        const phone = createFakeApiPhone(api);
        phone.locale = 'fr';
        await renderApp(phone);

        await pressButton('Un avant-goût du Marais');
        await pressButton('Réserver');

        expect(await findRole('heading', 'juin 2027')).toBeOnTheScreen();
        expect(await findRole('button', 'lundi 14 juin 2027')).toBeOnTheScreen();
        expect(await findLabel('Total, 40,00 €')).toBeOnTheScreen();
    });

    it('requires a date', async () => {
        await openForm();
        await pressControl('checkbox', ACKNOWLEDGEMENT_LABEL);

        await pressButton('Pay');

        expect(await findRole('alert', 'Choose a day for your tour.')).toBeOnTheScreen();
    });

    it('requires the allergen acknowledgement', async () => {
        await openForm();
        await selectDate('2027-06-15');

        await pressButton('Pay');

        expect(await findRole('alert', 'Please confirm that you have read the allergens.')).toBeOnTheScreen();
    });

    it('announces an error to screen readers', async () => {
        await openForm();

        await pressButton('Pay');

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Choose a day for your tour.');
    });

    it('keeps the choices of a visitor who closes Sign-in', async () => {
        await openForm();
        await submitBookingForm('2027-06-15');
        await findLabel('E-mail address');

        await pressTopBarButton('close');

        expect(await findText('2 people')).toBeOnTheScreen();
        expect(await findRole('button', 'Tuesday 15 June 2027')).toBeSelected();
        expect(await findRole('checkbox', ACKNOWLEDGEMENT_LABEL)).toBeChecked();
    });
});
