import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function BlogScreen(_params: ScreenParams['Blog/Posts']): ReactElement {
    return <LoadingState />;
}
