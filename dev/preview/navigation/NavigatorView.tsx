import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import blogIconUrl from '../../../assets/icons/blog@3x.png?url';
import closeIconUrl from '../../../assets/icons/close@3x.png?url';
import exploreIconUrl from '../../../assets/icons/explore@3x.png?url';
import myToursIconUrl from '../../../assets/icons/my-tours@3x.png?url';
import profileIconUrl from '../../../assets/icons/profile@3x.png?url';
import type {NavigationLabels} from '../../../src/adapters/Navigator';
import {TAB_IDS, type TabId} from '../../../src/definitions/screens';
import {findVisibleScreen, type BrowserNavigator, type StackScreen} from './BrowserNavigator';

const TAB_ICON_URLS: Record<TabId, string> = {
    explore: exploreIconUrl,
    myTours: myToursIconUrl,
    blog: blogIconUrl,
    profile: profileIconUrl,
};

interface BarProps {
    navigator: BrowserNavigator;
    labels: NavigationLabels;
    screen: StackScreen;
}

function isTabRoot({componentId, stackId}: StackScreen): boolean {
    return componentId === stackId;
}

function TintedIcon({url}: {url: string}): ReactElement {
    return <span className="tinted-icon" style={{maskImage: `url("${url}")`}} />;
}

function TopBar({navigator, labels, screen}: BarProps): ReactElement {
    const {screens, titlesByComponentId} = useStore(navigator.state);
    const isPushed = screens.find(({stackId}) => stackId === screen.stackId) !== screen;
    return (
        <header className="top-bar">
            {isPushed && (
                <button aria-label={labels.back} onClick={() => navigator.popScreen(screen.componentId)}>
                    <MaterialDesignIcons name="chevron-left" size={36} color="currentColor" />
                </button>
            )}
            {!isPushed && !isTabRoot(screen) && (
                <button aria-label={labels.close} onClick={() => navigator.dismissModal(screen.componentId)}>
                    <TintedIcon url={closeIconUrl} />
                </button>
            )}
            <h1>{titlesByComponentId[screen.componentId]}</h1>
        </header>
    );
}

function TabBar({navigator, labels, screen}: BarProps): ReactElement {
    return (
        <div className="tab-bar" role="tablist">
            {TAB_IDS.map(tabId => (
                <button
                    key={tabId}
                    role="tab"
                    aria-selected={tabId === screen.stackId}
                    onClick={() => navigator.selectTab(tabId)}>
                    <TintedIcon url={TAB_ICON_URLS[tabId]} />
                    {labels.tabs[tabId]}
                </button>
            ))}
        </div>
    );
}

/** A covered screen stays mounted and keeps its scroll position. */
export function NavigatorView({navigator}: {navigator: BrowserNavigator}): ReactElement[] | null {
    const {detachedStackIds, labels, screens} = useStore(navigator.state);
    const visibleScreen = useStore(navigator.state, findVisibleScreen);
    if (!labels) {
        return null;
    }
    const mountedScreens = screens.filter(({stackId}) => !detachedStackIds.includes(stackId));
    return mountedScreens.map(screen => (
        <section
            key={screen.componentId}
            className={screen.isFullScreen ? 'screen full-screen' : 'screen'}
            data-screen-id={screen.screenId}
            inert={screen !== visibleScreen}>
            {!screen.isFullScreen && <TopBar navigator={navigator} labels={labels} screen={screen} />}
            <div className="screen-content">{screen.element}</div>
            {isTabRoot(screen) && <TabBar navigator={navigator} labels={labels} screen={screen} />}
        </section>
    ));
}
