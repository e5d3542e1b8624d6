import {Linking} from 'react-native';
import type {LinkOpener} from '../LinkOpener';

export const linkOpener: LinkOpener = {
    async openUrl(url) {
        try {
            await Linking.openURL(url);
            return true;
        } catch {
            return false;
        }
    },
};
