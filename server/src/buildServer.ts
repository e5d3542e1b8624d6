import fastifyRateLimit from '@fastify/rate-limit';
import {fastify, type FastifyBaseLogger} from 'fastify';
import {serializerCompiler, validatorCompiler, type ZodTypeProvider} from 'fastify-type-provider-zod';
import type {Services} from './createServices';
import type {ApiServer} from './http/ApiServer';
import {requireOperatorSession, requireSession} from './http/authentication';
import {sendError, sendNotFound} from './http/errorHandler';
import {serveOpenApi} from './http/openApi';
import {limitRequestRate} from './http/rateLimit';
import {addApiSecurityHeaders} from './http/securityHeaders';
import {serveBackOffice, serveMediaAndMaps} from './http/staticFiles';
import {registerAccountRoutes} from './modules/account/accountRoutes';
import {registerPasskeyRoutes} from './modules/auth/passkeyRoutes';
import {registerSessionRoutes} from './modules/auth/sessionRoutes';
import {registerSignInRoutes} from './modules/auth/signInRoutes';
import {registerWellKnownRoutes} from './modules/auth/wellKnownRoutes';
import {registerBlogRoutes} from './modules/blog/blogRoutes';
import {registerBookingRoutes} from './modules/bookings/bookingRoutes';
import {registerContactRoutes} from './modules/contact/contactRoutes';
import {registerHealthRoutes} from './modules/health/healthRoutes';
import {registerOperatorRoutes} from './modules/operator';
import {registerWebhookRoutes} from './modules/payments/webhookRoutes';
import {registerProgressRoutes} from './modules/progress/progressRoutes';
import {registerOwnReviewRoutes, registerPublicReviewRoutes} from './modules/reviews/reviewRoutes';
import {registerCatalogueRoutes} from './modules/tours/tourRoutes';

const BODY_LIMIT_BYTES = 100_000;
/** Holds a tour whose every text has its maximum length. */
const OPERATOR_BODY_LIMIT_BYTES = 8_000_000;
const REQUEST_TIMEOUT_MS = 120_000;

async function registerUnlimitedScope(scope: ApiServer, services: Services): Promise<void> {
    registerHealthRoutes(scope, services);
    registerWellKnownRoutes(scope, services);
    registerCatalogueRoutes(scope, services);
    await serveMediaAndMaps(scope, services.config);
}

function registerPublicScope(scope: ApiServer, services: Services): void {
    limitRequestRate(scope, services.config.RATE_LIMIT_PER_MINUTE);
    registerPublicReviewRoutes(scope, services);
    registerBlogRoutes(scope, services);
}

function registerSignInScope(scope: ApiServer, services: Services): void {
    limitRequestRate(scope, services.config.SIGN_IN_RATE_LIMIT_PER_MINUTE);
    registerSignInRoutes(scope, services);
}

function registerCustomerScope(scope: ApiServer, services: Services): void {
    limitRequestRate(scope, services.config.RATE_LIMIT_PER_MINUTE);
    requireSession(scope, services.sessions);
    registerSessionRoutes(scope, services);
    registerPasskeyRoutes(scope, services);
    registerAccountRoutes(scope, services);
    registerBookingRoutes(scope, services);
    registerProgressRoutes(scope, services);
    registerOwnReviewRoutes(scope, services);
    registerContactRoutes(scope, services);
}

async function registerOperatorScope(scope: ApiServer, services: Services): Promise<void> {
    limitRequestRate(scope, services.config.RATE_LIMIT_PER_MINUTE);
    requireOperatorSession(scope, services.sessions);
    scope.addHook('onRoute', route => {
        route.bodyLimit ??= OPERATOR_BODY_LIMIT_BYTES;
    });
    // This process shows an operator's change at once; the others do when their entries expire.
    scope.addHook('onSend', async request => {
        if (request.method !== 'GET' && request.caller?.sessionKind === 'operator') {
            services.catalogueCache.clearEntries();
        }
    });
    await registerOperatorRoutes(scope, services);
}

/** Each scope is a Fastify plugin, so its hooks and parsers apply to its own routes only. */
async function registerApi(api: ApiServer, services: Services): Promise<void> {
    addApiSecurityHeaders(api);
    await api.register(fastifyRateLimit, {global: false});
    await serveOpenApi(api);
    await api.register(async (scope: ApiServer) => registerUnlimitedScope(scope, services));
    await api.register(async (scope: ApiServer) => registerPublicScope(scope, services));
    await api.register(async (scope: ApiServer) => registerSignInScope(scope, services));
    await api.register(async (scope: ApiServer) => registerWebhookRoutes(scope, services));
    await api.register(async (scope: ApiServer) => registerCustomerScope(scope, services));
    await api.register(async (scope: ApiServer) => registerOperatorScope(scope, services), {prefix: '/operator'});
}

/** Returns a server that does not listen yet. Its plugins load on `listen`, `ready` or `inject`. */
export function buildServer(services: Services): ApiServer {
    const loggerInstance: FastifyBaseLogger = services.logger;
    const {TRUSTED_PROXIES} = services.config;
    const server = fastify({
        loggerInstance,
        trustProxy: TRUSTED_PROXIES.length > 0 && TRUSTED_PROXIES,
        bodyLimit: BODY_LIMIT_BYTES,
        requestTimeout: REQUEST_TIMEOUT_MS,
        frameworkErrors: sendError,
    }).withTypeProvider<ZodTypeProvider>();
    server.setValidatorCompiler(validatorCompiler);
    // Serialising through a zod schema strips the fields that it does not declare.
    server.setSerializerCompiler(serializerCompiler);
    server.setErrorHandler(sendError);
    server.setNotFoundHandler(sendNotFound);
    // `close` ends only the connections that are idle at that moment. This ends the others after their response.
    server.addHook('preClose', async () => {
        server.server.keepAliveTimeout = 1;
    });
    server.register(async (scope: ApiServer) => registerApi(scope, services));
    server.register(async (scope: ApiServer) => serveBackOffice(scope, services.config));
    return server;
}
