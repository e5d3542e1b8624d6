import {matchSticker, type Stop} from '@miette/domain';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {NfcAvailability} from '../../../adapters/NfcReader';
import {useIsScreenVisible} from '../../../hooks/useNavigation';
import {useServices} from '../../../hooks/useServices';

type ScanError = 'other_stop' | 'unknown' | 'failed';

export interface StickerScanner {
    availability: NfcAvailability;
    isScanning: boolean;
    scanError: ScanError | null;
    startScan(): void;
}

/** Calls `onMatch` when the sticker of the stop with `stopId` is read. */
export function useStickerScan(stops: Stop[], stopId: string, onMatch: () => void): StickerScanner {
    const {t} = useTranslation();
    const {adapters, backgroundTasks} = useServices();
    const {nfcReader} = adapters;
    const isVisible = useIsScreenVisible();
    // The query runs again when the app returns to the foreground, as it does from Android's NFC settings.
    const availability = useQuery({queryKey: ['nfcAvailability'], queryFn: () => nfcReader.getAvailability()});

    async function scanSticker(): Promise<ScanError | null> {
        const result = await nfcReader.scanSticker(t('tour.redeem.scanPrompt'));
        if (result.status !== 'read') {
            return result.status === 'failed' ? 'failed' : null;
        }
        const match = matchSticker(stops, stopId, result.stickerId);
        if (match !== 'current_stop') {
            return match;
        }
        onMatch();
        return null;
    }
    const scan = useMutation({mutationFn: scanSticker});

    // Android scans without a system sheet, so the customer can leave this screen during a scan.
    useEffect(() => {
        if (isVisible) {
            return () => backgroundTasks.trackTask(nfcReader.cancelScan());
        }
    }, [backgroundTasks, isVisible, nfcReader]);

    return {
        availability: availability.data ?? 'unsupported',
        isScanning: scan.isPending,
        scanError: scan.data ?? null,
        startScan: scan.mutate,
    };
}
