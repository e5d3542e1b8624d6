import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function DownloadsScreen(_params: ScreenParams['Profile/Downloads']): ReactElement {
    return <LoadingState />;
}
