import {MS_PER_MINUTE} from '@miette/domain';
import type {ScenariosByName} from '../Scenario';
import {openMap} from './openMap';

const LONG_TASTING_TEXT =
    'Un croissant pur beurre, un pain au chocolat et une part de brioche feuilletée aux pralines roses, avec une boisson chaude au choix, sur place ou à emporter';

export const stopScenarios: ScenariosByName = {
    'stop-heritage': async context => {
        const {t, phone, captureScreen, captureFullLength} = context;
        await openMap(context, 3);
        await phone.pressButton(t('tour.map.open'));
        await captureScreen('stop-heritage');
        await phone.pressButton(t('tour.audio.play'));
        await phone.pressButton(t('tour.audio.showTranscript'));
        await captureFullLength('stop-heritage-transcript');
    },
    'stop-food': async context => {
        const {t, phone, captureScreen, captureFullLength} = context;
        const {stops} = await openMap(context, 2);
        await phone.pressButton(t('tour.map.open'));
        await captureScreen('stop-food');
        await phone.pressButton(t('tour.redeem.tapSticker'));
        await captureScreen('stop-food-scanning');
        await phone.tapSticker(stops[1].stickerId);
        await captureScreen('stop-food-wrong-sticker');
        await phone.pressButton(t('tour.allergyCard.title'));
        await captureScreen('allergy-card-empty');
        await phone.runInApp(({services}) => services.settings.updateSettings({allergens: ['peanuts', 'nuts']}));
        await captureScreen('allergy-card');
        await phone.pressButton(t('common.back'));
        await captureFullLength('stop-food-allergy');
    },
    voucher: async context => {
        const {t, phone, captureScreen} = context;
        const {bookingId, stops} = await openMap(context, 4);
        await phone.setNetworkMode('offline');
        await phone.pressButton(t('tour.map.open'));
        await phone.swipeRight(phone.screen.getByTestId('swipeThumb'));
        await phone.waitForScreen('Tour/Voucher');
        await captureScreen('voucher');
        await phone.pressButton(t('common.done'));
        await phone.waitForScreen('Tour/Map');
        await phone.advanceClock(3 * MS_PER_MINUTE);
        await phone.openModal('Tour/StopDetail', {bookingId, stopId: stops[4].id});
        await captureScreen('stop-food-redeemed');
        await phone.pressButton(t('tour.redeem.showAgain'));
        await captureScreen('voucher-shown-again');
    },
    'voucher-long-text': async context => {
        const {t, phone, captureScreen} = context;
        const {bookingId} = await openMap(context, 1);
        const content = await phone.runInApp(({services}, id) => services.api.getContent(id), bookingId);
        content.stops[1].name.fr = 'Boulangerie-pâtisserie artisanale des Hospitalières-St-Paul';
        content.stops[1].tastingText = {en: 'A selection of pastries, with a hot drink', fr: LONG_TASTING_TEXT};
        await phone.setDevice({
            stubbedResponses: {[`GET /bookings/${bookingId}/content`]: {status: 200, body: content}},
        });
        await phone.runInApp(({services}, id) => services.downloads.downloadTour(id), bookingId);
        await phone.pressButton(t('tour.map.open'));
        await phone.swipeRight(phone.screen.getByTestId('swipeThumb'));
        await phone.waitForScreen('Tour/Voucher');
        await captureScreen('voucher-long-text');
    },
    quiz: async context => {
        const {t, locale, phone, captureScreen, captureFullLength} = context;
        const {stops} = await openMap(context, 5);
        const [firstQuestion, ...otherQuestions] = stops[5].quizQuestions;
        await phone.pressButton(t('tour.map.open'));
        await captureScreen('stop-quiz');
        await phone.pressButton(t('tour.quiz.start'));
        await captureScreen('quiz-question');
        await phone.pressControl('radio', firstQuestion.choices[firstQuestion.correctIndex === 0 ? 1 : 0][locale]);
        await captureScreen('quiz-feedback');
        for (const {choices, correctIndex} of otherQuestions) {
            await phone.pressButton(t('tour.quiz.next'));
            await phone.pressControl('radio', choices[correctIndex][locale]);
        }
        await phone.pressButton(t('tour.quiz.showScore'));
        await captureFullLength('quiz-score');
    },
};
