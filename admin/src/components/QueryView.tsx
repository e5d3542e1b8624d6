import {Alert, Button, Card, CircularProgress, Stack, Typography} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {useI18n} from '../hooks/useI18n';

export function LoadingState(): ReactElement {
    const {translate} = useI18n();
    return (
        <Stack sx={{alignItems: 'center', p: 6}}>
            <CircularProgress aria-label={translate('common.loading')} />
        </Stack>
    );
}

export function EmptyState({title, hint}: {title: string; hint: string}): ReactElement {
    return (
        <Card sx={{px: 3, py: 8, textAlign: 'center'}}>
            <Typography variant="h2" gutterBottom>
                {title}
            </Typography>
            <Typography color="textSecondary">{hint}</Typography>
        </Card>
    );
}

interface QueryViewProps<Data> {
    query: {data: Data | undefined; error: unknown; refetch: () => unknown};
    children: (data: Data) => ReactNode;
}

/** Data that has loaded stays on screen when a refetch fails, because it may back a form. */
export function QueryView<Data>({query, children}: QueryViewProps<Data>): ReactNode {
    const {translate, translateError} = useI18n();
    if (query.data !== undefined) {
        return children(query.data);
    }
    if (!query.error) {
        return <LoadingState />;
    }
    return (
        <Alert
            severity="error"
            action={
                <Button color="inherit" size="small" onClick={() => query.refetch()}>
                    {translate('common.retry')}
                </Button>
            }>
            {translateError(query.error)}
        </Alert>
    );
}
