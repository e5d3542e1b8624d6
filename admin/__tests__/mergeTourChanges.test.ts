import {mergeTourChanges} from '../src/screens/Tours/mergeTourChanges';
import {createEmptyStop, createEmptyTour} from '../src/screens/Tours/tourFormValues';

const createStop = (id, changes = {}) => ({...createEmptyStop(), id, address: `Address ${id}`, ...changes});
const createTiers = (...pricesCents) =>
    pricesCents.map((pricePerPersonCents, index) => ({minParty: index + 1, pricePerPersonCents, currency: 'EUR'}));

const [STOP_A, STOP_B, STOP_C] = ['a', 'b', 'c'].map(id => createStop(id));
const BASE = {
    ...createEmptyTour(),
    title: {en: 'Marais', fr: 'Marais'},
    priceTiers: createTiers(4000, 3500),
    stops: [STOP_A, STOP_B, STOP_C],
};

function mergeWithBase(localChanges, remoteChanges) {
    return mergeTourChanges({base: BASE, local: {...BASE, ...localChanges}, remote: {...BASE, ...remoteChanges}});
}

const mergeStops = (localStops, remoteStops) => mergeWithBase({stops: localStops}, {stops: remoteStops}).values.stops;

describe('mergeTourChanges', () => {
    it('combines changes to the two languages of one text', () => {
        const merge = mergeWithBase({title: {en: 'Local', fr: 'Marais'}}, {title: {en: 'Marais', fr: 'Distant'}});

        expect(merge).toEqual({values: {...BASE, title: {en: 'Local', fr: 'Distant'}}, conflicts: []});
    });

    it('keeps the local value and reports the remote one when both changed a field', () => {
        expect(mergeWithBase({durationMin: 90}, {durationMin: 150})).toEqual({
            values: {...BASE, durationMin: 90},
            conflicts: [{path: 'durationMin', remoteValue: 150}],
        });
    });

    it('reports no conflict when both made the same change', () => {
        expect(mergeWithBase({durationMin: 90}, {durationMin: 90}).conflicts).toEqual([]);
    });

    it('combines changes to different price tiers', () => {
        const {values} = mergeWithBase({priceTiers: createTiers(4200, 3500)}, {priceTiers: createTiers(4000, 3300)});

        expect(values.priceTiers).toEqual(createTiers(4200, 3300));
    });

    it('reports a price tier that both changed as a whole', () => {
        const {conflicts} = mergeWithBase({priceTiers: createTiers(4200, 3500)}, {priceTiers: createTiers(4500, 3500)});

        expect(conflicts).toEqual([{path: 'priceTiers.0', remoteValue: createTiers(4500)[0]}]);
    });

    it("gives a stop's conflict the index that the stop has after the merge", () => {
        const {conflicts} = mergeWithBase(
            {stops: [STOP_A, {...STOP_B, address: 'Local'}, STOP_C]},
            {stops: [STOP_A, STOP_C, {...STOP_B, address: 'Remote'}]},
        );

        expect(conflicts).toEqual([{path: 'stops.2.address', remoteValue: 'Remote'}]);
    });

    it('applies a local edit to a stop that was moved remotely', () => {
        const editedStop = {...STOP_A, address: 'Local'};

        expect(mergeStops([editedStop, STOP_B, STOP_C], [STOP_B, STOP_C, STOP_A])).toEqual([
            STOP_B,
            STOP_C,
            editedStop,
        ]);
    });

    it('applies a remote edit to a stop that was moved locally', () => {
        const editedStop = {...STOP_A, address: 'Remote'};

        expect(mergeStops([STOP_B, STOP_A, STOP_C], [editedStop, STOP_B, STOP_C])).toEqual([
            STOP_B,
            editedStop,
            STOP_C,
        ]);
    });

    it('keeps the stops that each side added, at their positions', () => {
        const [localStop, remoteStop] = [createStop(null), createStop('d')];

        const stops = mergeStops([STOP_A, localStop, STOP_B, STOP_C], [STOP_A, STOP_B, STOP_C, remoteStop]);

        expect(stops).toEqual([STOP_A, localStop, STOP_B, STOP_C, remoteStop]);
    });

    it('removes the unedited stops that either side removed', () => {
        expect(mergeStops([STOP_A, STOP_B], [STOP_B, STOP_C])).toEqual([STOP_B]);
    });

    it('keeps a locally edited stop that was removed remotely, as a new stop', () => {
        const editedStop = {...STOP_C, address: 'Local'};

        expect(mergeStops([STOP_A, STOP_B, editedStop], [STOP_A, STOP_B])).toEqual([
            STOP_A,
            STOP_B,
            {...editedStop, id: null},
        ]);
    });

    it('keeps a remotely edited stop that was removed locally', () => {
        const editedStop = {...STOP_C, address: 'Remote'};

        expect(mergeStops([STOP_A, STOP_B], [STOP_A, STOP_B, editedStop])).toEqual([STOP_A, STOP_B, editedStop]);
    });
});
