import {OptionsModalPresentationStyle, type Layout, type LayoutRoot, type Options} from 'react-native-navigation';
import blogIcon from '../../../assets/icons/blog.png';
import closeIcon from '../../../assets/icons/close.png';
import exploreIcon from '../../../assets/icons/explore.png';
import myToursIcon from '../../../assets/icons/my-tours.png';
import profileIcon from '../../../assets/icons/profile.png';
import {TAB_IDS, TAB_ROOT_SCREENS, type ScreenId, type TabId} from '../../definitions/screens';
import {colors, serifFontFamily} from '../../styles/theme';
import type {ModalOptions, NavigationLabels} from '../Navigator';

export const BOTTOM_TABS_ID = 'bottomTabs';
export const CLOSE_BUTTON_ID = 'close';

const TAB_ICONS: Record<TabId, number> = {
    explore: exploreIcon,
    myTours: myToursIcon,
    blog: blogIcon,
    profile: profileIcon,
};

export function getStackId(tabId: TabId): string {
    return `${tabId}Stack`;
}

export function createDefaultOptions(labels: NavigationLabels): Options {
    return {
        layout: {
            orientation: ['portrait'],
            backgroundColor: colors.background,
            componentBackgroundColor: colors.background,
        },
        statusBar: {style: 'dark', backgroundColor: colors.background},
        navigationBar: {backgroundColor: colors.card},
        hardwareBackButton: {bottomTabsOnPress: 'first'},
        modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
        topBar: {
            background: {color: colors.background},
            noBorder: true,
            elevation: 0,
            title: {color: colors.text, fontFamily: serifFontFamily, fontWeight: 'bold'},
            backButton: {
                color: colors.primary,
                displayMode: 'minimal',
                accessibilityLabel: labels.back,
                testID: 'back',
            },
        },
        bottomTabs: {
            backgroundColor: colors.card,
            // The default is true on iOS 26, where the tabs would cover the end of a list.
            drawBehind: false,
            titleDisplayMode: 'alwaysShow',
            tabsAttachMode: 'onSwitchToTab',
        },
        bottomTab: {
            iconColor: colors.secondaryText,
            textColor: colors.secondaryText,
            selectedIconColor: colors.primary,
            selectedTextColor: colors.primary,
        },
        // A screen sets its title when it first renders.
        animations: {setRoot: {waitForRender: true}, push: {waitForRender: true}, showModal: {waitForRender: true}},
    };
}

export function createTabsLayout(labels: NavigationLabels): LayoutRoot {
    const children = TAB_IDS.map(tabId => ({
        stack: {
            id: getStackId(tabId),
            children: [{component: {id: tabId, name: TAB_ROOT_SCREENS[tabId], passProps: {params: {}}}}],
            options: {bottomTab: {text: labels.tabs[tabId], icon: TAB_ICONS[tabId], testID: `tab.${tabId}`}},
        },
    }));
    return {root: {bottomTabs: {id: BOTTOM_TABS_ID, children}}};
}

/** Every screen but a tab's root hides the tabs, which leaves the bottom edge to its primary action. */
export function createScreenLayout(screenId: ScreenId, passProps: object, options: Options = {}): Layout {
    return {component: {name: screenId, passProps, options: {bottomTabs: {visible: false}, ...options}}};
}

export function createModalOptions(closeLabel: string, {isFullScreen}: ModalOptions = {}): Options {
    if (isFullScreen) {
        return {
            topBar: {visible: false},
            hardwareBackButton: {dismissModalOnPress: false},
            statusBar: {style: 'light', drawBehind: true, backgroundColor: 'transparent'},
        };
    }
    const closeButton = {
        id: CLOSE_BUTTON_ID,
        testID: CLOSE_BUTTON_ID,
        icon: closeIcon,
        color: colors.primary,
        accessibilityLabel: closeLabel,
    };
    return {topBar: {leftButtons: [closeButton]}};
}
