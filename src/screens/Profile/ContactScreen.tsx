import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function ContactScreen(_params: ScreenParams['Profile/Contact']): ReactElement {
    return <LoadingState />;
}
