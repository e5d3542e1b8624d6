import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function AllergiesScreen(_params: ScreenParams['Profile/Allergies']): ReactElement {
    return <LoadingState />;
}
