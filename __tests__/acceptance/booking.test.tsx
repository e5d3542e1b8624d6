import {within} from '@testing-library/react-native';
import {FakeMapView} from '../../dev/stand-ins/FakeMapView';
import {openBookingForm, signInWithCode, submitBookingForm} from '../support/bookingActions';
import {createPhone} from '../support/customers';
import {
    findLabel,
    findRole,
    findText,
    getVisibleScreen,
    pressButton,
    pressControl,
    pressTopBarButton,
    renderApp,
    selectTab,
    pressElement,
} from '../support/renderApp';
import {setUpTestServer} from '../support/testServer';

const server = setUpTestServer();

const listTimelineTexts = () =>
    getVisibleScreen()
        .getAllByRole('listitem')
        .map(item =>
            within(item)
                .getAllByText(/./)
                .map(text => text.children.join('')),
        );

describe('acceptance check 1: price tiers', () => {
    it('shows a total of €70.00 for 2 people with tiers of €40 from 1 and €35 from 2', async () => {
        await openBookingForm(createPhone(server));

        await pressButton('Add a person');

        expect(await findLabel('Total, €70.00')).toHaveTextContent('Total€70.00');
    });
});

describe('acceptance check 2: party limit', () => {
    it('stays at 6 when + is tapped at 6', async () => {
        await openBookingForm(createPhone(server));
        for (let partySize = 1; partySize < 6; partySize++) {
            await pressButton('Add a person');
        }

        await pressElement(await findRole('button', 'Add a person'));

        expect(await findText('6 people')).toBeOnTheScreen();
        expect(await findRole('button', 'Add a person')).toBeDisabled();
    });
});

describe('acceptance check 3: hidden addresses', () => {
    it('shows a signed-out visitor only generic labels, with no names and no map', async () => {
        await renderApp(createPhone(server));

        await pressButton('Flavours of the Marais');
        await findRole('heading', 'Programme');

        expect(listTimelineTexts()).toEqual([
            ['Royal square', 'Stop 1 · Heritage'],
            ['Bakery tasting', 'Stop 2 · Tasting'],
            ['Cheese tasting', 'Stop 3 · Tasting'],
            ['Final quiz', 'Stop 4 · Quiz'],
        ]);
        expect(getVisibleScreen().queryByText(/Vosges|Aubépine|Célestin|Archives|7500/)).toBeNull();
        expect(getVisibleScreen().UNSAFE_queryByType(FakeMapView)).toBeNull();
    });
});

describe('acceptance check 4: address reveal', () => {
    it('shows the name and address of every stop on Confirmation after a payment succeeds', async () => {
        await openBookingForm(createPhone(server));

        await submitBookingForm(server.getDate());
        await signInWithCode(server, 'reveal@example.com');
        await findText('Place des Vosges');

        expect(await findRole('heading', 'You’re booked!')).toBeOnTheScreen();
        expect(listTimelineTexts()).toEqual([
            ['1', 'Place des Vosges', '1 Place des Vosges, 75004 Paris'],
            ['2', 'Boulangerie Aubépine', '12 Rue de Sévigné, 75004 Paris'],
            ['3', 'Fromagerie Célestin', '8 Rue Elzévir, 75003 Paris'],
            ['4', 'Jardin des Archives', '60 Rue des Francs-Bourgeois, 75003 Paris'],
        ]);
    });
});

describe('acceptance check 12: language', () => {
    beforeEach(async () => {
        await renderApp(createPhone(server));
        await findText('Flavours of the Marais');
        await selectTab('profile');
        await pressButton('Language');
        await pressControl('radio', 'Français');
        await pressTopBarButton('back');
    });

    it('shows the interface and the tabs in French', async () => {
        expect(await findRole('button', 'Se connecter')).toBeOnTheScreen();
        expect(getVisibleScreen().getByTestId('tab.myTours')).toHaveTextContent('Mes balades');
    });

    it('shows the tour text in French', async () => {
        await selectTab('explore');

        await pressButton('Saveurs du Marais');

        expect(await findText('Du pain, du fromage et de vieilles pierres.')).toBeOnTheScreen();
        expect(await findText('Dégustation en boulangerie')).toBeOnTheScreen();
    });

    it('lists only the French blog posts', async () => {
        await selectTab('blog');

        expect(await findText('Bien choisir sa baguette')).toBeOnTheScreen();
        expect(getVisibleScreen().queryByText('How to order at a bakery')).toBeNull();
    });
});
