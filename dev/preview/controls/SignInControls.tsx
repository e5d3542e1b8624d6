import {QueryClient, useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {STATUS_PATH, type PreviewStatus} from '../routes';
import {ControlGroup} from './inputs';

const queryClient = new QueryClient();

async function fetchStatus(): Promise<PreviewStatus> {
    return (await fetch(STATUS_PATH)).json();
}

export function SignInControls(): ReactElement {
    const {data: status} = useQuery({queryKey: ['status'], queryFn: fetchStatus, refetchInterval: 1000}, queryClient);
    const newestCode = status?.newestCode;
    return (
        <ControlGroup title="Sign-in">
            {newestCode && (
                <div className="row">
                    <div>
                        <output aria-label="Newest sign-in code">{newestCode.code}</output>
                        <p>Newest code, sent to {newestCode.email}</p>
                    </div>
                    <button onClick={() => navigator.clipboard.writeText(newestCode.code)}>Copy</button>
                </div>
            )}
            <p>{status?.signInHint}</p>
            <div className="buttons">
                {status?.links.map(({label, url}) => (
                    <a key={url} href={url} target="_blank" rel="noreferrer">
                        {label}
                    </a>
                ))}
            </div>
        </ControlGroup>
    );
}
