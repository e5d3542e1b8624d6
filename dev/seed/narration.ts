import path from 'node:path';
import type {Locale, LocalizedText} from '@miette/domain';
import type {SampleStop} from './sampleContent';

/** Returns null for a quiz stop, which has no narration. */
export function getTranscript(stop: SampleStop): LocalizedText | null {
    if (stop.type === 'quiz') {
        return null;
    }
    const text = stop.type === 'heritage' ? stop.heritage.story : stop.description;
    return {en: `${stop.name.en}. ${text.en}`, fr: `${stop.name.fr}. ${text.fr}`};
}

export function getAudioPath(stop: SampleStop, locale: Locale): string {
    return path.join(__dirname, 'audio', `${stop.slug}.${locale}.mp3`);
}
