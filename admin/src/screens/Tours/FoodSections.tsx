import {shopSchema} from '@miette/domain/operator';
import CopyIcon from '@mui/icons-material/ContentCopy';
import {Alert, Box, Button, Stack, TextField, Typography} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {useNotify} from 'react-admin';
import {useFormContext, useFormState, useWatch} from 'react-hook-form';
import {DialogButton} from '../../components/DialogButton';
import {QueryView} from '../../components/QueryView';
import {Section} from '../../components/Section';
import {ChoiceInput} from '../../forms/ChoiceInput';
import {TranslatedInput} from '../../forms/StringInput';
import {useI18n} from '../../hooks/useI18n';
import {useAllItems} from '../../hooks/useOperatorQuery';
import {ShopDialog} from '../Shops/ShopDialog';
import {AllergensInput} from './AllergensInput';
import type {TourFormValues} from './tourFormValues';

const STICKER_STEPS = ['open', 'write', 'lock'] as const;

interface StopPathProps {
    path: `stops.${number}`;
}

function ShopInput({path}: StopPathProps): ReactElement {
    const {translate} = useI18n();
    const {setValue} = useFormContext<TourFormValues>();
    const shopsQuery = useAllItems(shopSchema, 'shops');

    async function selectCreatedShop(shopId: string): Promise<void> {
        await shopsQuery.refetch();
        setValue(`${path}.shopId`, shopId, {shouldDirty: true});
    }

    return (
        <QueryView query={shopsQuery}>
            {shops => (
                <Stack direction="row" spacing={2} sx={{alignItems: 'flex-start'}}>
                    <ChoiceInput
                        source={`${path}.shopId`}
                        label={translate('tours.fields.shopId')}
                        hint={translate('tours.hints.shop')}
                        choices={shops.map(shop => ({value: shop.id, label: shop.name}))}
                    />
                    <DialogButton
                        renderDialog={closeDialog => (
                            <ShopDialog shop={null} onSaved={selectCreatedShop} onClose={closeDialog} />
                        )}>
                        {translate('shops.create')}
                    </DialogButton>
                </Stack>
            )}
        </QueryView>
    );
}

/** The stop keeps its other fields, and the previous shop's allergens would pass validation. */
function ShopReplacementAlert({path}: StopPathProps): ReactNode {
    const {translate} = useI18n();
    const {id, shopId} = useWatch<TourFormValues, typeof path>({name: path});
    const savedShopId = useFormState<TourFormValues>().defaultValues?.stops?.find(stop => stop?.id === id)?.shopId;
    if (!savedShopId || savedShopId === shopId) {
        return null;
    }
    return <Alert severity="warning">{translate('tours.shopReplaced')}</Alert>;
}

function StickerInstructions({stickerId}: {stickerId: string}): ReactElement {
    const {translate} = useI18n();
    const notify = useNotify();

    async function copyStickerId(): Promise<void> {
        try {
            await navigator.clipboard.writeText(stickerId);
            notify('tours.sticker.copied', {type: 'success'});
        } catch {
            notify('tours.sticker.copyFailed', {type: 'warning'});
        }
    }

    return (
        <>
            <Stack direction="row" spacing={2}>
                <TextField
                    label={translate('tours.sticker.code')}
                    value={stickerId}
                    onFocus={event => event.target.select()}
                    slotProps={{input: {readOnly: true, sx: {fontFamily: 'monospace'}}}}
                />
                <Button variant="outlined" startIcon={<CopyIcon />} onClick={copyStickerId}>
                    {translate('tours.sticker.copy')}
                </Button>
            </Stack>
            <Box component="ol" sx={{m: 0, pl: 2.5, typography: 'body2', lineHeight: 1.7}}>
                {STICKER_STEPS.map(step => (
                    <li key={step}>{translate(`tours.sticker.steps.${step}`)}</li>
                ))}
            </Box>
        </>
    );
}

export function FoodSections({path}: StopPathProps): ReactElement {
    const {translate} = useI18n();
    const stickerId = useWatch<TourFormValues, `${typeof path}.stickerId`>({name: `${path}.stickerId`});
    return (
        <>
            <Section title={translate('tours.stopTypes.food')}>
                <ShopInput path={path} />
                <ShopReplacementAlert path={path} />
                <TranslatedInput
                    source={`${path}.tastingText`}
                    label={translate('tours.fields.tastingText')}
                    hint={translate('tours.hints.tastingText')}
                    minRows={2}
                />
            </Section>
            <Section title={translate('tours.fields.allergens')} hint={translate('tours.hints.allergens')}>
                <AllergensInput source={`${path}.allergens`} />
            </Section>
            <Section title={translate('tours.sticker.title')} hint={translate('tours.sticker.hint')}>
                {stickerId ? (
                    <StickerInstructions stickerId={stickerId} />
                ) : (
                    <Typography>{translate('tours.sticker.notSaved')}</Typography>
                )}
            </Section>
        </>
    );
}
