import type {ReactElement} from 'react';
import {LoadingState} from '../../components/StateViews';
import type {ScreenParams} from '../../definitions/screens';

export function LanguageScreen(_params: ScreenParams['Profile/Language']): ReactElement {
    return <LoadingState />;
}
