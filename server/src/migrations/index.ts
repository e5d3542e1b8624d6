import {CreateAccounts1799380000000} from './1799380000000-CreateAccounts';
import {CreateCatalogue1799380100000} from './1799380100000-CreateCatalogue';
import {CreateBookings1799380200000} from './1799380200000-CreateBookings';
import {CreateMessagingAndJobs1799380300000} from './1799380300000-CreateMessagingAndJobs';

export const MIGRATIONS = [
    CreateAccounts1799380000000,
    CreateCatalogue1799380100000,
    CreateBookings1799380200000,
    CreateMessagingAndJobs1799380300000,
];
