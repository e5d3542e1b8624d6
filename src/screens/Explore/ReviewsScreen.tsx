import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function ReviewsScreen(_params: ScreenParams['Explore/Reviews']): ReactElement {
    return <LoadingState />;
}
