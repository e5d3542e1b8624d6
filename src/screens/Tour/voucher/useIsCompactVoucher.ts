import {useSafeAreaFrame} from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 800;

/** Whether the voucher needs its smaller layout to show the whole staff block without scrolling. */
export function useIsCompactVoucher(): boolean {
    return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
