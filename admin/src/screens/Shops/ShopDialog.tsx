import {shopInputSchema, type Shop, type ShopInput} from '@miette/domain/operator';
import {Typography} from '@mui/material';
import {omit} from 'es-toolkit';
import type {ReactElement} from 'react';
import {ConflictDialog} from '../../forms/ConflictDialog';
import {EuroInput} from '../../forms/EuroInput';
import {FormDialog} from '../../forms/FormDialog';
import {StringInput} from '../../forms/StringInput';
import {useRecordEditor} from '../../forms/useRecordEditor';
import {useSchemaForm} from '../../forms/useSchemaForm';
import {useI18n} from '../../hooks/useI18n';
import {useReportSuccess} from '../../hooks/useReportSuccess';
import type {MessageKey} from '../../locales/i18nProvider';

const EMPTY_SHOP: ShopInput = {name: '', email: '', ratePerPortionCents: NaN};

const FIELD_LABEL_KEYS: Record<string, MessageKey> = {
    name: 'shops.name',
    email: 'common.email',
    ratePerPortionCents: 'shops.rate',
};

function convertToFormValues(shop: Shop): ShopInput {
    return omit(shop, ['id', 'revision']);
}

interface ShopDialogProps {
    /** Null creates a shop. */
    shop: Shop | null;
    onSaved?: (shopId: string) => Promise<void>;
    onClose: () => void;
}

export function ShopDialog({shop, onSaved, onClose}: ShopDialogProps): ReactElement {
    const {translate, formatPrice} = useI18n();
    const reportSuccess = useReportSuccess();
    const form = useSchemaForm(shopInputSchema, shop ? convertToFormValues(shop) : EMPTY_SHOP);
    const editor = useRecordEditor({resource: 'shops', initialRecord: shop, form, convertToFormValues});

    async function saveShop(input: ShopInput): Promise<void> {
        const {id} = await editor.saveRecord(input);
        await onSaved?.(id);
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
            <ConflictDialog
                conflicts={editor.conflicts}
                describeField={path => translate(FIELD_LABEL_KEYS[path])}
                describeValue={value => (typeof value === 'number' ? formatPrice(value) : String(value))}
                onResolve={editor.dismissConflict}
            />
        </FormDialog>
    );
}
