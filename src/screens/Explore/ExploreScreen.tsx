import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function ExploreScreen(_params: ScreenParams['Explore/Tours']): ReactElement {
    return <LoadingState />;
}
