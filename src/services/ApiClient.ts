import * as domain from '@miette/domain';
import type {z} from 'zod';
import type {HttpRequest} from '../adapters/HttpTransport';
import {
    assertNoContent,
    createResponseError,
    parseBody,
    parseSuccess,
    type HttpClient,
    type HttpResponse,
    type RequestOptions,
} from './HttpClient';
import type {SessionStore} from './SessionStore';

function appendCursor(path: string, cursor: string | null): string {
    return cursor === null ? path : `${path}${path.includes('?') ? '&' : '?'}cursor=${encodeURIComponent(cursor)}`;
}

/** One method for each route. Responses are validated, and failures reject with an `AppError`. */
export class ApiClient {
    constructor(
        private readonly http: HttpClient,
        private readonly session: SessionStore,
    ) {}

    listTours(): Promise<domain.Tour[]> {
        return this.getPublic('/tours', domain.tourListSchema);
    }

    getTour(tourId: string): Promise<domain.TourDetail> {
        return this.getPublic(`/tours/${tourId}`, domain.tourDetailSchema);
    }

    listAvailability(tourId: string): Promise<domain.Availability[]> {
        return this.getPublic(`/tours/${tourId}/availability`, domain.availabilityListSchema);
    }

    listReviews(tourId: string, cursor: string | null): Promise<domain.Page<domain.PublicReview>> {
        return this.getPublic(appendCursor(`/tours/${tourId}/reviews`, cursor), domain.reviewPageSchema);
    }

    listPosts(locale: domain.Locale, cursor: string | null): Promise<domain.Page<domain.BlogPostSummary>> {
        return this.getPublic(appendCursor(`/posts?locale=${locale}`, cursor), domain.blogPageSchema);
    }

    getPost(postId: string): Promise<domain.BlogPost> {
        return this.getPublic(`/posts/${postId}`, domain.blogPostSchema);
    }

    listCredits(): Promise<string[]> {
        return this.getPublic('/credits', domain.creditListSchema);
    }

    getMapStyle(map: domain.MapManifest): Promise<domain.MapStyle> {
        return this.getPublic(`${map.baseUrl}/${domain.MAP_STYLE_FILE_NAME}`, domain.mapStyleSchema);
    }

    async requestCode(body: domain.CodeRequest): Promise<void> {
        assertNoContent(await this.http.sendRequest('POST', '/auth/code/request', {body}));
    }

    async verifyCode(body: domain.CodeVerification): Promise<domain.Session> {
        return parseSuccess(await this.http.sendRequest('POST', '/auth/code/verify', {body}), domain.sessionSchema);
    }

    async getPasskeyRequestOptions(): Promise<domain.PasskeyRequestOptions> {
        const response = await this.http.sendRequest('POST', '/auth/passkey/sign-in/options');
        return parseSuccess(response, domain.passkeyRequestOptionsSchema);
    }

    async verifyPasskey(body: domain.PasskeyAssertion): Promise<domain.Session> {
        const response = await this.http.sendRequest('POST', '/auth/passkey/sign-in/verify', {body});
        return parseSuccess(response, domain.sessionSchema);
    }

    async getPasskeyCreationOptions(): Promise<domain.PasskeyCreationOptions> {
        const response = await this.sendWithToken('POST', '/auth/passkey/register/options');
        return parseSuccess(response, domain.passkeyCreationOptionsSchema);
    }

    async registerPasskey(body: domain.PasskeyRegistration): Promise<domain.Passkey> {
        const response = await this.sendWithToken('POST', '/auth/passkey/register/verify', {body});
        return parseSuccess(response, domain.passkeySchema);
    }

    async listPasskeys(): Promise<domain.Passkey[]> {
        return parseSuccess(await this.sendWithToken('GET', '/me/passkeys'), domain.passkeyListSchema);
    }

    async deletePasskey(passkeyId: string): Promise<void> {
        assertNoContent(await this.sendWithToken('DELETE', `/me/passkeys/${passkeyId}`));
    }

    async renewToken(): Promise<domain.Session> {
        return parseSuccess(await this.sendWithToken('POST', '/auth/token/renew'), domain.sessionSchema);
    }

    async revokeSession(): Promise<void> {
        assertNoContent(await this.sendWithToken('POST', '/auth/sign-out'));
    }

    async updateUser(body: domain.UserUpdate): Promise<domain.User> {
        return parseSuccess(await this.sendWithToken('PATCH', '/me', {body}), domain.userSchema);
    }

    async deleteUser(): Promise<void> {
        assertNoContent(await this.sendWithToken('DELETE', '/me'));
    }

    async createBooking(body: domain.BookingRequest, idempotencyKey: string): Promise<domain.BookingPayment> {
        const response = await this.sendWithToken('POST', '/bookings', {body, idempotencyKey});
        return parseSuccess(response, domain.bookingPaymentSchema);
    }

    async resumePayment(bookingId: string): Promise<domain.BookingPayment> {
        const response = await this.sendWithToken('POST', `/bookings/${bookingId}/payment`);
        return parseSuccess(response, domain.bookingPaymentSchema);
    }

    async listBookings(cursor: string | null): Promise<domain.Page<domain.Booking>> {
        return parseSuccess(
            await this.sendWithToken('GET', appendCursor('/bookings', cursor)),
            domain.bookingPageSchema,
        );
    }

    async getBooking(bookingId: string): Promise<domain.Booking> {
        return parseSuccess(await this.sendWithToken('GET', `/bookings/${bookingId}`), domain.bookingSchema);
    }

    async getContent(bookingId: string): Promise<domain.TourContent> {
        return parseSuccess(
            await this.sendWithToken('GET', `/bookings/${bookingId}/content`),
            domain.tourContentSchema,
        );
    }

    /** A 409 also carries the canonical progress, so it resolves like a 200. */
    async syncProgress(body: domain.SyncRequest): Promise<domain.SyncResponse> {
        const response = await this.sendWithToken('POST', '/progress/sync', {body});
        return response.status === domain.ERROR_STATUS.redemption_conflict
            ? parseBody(response, domain.syncResponseSchema)
            : parseSuccess(response, domain.syncResponseSchema);
    }

    async createReview(body: domain.ReviewRequest): Promise<domain.OwnReview> {
        return parseSuccess(await this.sendWithToken('POST', '/reviews', {body}), domain.ownReviewSchema);
    }

    async createContactMessage(body: domain.ContactRequest, idempotencyKey: string): Promise<void> {
        assertNoContent(await this.sendWithToken('POST', '/contact', {body, idempotencyKey}));
    }

    private async getPublic<Body>(path: string, schema: z.ZodType<Body>): Promise<Body> {
        return parseSuccess(await this.http.sendRequest('GET', path), schema);
    }

    /** Rejects with `user_changed` when the response arrives after its user has signed out. */
    private async sendWithToken(
        method: HttpRequest['method'],
        path: string,
        options?: RequestOptions,
    ): Promise<HttpResponse> {
        const userId = this.session.getUserId();
        const {token} = this.session.state.getState();
        const response = await this.http.sendRequest(method, path, {...options, token});
        this.session.assertSignedIn(userId);
        if (response.status === domain.ERROR_STATUS.unauthorized) {
            // This throws `invalid_response` for the 401 of a captive portal, which says nothing about the token.
            const error = createResponseError(response);
            this.session.discardToken(token);
            throw error;
        }
        return response;
    }
}
