// Runs as a child process, because a process's time zone cannot be changed from inside Jest.
import {addDays, calculateClosesAt, getLocalDate, getOpeningState, getWeekday} from '../../src';
import {createRanges, createSchedule} from './schedules';

const TIMEZONE = 'Europe/Paris';
const tour = {openTime: '10:00', closeTime: '18:00', timezone: TIMEZONE};
const schedule = createSchedule(createRanges([0], '09:00-13:00', '16:00-02:00'));

console.log(
    JSON.stringify({
        deviceOffsetMin: new Date('2027-01-08T00:00:00Z').getTimezoneOffset(),
        dates: ['2027-01-08T05:00:00Z', '2027-01-08T20:00:00Z'].map(instant => getLocalDate(instant, TIMEZONE)),
        weekday: getWeekday('2027-01-10'),
        nextDate: addDays('2027-03-14', 1),
        closingInstants: ['2027-03-28', '2027-10-31'].map(date => calculateClosesAt(tour, date)),
        openingStates: [
            '2027-03-28T11:30:00Z',
            '2027-10-31T11:30:00Z',
            '2027-11-01T00:30:00Z',
            '2027-11-01T05:00:00Z',
        ].map(instant => getOpeningState(schedule, TIMEZONE, new Date(instant))),
    }),
);
