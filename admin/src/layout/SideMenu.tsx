import ArticleIcon from '@mui/icons-material/ArticleOutlined';
import CalendarIcon from '@mui/icons-material/CalendarMonthOutlined';
import TicketIcon from '@mui/icons-material/ConfirmationNumberOutlined';
import LogoutIcon from '@mui/icons-material/Logout';
import MailIcon from '@mui/icons-material/MailOutline';
import RouteIcon from '@mui/icons-material/RouteOutlined';
import DashboardIcon from '@mui/icons-material/SpaceDashboardOutlined';
import StarIcon from '@mui/icons-material/StarOutline';
import ShopIcon from '@mui/icons-material/StorefrontOutlined';
import WarningIcon from '@mui/icons-material/WarningAmber';
import {Button, ListItemButton, ListItemText, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {useLogout} from 'react-admin';
import {NavLink} from 'react-router-dom';
import {useSessionStore} from '../auth/sessionStore';
import {useUnsavedChangesGuard} from '../forms/unsavedChangesStore';
import {useI18n} from '../hooks/useI18n';
import {LanguageButton} from './LanguageButton';
import {Logo} from './Logo';

const MENU_ITEMS = [
    {path: '/', labelKey: 'dashboard.title', Icon: DashboardIcon},
    {path: '/bookings', labelKey: 'bookings.title', Icon: TicketIcon},
    {path: '/calendar', labelKey: 'calendar.title', Icon: CalendarIcon},
    {path: '/tours', labelKey: 'tours.title', Icon: RouteIcon},
    {path: '/shops', labelKey: 'shops.title', Icon: ShopIcon},
    {path: '/reviews', labelKey: 'reviews.title', Icon: StarIcon},
    {path: '/messages', labelKey: 'messages.title', Icon: MailIcon},
    {path: '/posts', labelKey: 'posts.title', Icon: ArticleIcon},
    {path: '/alerts', labelKey: 'alerts.title', Icon: WarningIcon},
] as const;

export function SideMenu(): ReactElement {
    const {translate} = useI18n();
    const email = useSessionStore(state => state.session?.user.email);
    const logOut = useUnsavedChangesGuard(useLogout());
    return (
        <Stack
            spacing={2}
            sx={{position: {lg: 'sticky'}, top: 0, height: {lg: '100vh'}, width: {lg: 232}, p: 2, overflowY: 'auto'}}>
            <Logo size={44} />
            <Stack
                component="nav"
                direction={{xs: 'row', lg: 'column'}}
                spacing={0.5}
                sx={{overflowX: 'auto', flexShrink: 0}}>
                {MENU_ITEMS.map(({path, labelKey, Icon}) => (
                    <ListItemButton
                        key={path}
                        component={NavLink}
                        to={path}
                        sx={{
                            flex: 'none',
                            gap: 1.5,
                            px: 1.5,
                            borderRadius: 1.5,
                            '&.active': {bgcolor: 'background.default', color: 'primary.main'},
                        }}>
                        <Icon fontSize="small" />
                        <ListItemText primary={translate(labelKey)} />
                    </ListItemButton>
                ))}
            </Stack>
            <Stack
                direction={{xs: 'row', lg: 'column'}}
                sx={{mt: 'auto', alignItems: {xs: 'center', lg: 'flex-start'}}}>
                <Typography variant="body2" noWrap title={email} sx={{p: 1, maxWidth: '100%'}}>
                    {email}
                </Typography>
                <LanguageButton />
                <Button color="inherit" startIcon={<LogoutIcon />} onClick={logOut}>
                    {translate('signIn.signOut')}
                </Button>
            </Stack>
        </Stack>
    );
}
