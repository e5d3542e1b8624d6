import {getStopOpeningState, isShopClosed, listAllergens, type RedemptionMethod, type Stop} from '@miette/domain';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {AnnouncedNotice, ErrorNotice} from '../../../components/Notice';
import {useHasLargeText} from '../../../hooks/useHasLargeText';
import {useServices} from '../../../hooks/useServices';
import {formatAllergens} from '../../../utils/formatAllergens';
import type {StopProps} from '../TourGuard';
import {SwipeControl} from './SwipeControl';
import {useStickerScan, type StickerScanner} from './useStickerScan';

function StickerButton({availability, isScanning, startScan}: StickerScanner): ReactElement | null {
    const {t} = useTranslation();
    const {adapters, backgroundTasks} = useServices();
    const openNfcSettings = (): void => backgroundTasks.trackTask(adapters.nfcReader.openSettings());
    const cancelScan = (): void => backgroundTasks.trackTask(adapters.nfcReader.cancelScan());
    if (isScanning) {
        return <Button variant="outline" label={t('tour.redeem.cancelScan')} onPress={cancelScan} />;
    }
    switch (availability) {
        case 'available':
            return (
                <Button
                    variant="outline"
                    icon="contactless-payment"
                    label={t('tour.redeem.tapSticker')}
                    onPress={startScan}
                />
            );
        case 'disabled':
            return (
                <Button
                    variant="outline"
                    icon="contactless-payment"
                    label={t('tour.redeem.enableNfc')}
                    onPress={openNfcSettings}
                />
            );
        case 'unsupported':
            return null;
    }
}

/** Keeps the allergens in view beside the swipe. At a large text size the tasting's own card is beside it. */
function AllergenSummary({stop}: {stop: Stop}): ReactElement | null {
    const {t} = useTranslation();
    const allergens = listAllergens([stop]);
    if (useHasLargeText() || allergens.length === 0) {
        return null;
    }
    return (
        <AppText variant="caption" style={styles.allergens}>
            {t('tour.redeem.allergenSummary', {allergens: formatAllergens(t, allergens)})}
        </AppText>
    );
}

function ScanMessage({isScanning, scanError}: StickerScanner): ReactElement {
    const {t} = useTranslation();
    return isScanning ? (
        <AnnouncedNotice tone="warning" icon="contactless-payment" message={t('tour.redeem.scanPrompt')} />
    ) : (
        <AnnouncedNotice tone="error" message={scanError && t(`tour.redeem.scanErrors.${scanError}`)} />
    );
}

interface RedeemControlsProps extends StopProps {
    /** Called after the redemption has committed. */
    onRedeemed(redeemedAt: string): void;
}

export function RedeemControls({booking, content, stop, onRedeemed}: RedeemControlsProps): ReactElement {
    const {t} = useTranslation();
    const {adapters, backgroundTasks, progress} = useServices();
    const redemption = useMutation({
        mutationFn: (method: RedemptionMethod) => progress.redeemTasting(booking.id, stop.id, method),
        onSuccess: redeemedAt => onRedeemed(redeemedAt),
    });
    const scanner = useStickerScan(content.stops, stop.id, () => redemption.mutate('nfc'));

    const isShopClosedNow = (): boolean =>
        isShopClosed(getStopOpeningState(stop, booking.tour.timezone, adapters.clock.getNow()));

    async function confirmRedemption(): Promise<void> {
        const isConfirmed = await adapters.dialogs.confirmAction({
            title: t('tour.redeem.confirmTitle'),
            message: t(isShopClosedNow() ? 'tour.redeem.confirmClosedShop' : 'tour.redeem.confirmMessage'),
            confirmLabel: t('tour.redeem.confirm'),
            cancelLabel: t('common.cancel'),
        });
        if (isConfirmed) {
            redemption.mutate('swipe');
        }
    }

    // A redemption at a closed shop forfeits the tasting, but `weeklyHours` may also be outdated.
    function handleSwipe(): void {
        if (isShopClosedNow()) {
            backgroundTasks.trackTask(confirmRedemption());
        } else {
            redemption.mutate('swipe');
        }
    }

    return (
        <>
            <AllergenSummary stop={stop} />
            <ErrorNotice error={redemption.error} />
            <ScanMessage {...scanner} />
            <StickerButton {...scanner} />
            <SwipeControl
                label={t('tour.redeem.swipe')}
                hint={t('tour.redeem.swipeHint')}
                actionLabel={t('tour.redeem.confirm')}
                isDisabled={redemption.isPending}
                onSwipe={handleSwipe}
                onActivate={() => backgroundTasks.trackTask(confirmRedemption())}
            />
        </>
    );
}

const styles = StyleSheet.create({
    allergens: {textAlign: 'center'},
});
