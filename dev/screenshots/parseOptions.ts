import {LOCALES, localeSchema} from '@miette/domain';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {PHONE_SIZES, type PhoneSizeName} from '../preview/PreviewPhone';

const SIZE_NAMES = Object.keys(PHONE_SIZES) as PhoneSizeName[];

const optionsSchema = z
    .object({
        name: z.array(z.string()).default(['']),
        locale: z.array(localeSchema).default([...LOCALES]),
        size: z.array(z.enum(SIZE_NAMES)).default(SIZE_NAMES),
        output: z.string().default('screenshots'),
        'large-text': z.boolean().default(false),
        'pixel-ratio': z.coerce.number().min(1).max(3).default(1),
        concurrency: z.coerce.number().int().min(1).max(16).default(2),
    })
    .transform(values => ({
        nameFilters: values.name,
        locales: values.locale,
        sizeNames: values.size,
        outputDirectory: values.output,
        hasLargeText: values['large-text'],
        pixelRatio: values['pixel-ratio'],
        concurrency: values.concurrency,
    }));
export type ScreenshotOptions = z.infer<typeof optionsSchema>;

export function parseOptions(args: string[]): ScreenshotOptions {
    const {values} = parseArgs({
        args,
        options: {
            name: {type: 'string', multiple: true},
            locale: {type: 'string', multiple: true},
            size: {type: 'string', multiple: true},
            output: {type: 'string'},
            'large-text': {type: 'boolean'},
            'pixel-ratio': {type: 'string'},
            concurrency: {type: 'string'},
        },
    });
    const {data, error} = optionsSchema.safeParse(values);
    if (error) {
        throw new Error(error.issues.map(({path, message}) => `--${String(path[0])}: ${message}`).join('\n'));
    }
    return data;
}
