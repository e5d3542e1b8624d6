import {shopClosureSchema, type ShopClosure} from '@miette/domain/operator';
import {Divider, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {sendOperatorRequest} from '../../api/apiClient';
import {ActionButton} from '../../components/buttons';
import {DialogButton} from '../../components/DialogButton';
import {QueryView} from '../../components/QueryView';
import {Section} from '../../components/Section';
import {OpeningChangeDialog} from '../../forms/OpeningChangeDialog';
import {useI18n} from '../../hooks/useI18n';
import {useOperatorQuery} from '../../hooks/useOperatorQuery';
import {DayBookings} from '../Bookings/DayBookings';

function ClosureRow({shopId, closure}: {shopId: string; closure: ShopClosure}): ReactElement {
    const {translate, formatLongDate} = useI18n();
    const change = {startDate: closure.date, endDate: closure.date, isOpen: true};
    return (
        <Stack spacing={1}>
            <Stack direction="row" sx={{alignItems: 'center', justifyContent: 'space-between'}}>
                <Typography variant="h3">{formatLongDate(closure.date)}</Typography>
                <ActionButton
                    sendRequest={() => sendOperatorRequest('PUT', `/shops/${shopId}/closures`, change)}
                    successKey="common.saved">
                    {translate('shops.closures.reopen')}
                </ActionButton>
            </Stack>
            {closure.bookingCount > 0 && <DayBookings filter={{shopId, date: closure.date}} isClosed />}
        </Stack>
    );
}

export function ClosuresSection({shopId}: {shopId: string}): ReactElement {
    const {translate} = useI18n();
    const path = `/shops/${shopId}/closures`;
    const query = useOperatorQuery(shopClosureSchema.array(), path);
    return (
        <Section
            title={translate('shops.closures.title')}
            actions={
                <DialogButton
                    renderDialog={closeDialog => (
                        <OpeningChangeDialog
                            path={path}
                            hint={translate('shops.closures.hint')}
                            initialDate=""
                            onClose={closeDialog}
                        />
                    )}>
                    {translate('shops.closures.add')}
                </DialogButton>
            }>
            <QueryView query={query}>
                {closures => (
                    <Stack spacing={1} divider={<Divider />}>
                        {closures.length === 0 && (
                            <Typography color="textSecondary">{translate('shops.closures.empty')}</Typography>
                        )}
                        {closures.map(closure => (
                            <ClosureRow key={closure.date} shopId={shopId} closure={closure} />
                        ))}
                    </Stack>
                )}
            </QueryView>
        </Section>
    );
}
