import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function PostScreen(_params: ScreenParams['Blog/Post']): ReactElement {
    return <LoadingState />;
}
