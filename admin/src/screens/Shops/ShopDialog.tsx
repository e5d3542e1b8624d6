import {shopInputSchema, type Shop, type ShopInput} from '@miette/domain/operator';
import {Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {useDataProvider} from 'react-admin';
import {EuroInput} from '../../forms/EuroInput';
import {FormDialog} from '../../forms/FormDialog';
import {StringInput} from '../../forms/StringInput';
import {useSchemaForm} from '../../forms/useSchemaForm';
import {useReportSuccess} from '../../hooks/useAction';
import {useI18n} from '../../hooks/useI18n';

interface ShopDialogProps {
    /** Null creates a shop. */
    shop: Shop | null;
    onSaved?: (shopId: string) => Promise<void>;
    onClose: () => void;
}

export function ShopDialog({shop, onSaved, onClose}: ShopDialogProps): ReactElement {
    const {translate} = useI18n();
    const dataProvider = useDataProvider();
    const reportSuccess = useReportSuccess();
    const form = useSchemaForm(shopInputSchema, shop ?? {name: '', email: '', ratePerPortionCents: NaN});

    async function saveShop(data: ShopInput): Promise<void> {
        const result = shop
            ? await dataProvider.update<Shop>('shops', {id: shop.id, data, previousData: shop})
            : await dataProvider.create<Shop, Shop>('shops', {data});
        await onSaved?.(result.data.id);
        reportSuccess('common.saved');
    }

    return (
        <FormDialog
            title={translate(shop ? 'shops.edit' : 'shops.create')}
            submitLabel={translate('common.save')}
            form={form}
            onSubmit={saveShop}
            onClose={onClose}>
            <Typography>{translate('shops.noticeHint')}</Typography>
            <StringInput source="name" label={translate('shops.name')} autoFocus />
            <StringInput source="email" type="email" label={translate('common.email')} />
            <EuroInput
                source="ratePerPortionCents"
                label={translate('shops.rate')}
                hint={translate('shops.rateHint')}
            />
        </FormDialog>
    );
}
