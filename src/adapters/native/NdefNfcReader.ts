import {Mutex} from 'async-mutex';
import {Platform} from 'react-native';
import NfcManager, {Ndef, NfcAdapter, NfcError, NfcTech, type TagEvent} from 'react-native-nfc-manager';
import type {NfcAvailability, NfcReader, StickerScan} from '../NfcReader';

/** Once reader mode ends, Android opens its own tag viewer for a sticker that is still in range. */
const READER_MODE_END_DELAY_MS = 2000;

function decodeStickerId(tag: TagEvent | null): string | null {
    const textRecord = tag?.ndefMessage?.find(record => Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_TEXT));
    return textRecord ? Ndef.text.decodePayload(Uint8Array.from(textRecord.payload)) : null;
}

export class NdefNfcReader implements NfcReader {
    /** Held until a session has ended: the library's delayed cleanup would otherwise end the next one. */
    private readonly sessionMutex = new Mutex();
    private cancellationCount = 0;
    private isWaitingForTag = false;

    async getAvailability(): Promise<NfcAvailability> {
        if (!(await NfcManager.isSupported())) {
            return 'unsupported';
        }
        return (await NfcManager.isEnabled()) ? 'available' : 'disabled';
    }

    async scanSticker(prompt: string): Promise<StickerScan> {
        const initialCancellationCount = this.cancellationCount;
        const releaseMutex = await this.sessionMutex.acquire();
        try {
            await NfcManager.start();
            if (this.cancellationCount !== initialCancellationCount) {
                return {status: 'cancelled'};
            }
            await this.waitForTag(prompt);
            return {status: 'read', stickerId: decodeStickerId(await NfcManager.getTag())};
        } catch (error) {
            return {status: error instanceof NfcError.UserCancel ? 'cancelled' : 'failed'};
        } finally {
            void NfcManager.cancelTechnologyRequest({delayMsAndroid: READER_MODE_END_DELAY_MS}).finally(releaseMutex);
        }
    }

    async cancelScan(): Promise<void> {
        this.cancellationCount += 1;
        if (this.isWaitingForTag) {
            await NfcManager.cancelTechnologyRequest({delayMsAndroid: 0});
        }
    }

    async openSettings(): Promise<void> {
        // NFC cannot be switched off on iOS.
        if (Platform.OS === 'android') {
            await NfcManager.goToNfcSetting();
        }
    }

    private async waitForTag(prompt: string): Promise<void> {
        this.isWaitingForTag = true;
        try {
            await NfcManager.requestTechnology(NfcTech.Ndef, {
                alertMessage: prompt,
                isReaderModeEnabled: true,
                readerModeFlags:
                    NfcAdapter.FLAG_READER_NFC_A + NfcAdapter.FLAG_READER_NFC_B + NfcAdapter.FLAG_READER_NFC_V,
            });
        } finally {
            this.isWaitingForTag = false;
        }
    }
}
