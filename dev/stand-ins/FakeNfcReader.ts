import type {NfcAvailability, NfcReader, StickerScan} from '../../src/adapters/NfcReader';

export class FakeNfcReader implements NfcReader {
    availability: NfcAvailability = 'available';
    private resolveScan: ((scan: StickerScan) => void) | null = null;

    get isScanning(): boolean {
        return this.resolveScan !== null;
    }

    async getAvailability(): Promise<NfcAvailability> {
        return this.availability;
    }

    scanSticker(): Promise<StickerScan> {
        return new Promise(resolve => {
            this.resolveScan = resolve;
        });
    }

    async cancelScan(): Promise<void> {
        this.finishScan({status: 'cancelled'});
    }

    /** Acts as if the user had switched NFC on there. */
    async openSettings(): Promise<void> {
        this.availability = 'available';
    }

    /** As on a phone, a sticker is read only during a scan. */
    finishScan(scan: StickerScan): void {
        this.resolveScan?.(scan);
        this.resolveScan = null;
    }
}
