import type {ComponentType, ReactElement} from 'react';
import type {ScreenInstanceProps} from '../adapters/Navigator';
import {ScreenProviders} from '../components/ScreenProviders';
import type {ScreenId, ScreenParams} from '../definitions/screens';
import type {Services} from '../services/createServices';
import {BlogScreen} from './Blog/BlogScreen';
import {PostScreen} from './Blog/PostScreen';
import {BookingScreen} from './Booking/BookingScreen';
import {ConfirmationScreen} from './Booking/ConfirmationScreen';
import {PaymentScreen} from './Booking/PaymentScreen';
import {ExploreScreen} from './Explore/ExploreScreen';
import {ReviewsScreen} from './Explore/ReviewsScreen';
import {TourDetailScreen} from './Explore/TourDetailScreen';
import {BookingDetailScreen} from './MyTours/BookingDetailScreen';
import {MyToursScreen} from './MyTours/MyToursScreen';
import {AboutScreen} from './Profile/AboutScreen';
import {AllergiesScreen} from './Profile/AllergiesScreen';
import {ContactScreen} from './Profile/ContactScreen';
import {DownloadsScreen} from './Profile/DownloadsScreen';
import {LanguageScreen} from './Profile/LanguageScreen';
import {PasskeysScreen} from './Profile/PasskeysScreen';
import {ProfileScreen} from './Profile/ProfileScreen';
import {SignInScreen} from './SignIn/SignInScreen';
import {AllergyCardScreen} from './Tour/AllergyCardScreen';
import {HelpScreen} from './Tour/HelpScreen';
import {QuizScreen} from './Tour/QuizScreen';
import {StopDetailScreen} from './Tour/StopDetailScreen';
import {StopsScreen} from './Tour/StopsScreen';
import {TourCompleteScreen} from './Tour/TourCompleteScreen';
import {TourMapScreen} from './Tour/TourMapScreen';
import {VoucherScreen} from './Tour/VoucherScreen';

/** Metro inlines each import where it is used, so a screen's module is evaluated only when its loader is called. */
const SCREEN_LOADERS: {[Id in ScreenId]: () => ComponentType<ScreenParams[Id]>} = {
    'Explore/Tours': () => ExploreScreen,
    'Explore/TourDetail': () => TourDetailScreen,
    'Explore/Reviews': () => ReviewsScreen,
    'Booking/Form': () => BookingScreen,
    'Booking/Payment': () => PaymentScreen,
    'Booking/Confirmation': () => ConfirmationScreen,
    'SignIn/Form': () => SignInScreen,
    'MyTours/Bookings': () => MyToursScreen,
    'MyTours/BookingDetail': () => BookingDetailScreen,
    'Tour/Map': () => TourMapScreen,
    'Tour/Stops': () => StopsScreen,
    'Tour/StopDetail': () => StopDetailScreen,
    'Tour/Quiz': () => QuizScreen,
    'Tour/Voucher': () => VoucherScreen,
    'Tour/Help': () => HelpScreen,
    'Tour/AllergyCard': () => AllergyCardScreen,
    'Tour/Complete': () => TourCompleteScreen,
    'Blog/Posts': () => BlogScreen,
    'Blog/Post': () => PostScreen,
    'Profile/Settings': () => ProfileScreen,
    'Profile/Language': () => LanguageScreen,
    'Profile/Allergies': () => AllergiesScreen,
    'Profile/Passkeys': () => PasskeysScreen,
    'Profile/Downloads': () => DownloadsScreen,
    'Profile/Contact': () => ContactScreen,
    'Profile/About': () => AboutScreen,
};

function registerScreen<Id extends ScreenId>(services: Services, screenId: Id): void {
    services.adapters.navigator.registerScreen(screenId, () => {
        const ScreenComponent: ComponentType<ScreenParams[Id]> = SCREEN_LOADERS[screenId]();
        return function ScreenRoot({componentId, params}: ScreenInstanceProps<Id>): ReactElement {
            return (
                <ScreenProviders services={services} componentId={componentId}>
                    <ScreenComponent {...params} />
                </ScreenProviders>
            );
        };
    });
}

export function registerScreens(services: Services): void {
    for (const screenId of Object.keys(SCREEN_LOADERS) as ScreenId[]) {
        registerScreen(services, screenId);
    }
}
