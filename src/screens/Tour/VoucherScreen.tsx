import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function VoucherScreen(_params: ScreenParams['Tour/Voucher']): ReactElement {
    return <LoadingState />;
}
