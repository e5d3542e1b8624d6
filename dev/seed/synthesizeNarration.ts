// Rewrites audio/ from the transcripts. Requires espeak-ng and lame: npx tsx dev/seed/synthesizeNarration.ts
import {execFileSync} from 'node:child_process';
import {LOCALES, type Locale} from '@miette/domain';
import {getAudioPath, getTranscript} from './narration';
import {sampleTours} from './tours';

const VOICES: Record<Locale, string> = {en: 'en-gb', fr: 'fr-fr'};
const WORDS_PER_MINUTE = '165';
/** Mono, 24 kbit/s, at 16 kHz: the lowest sample rate that the server accepts. */
const LAME_OPTIONS = ['--quiet', '-m', 'm', '-b', '24', '--resample', '16'];
const MAX_WAV_BYTES = 20_000_000;

/** espeak-ng reads "1605" as a cardinal number and "Henri IV" as "Henri Roman four". */
const PRONUNCIATIONS: Record<Locale, [pattern: RegExp, replacement: string][]> = {
    en: [
        [/\b(1\d)00\b/g, '$1 hundred'],
        [/\b(1\d)0(\d)\b/g, '$1 oh $2'],
        [/\b(1\d)80s\b/g, '$1 eighties'],
        [/\b(1\d)(\d\d)\b/g, '$1 $2'],
        [/François I\b/g, 'François the First'],
        [/\bII\b/g, 'the Second'],
        [/\bIV\b/g, 'the Fourth'],
        [/\bXIII\b/g, 'the Thirteenth'],
        [/\bXV\b/g, 'the Fifteenth'],
    ],
    fr: [
        [/\bIer\b/g, 'premier'],
        [/\bII\b/g, 'deux'],
        [/\bIV\b/g, 'quatre'],
        [/\bXIII\b/g, 'treize'],
        [/\bXV\b/g, 'quinze'],
    ],
};

function synthesizeMp3(transcript: string, locale: Locale, outputPath: string): void {
    const spokenText = PRONUNCIATIONS[locale].reduce(
        (text, [pattern, replacement]) => text.replace(pattern, replacement),
        transcript,
    );
    const wav = execFileSync('espeak-ng', ['-v', VOICES[locale], '-s', WORDS_PER_MINUTE, '--stdin', '--stdout'], {
        input: spokenText,
        maxBuffer: MAX_WAV_BYTES,
    });
    execFileSync('lame', [...LAME_OPTIONS, '-', outputPath], {input: wav});
}

for (const stop of sampleTours.flatMap(tour => tour.stops)) {
    const transcript = getTranscript(stop);
    if (transcript) {
        LOCALES.forEach(locale => synthesizeMp3(transcript[locale], locale, getAudioPath(stop, locale)));
    }
}
