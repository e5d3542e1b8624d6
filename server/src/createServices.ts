import type {Transporter} from 'nodemailer';
import type {Logger} from 'pino';
import type Stripe from 'stripe';
import type {DataSource} from 'typeorm';
import type {Clock} from './Clock';
import type {Config} from './config';
import {ResponseCache} from './http/ResponseCache';
import {AccountService} from './modules/account/AccountService';
import {PasskeyService} from './modules/auth/PasskeyService';
import {createRelyingParty} from './modules/auth/relyingParty';
import {SessionService} from './modules/auth/SessionService';
import {SignInCodeService} from './modules/auth/SignInCodeService';
import {BlogService} from './modules/blog/BlogService';
import {BookingService} from './modules/bookings/BookingService';
import {CheckoutService} from './modules/bookings/CheckoutService';
import {ContentService} from './modules/bookings/ContentService';
import {ContactService} from './modules/contact/ContactService';
import {Mailer} from './modules/email/Mailer';
import {Outbox} from './modules/email/Outbox';
import {MapService} from './modules/maps/MapService';
import {MediaService} from './modules/media/MediaService';
import {PaymentService} from './modules/payments/PaymentService';
import {RefundService} from './modules/payments/RefundService';
import {StripeGateway} from './modules/payments/StripeGateway';
import {ProgressService} from './modules/progress/ProgressService';
import {ReviewService} from './modules/reviews/ReviewService';
import {CatalogueService} from './modules/tours/CatalogueService';
import {TourEditor} from './modules/tours/TourEditor';

/** What an entry point hands in. */
export interface Dependencies {
    config: Config;
    dataSource: DataSource;
    stripe: Stripe;
    mailTransport: Transporter;
    clock: Clock;
    logger: Logger;
}

export interface Services extends Pick<Dependencies, 'config' | 'dataSource' | 'clock' | 'logger'> {
    accounts: AccountService;
    blog: BlogService;
    bookings: BookingService;
    catalogue: CatalogueService;
    catalogueCache: ResponseCache;
    checkout: CheckoutService;
    contact: ContactService;
    content: ContentService;
    maps: MapService;
    media: MediaService;
    outbox: Outbox;
    passkeys: PasskeyService;
    payments: PaymentService;
    progress: ProgressService;
    refunds: RefundService;
    reviews: ReviewService;
    sessions: SessionService;
    signInCodes: SignInCodeService;
    stripeGateway: StripeGateway;
    tourEditor: TourEditor;
}

export function createServices({config, dataSource, stripe, mailTransport, clock, logger}: Dependencies): Services {
    const mailer = new Mailer(mailTransport, config.MAIL_FROM);
    const outbox = new Outbox(dataSource, clock, mailer, logger);
    const maps = new MapService(config.MAP_DIR);
    const media = new MediaService(dataSource, clock, config.MEDIA_DIR);
    const stripeGateway = new StripeGateway(stripe, config.STRIPE_WEBHOOK_SECRET);
    const refunds = new RefundService(dataSource, clock, stripeGateway, outbox, logger);
    const payments = new PaymentService(dataSource, clock, stripeGateway, refunds, outbox, logger);
    const reviews = new ReviewService(dataSource, clock);
    return {
        config,
        dataSource,
        clock,
        logger,
        accounts: new AccountService(dataSource, clock, reviews),
        blog: new BlogService(dataSource, clock, media),
        bookings: new BookingService(dataSource, clock, payments),
        catalogue: new CatalogueService(dataSource, clock, media),
        catalogueCache: new ResponseCache(),
        checkout: new CheckoutService(dataSource, clock, payments),
        contact: new ContactService(dataSource, clock),
        content: new ContentService(dataSource, media, maps),
        maps,
        media,
        outbox,
        passkeys: new PasskeyService(dataSource, clock, createRelyingParty(config)),
        payments,
        progress: new ProgressService(dataSource, clock),
        refunds,
        reviews,
        sessions: new SessionService(dataSource, config),
        signInCodes: new SignInCodeService(dataSource, mailer, config.SIGN_IN_CODE_SECRET),
        stripeGateway,
        tourEditor: new TourEditor(dataSource, clock, media, outbox),
    };
}
