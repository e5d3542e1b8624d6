import {lazy, type ReactElement} from 'react';
import {Admin, CustomRoutes, Resource} from 'react-admin';
import {Route} from 'react-router-dom';
import {dataProvider} from './api/dataProvider';
import {queryClient} from './api/queryClient';
import {authProvider} from './auth/authProvider';
import {SignInScreen} from './auth/SignInScreen';
import {AppLayout} from './layout/AppLayout';
import {i18nProvider} from './locales/i18nProvider';
import {AlertsScreen} from './screens/Alerts/AlertsScreen';
import {BookingDetailScreen} from './screens/Bookings/BookingDetailScreen';
import {BookingListScreen} from './screens/Bookings/BookingListScreen';
import {CalendarScreen} from './screens/Calendar/CalendarScreen';
import {DashboardScreen} from './screens/Dashboard/DashboardScreen';
import {MessageListScreen} from './screens/Messages/MessageListScreen';
import {NotFoundScreen} from './screens/NotFoundScreen';
import {PostCreateScreen, PostEditScreen} from './screens/Posts/PostEditor';
import {PostListScreen} from './screens/Posts/PostListScreen';
import {ReviewListScreen} from './screens/Reviews/ReviewListScreen';
import {ShopDetailScreen} from './screens/Shops/ShopDetailScreen';
import {ShopListScreen} from './screens/Shops/ShopListScreen';
import {TourListScreen} from './screens/Tours/TourListScreen';
import {theme} from './styles/theme';

// The tour editor is the only screen that needs MapLibre.
const TourCreateScreen = lazy(async () => ({default: (await import('./screens/Tours/TourEditor')).TourCreateScreen}));
const TourEditScreen = lazy(async () => ({default: (await import('./screens/Tours/TourEditor')).TourEditScreen}));

export function App(): ReactElement {
    return (
        <Admin
            disableTelemetry
            requireAuth
            authProvider={authProvider}
            dataProvider={dataProvider}
            i18nProvider={i18nProvider}
            queryClient={queryClient}
            theme={theme}
            darkTheme={null}
            layout={AppLayout}
            catchAll={NotFoundScreen}
            loginPage={SignInScreen}
            dashboard={DashboardScreen}>
            <Resource name="bookings" list={BookingListScreen} edit={BookingDetailScreen} />
            <Resource name="tours" list={TourListScreen} create={<TourCreateScreen />} edit={<TourEditScreen />} />
            <Resource name="shops" list={ShopListScreen} edit={ShopDetailScreen} />
            <Resource name="reviews" list={ReviewListScreen} />
            <Resource name="messages" list={MessageListScreen} />
            <Resource name="posts" list={PostListScreen} create={PostCreateScreen} edit={PostEditScreen} />
            <CustomRoutes>
                <Route path="/calendar" element={<CalendarScreen />} />
                <Route path="/alerts" element={<AlertsScreen />} />
            </CustomRoutes>
        </Admin>
    );
}
