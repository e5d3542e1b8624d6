import {useEffect, useState} from 'react';

export const EDITOR_TABS = ['details', 'route', 'stops'] as const;
type EditorTab = (typeof EDITOR_TABS)[number];

interface EditorLocation {
    tab: EditorTab;
    stopIndex: number;
    /** The field to scroll to. Without one, the editor scrolls to its top. */
    path?: string;
}

interface EditorNavigation extends EditorLocation {
    showTab: (tab: EditorTab) => void;
    showStop: (stopIndex: number) => void;
    showField: (path: string) => void;
}

function locateField(path: string): EditorLocation {
    const [rootKey, stopIndex] = path.split('.');
    if (rootKey === 'stops') {
        return {tab: 'stops', stopIndex: Number(stopIndex ?? 0), path};
    }
    return {tab: rootKey === 'polyline' ? 'route' : 'details', stopIndex: 0, path};
}

export function useEditorLocation(): EditorNavigation {
    const [location, setLocation] = useState<EditorLocation>({tab: 'details', stopIndex: 0});

    useEffect(() => {
        if (location.path) {
            document
                .querySelector(`[name="${location.path}"], [data-field="${location.path}"]`)
                ?.scrollIntoView({block: 'center'});
        } else {
            window.scrollTo(0, 0);
        }
    }, [location]);

    return {
        ...location,
        showTab: tab => setLocation({tab, stopIndex: location.stopIndex}),
        showStop: stopIndex => setLocation({tab: 'stops', stopIndex}),
        showField: path => setLocation(locateField(path)),
    };
}
