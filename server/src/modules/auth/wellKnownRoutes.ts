import type {Services} from '../../createServices';
import type {ApiServer} from '../../http/ApiServer';

/** The files with which iOS and Android check that the app may use the passkeys of `PASSKEY_RP_ID`. */
export function registerWellKnownRoutes(scope: ApiServer, {config}: Services): void {
    const androidStatement = {
        relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
        target: {
            namespace: 'android_app',
            package_name: config.ANDROID_PACKAGE_NAME,
            sha256_cert_fingerprints: config.ANDROID_CERT_FINGERPRINTS,
        },
    };

    scope.get('/.well-known/apple-app-site-association', {schema: {summary: 'List the associated iOS apps'}}, () => ({
        webcredentials: {apps: config.IOS_APP_IDS},
    }));

    scope.get('/.well-known/assetlinks.json', {schema: {summary: 'List the associated Android apps'}}, () =>
        config.ANDROID_CERT_FINGERPRINTS.length > 0 ? [androidStatement] : [],
    );
}
