import {shopSchema} from '@miette/domain/operator';
import type {ReactElement} from 'react';
import {useParams} from 'react-router-dom';
import {Columns} from '../../components/Columns';
import {DeleteRecordButton} from '../../components/DeleteRecordButton';
import {DialogButton} from '../../components/DialogButton';
import {Page} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {useI18n} from '../../hooks/useI18n';
import {useOperatorQuery} from '../../hooks/useOperatorQuery';
import {ClosuresSection} from './ClosuresSection';
import {ShopDialog} from './ShopDialog';
import {StatementSection} from './StatementSection';

export function ShopDetailScreen(): ReactElement {
    const {translate, formatPrice} = useI18n();
    const query = useOperatorQuery(shopSchema, `/shops/${useParams().id}`);
    return (
        <QueryView query={query}>
            {shop => (
                <Page
                    title={shop.name}
                    subtitle={translate('shops.subtitle', {
                        email: shop.email,
                        rate: formatPrice(shop.ratePerPortionCents),
                    })}
                    backPath="/shops"
                    actions={
                        <>
                            <DeleteRecordButton resource="shops" id={shop.id} name={shop.name} />
                            <DialogButton
                                renderDialog={closeDialog => <ShopDialog shop={shop} onClose={closeDialog} />}>
                                {translate('shops.edit')}
                            </DialogButton>
                        </>
                    }>
                    <Columns template="3fr 2fr" gap={3}>
                        <StatementSection shopId={shop.id} />
                        <ClosuresSection shopId={shop.id} />
                    </Columns>
                </Page>
            )}
        </QueryView>
    );
}
