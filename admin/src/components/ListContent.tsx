import {Button, Card, Stack} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {DataTable, useListContext, type DataTableProps} from 'react-admin';
import {useI18n} from '../hooks/useI18n';
import {EmptyState, QueryView} from './QueryView';

export const ROWS_PER_PAGE = 25;

interface ListContentProps {
    emptyTitle: string;
    emptyHint: string;
    children: ReactNode;
}

/** The loading, error and empty states and the pagination of a `ListBase`. */
export function ListContent({emptyTitle, emptyHint, children}: ListContentProps): ReactElement {
    const {translate} = useI18n();
    const {data, error, refetch, page, setPage, hasPreviousPage, hasNextPage} = useListContext();
    return (
        <QueryView query={{data, error, refetch}}>
            {records => (
                <Stack spacing={2}>
                    {records.length === 0 ? <EmptyState title={emptyTitle} hint={emptyHint} /> : children}
                    {(hasPreviousPage || hasNextPage) && (
                        <Stack direction="row" spacing={1} sx={{justifyContent: 'flex-end'}}>
                            <Button disabled={!hasPreviousPage} onClick={() => setPage(page - 1)}>
                                {translate('common.previousPage')}
                            </Button>
                            <Button disabled={!hasNextPage} onClick={() => setPage(page + 1)}>
                                {translate('common.nextPage')}
                            </Button>
                        </Stack>
                    )}
                </Stack>
            )}
        </QueryView>
    );
}

export function ListTable(props: DataTableProps): ReactElement {
    return (
        <Card sx={{overflowX: 'auto', '& tbody tr:last-child td': {borderBottom: 0}}}>
            <DataTable bulkActionButtons={false} {...props} />
        </Card>
    );
}
