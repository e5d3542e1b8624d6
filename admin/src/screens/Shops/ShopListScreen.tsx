import type {Shop} from '@miette/domain/operator';
import AddIcon from '@mui/icons-material/Add';
import type {ReactElement} from 'react';
import {DataTable, ListBase} from 'react-admin';
import {RecordLink} from '../../components/buttons';
import {DialogButton} from '../../components/DialogButton';
import {ListContent, ListTable, ROWS_PER_PAGE} from '../../components/ListContent';
import {Page} from '../../components/Page';
import {useI18n} from '../../hooks/useI18n';
import {ShopDialog} from './ShopDialog';

const Column = DataTable.Col<Shop>;

export function ShopListScreen(): ReactElement {
    const {translate, formatPrice} = useI18n();
    return (
        <Page
            title={translate('shops.title')}
            actions={
                <DialogButton
                    variant="contained"
                    startIcon={<AddIcon />}
                    renderDialog={closeDialog => <ShopDialog shop={null} onClose={closeDialog} />}>
                    {translate('shops.create')}
                </DialogButton>
            }>
            <ListBase perPage={ROWS_PER_PAGE}>
                <ListContent emptyTitle={translate('shops.emptyTitle')} emptyHint={translate('shops.emptyHint')}>
                    <ListTable rowClick="edit">
                        <Column
                            label={translate('shops.name')}
                            render={shop => <RecordLink path={`/shops/${shop.id}`}>{shop.name}</RecordLink>}
                        />
                        <Column label={translate('common.email')} render={shop => shop.email} />
                        <Column
                            label={translate('shops.rate')}
                            render={shop => formatPrice(shop.ratePerPortionCents)}
                            align="right"
                        />
                    </ListTable>
                </ListContent>
            </ListBase>
        </Page>
    );
}
