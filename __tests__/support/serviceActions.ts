import type {Stop} from '@miette/domain';
import {jwtDecode} from 'jwt-decode';
import {createHmac} from 'node:crypto';
import type {Services} from '../../src/services/createServices';
import {createPaidBooking, type BookingOptions} from './customers';
import type {FakePhone} from './FakePhone';
import {launchServices} from './launchServices';
import {JWT_SECRET, type TestServer} from './testServer';

const SECONDS_PER_DAY = 86_400;

/** Returns a downloaded booking and the running services, `app`, of its customer's phone. */
export async function launchWithBooking(server: TestServer, options?: BookingOptions) {
    const paid = await createPaidBooking(server, options);
    return {...paid, app: await launchServices(paid.phone)};
}

export async function launchWithStartedBooking(server: TestServer, options?: BookingOptions) {
    const launched = await launchWithBooking(server, options);
    await launched.app.progress.startTour(launched.bookingId);
    await launched.app.backgroundTasks.waitUntilIdle();
    return launched;
}

export async function completeStops({progress}: Services, bookingId: string, stops: Stop[]) {
    for (const stop of stops) {
        await progress.recordStopOpened(bookingId, stop.id);
        if (stop.type === 'food') {
            await progress.redeemTasting(bookingId, stop.id, 'swipe');
        } else if (stop.type === 'quiz') {
            await progress.saveQuizScore(bookingId, stop.id, 2);
        } else {
            await progress.markVisited(bookingId, stop.id);
        }
    }
}

export async function reconnectPhone(phone: FakePhone, {backgroundTasks}: Services) {
    phone.network.setMode('offline');
    await backgroundTasks.waitUntilIdle();
    phone.network.setMode('online');
    await backgroundTasks.waitUntilIdle();
}

export async function enterForeground(phone: FakePhone, {backgroundTasks}: Services) {
    phone.appLifecycle.setForeground(true);
    await backgroundTasks.waitUntilIdle();
}

export async function signInWithCode(server: TestServer, {auth}: Services, email: string) {
    await auth.requestCode(email);
    await auth.signInWithCode({email, code: await server.process.readSignInCode(email)});
}

/** Replaces the phone's token with the one that the server would have issued `ageDays` days ago. */
export async function backdateToken({tokenStore}: FakePhone, ageDays: number) {
    const token = (await tokenStore.getToken())!;
    const {iat, exp, ...claims} = jwtDecode<{iat: number; exp: number}>(token);
    const ageSec = ageDays * SECONDS_PER_DAY;
    const payload = Buffer.from(JSON.stringify({...claims, iat: iat - ageSec, exp: exp - ageSec}));
    const signedPart = `${token.split('.')[0]}.${payload.toString('base64url')}`;
    await tokenStore.setToken(
        `${signedPart}.${createHmac('sha256', JWT_SECRET).update(signedPart).digest('base64url')}`,
    );
}
