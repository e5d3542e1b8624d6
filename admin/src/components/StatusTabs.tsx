import {Tab, Tabs} from '@mui/material';
import type {ReactElement} from 'react';
import {useListContext} from 'react-admin';

/** Sets the `status` filter of a `ListBase`. The first tab is the server's default. */
export function StatusTabs({tabs}: {tabs: {status: string; label: string}[]}): ReactElement {
    const {filterValues, setFilters} = useListContext();
    return (
        <Tabs value={filterValues.status ?? tabs[0].status} onChange={(_event, status) => setFilters({status})}>
            {tabs.map(({status, label}) => (
                <Tab key={status} value={status} label={label} />
            ))}
        </Tabs>
    );
}
