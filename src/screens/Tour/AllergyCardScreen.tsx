import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function AllergyCardScreen(_params: ScreenParams['Tour/AllergyCard']): ReactElement {
    return <LoadingState />;
}
