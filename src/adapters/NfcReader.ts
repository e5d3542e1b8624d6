export type NfcAvailability = 'available' | 'disabled' | 'unsupported';

export type StickerScan =
    /** `stickerId` is the tag's NDEF text record, or null when it has none. */
    {status: 'read'; stickerId: string | null} | {status: 'cancelled'} | {status: 'failed'};

export interface NfcReader {
    getAvailability(): Promise<NfcAvailability>;
    /** Never rejects, and always ends its session. iOS shows `prompt` in its sheet; Android shows nothing. */
    scanSticker(prompt: string): Promise<StickerScan>;
    cancelScan(): Promise<void>;
    openSettings(): Promise<void>;
}
