import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function AboutScreen(_params: ScreenParams['Profile/About']): ReactElement {
    return <LoadingState />;
}
