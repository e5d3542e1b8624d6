import {z} from 'zod';
import {idSchema, latitudeSchema, longitudeSchema} from './common';
import {stopSchema} from './stop';

/** Points are `[lat, lng]`, the reverse of GeoJSON. */
export const polylineSchema = z.array(z.tuple([latitudeSchema, longitudeSchema]));
export type Polyline = z.infer<typeof polylineSchema>;

export const routePathSchema = z.object({tourId: idSchema, polyline: polylineSchema});

/** `url` is percent-encoded and relative to the API's address; `sha256` is lower-case hexadecimal. */
export const manifestFileSchema = z.object({url: z.string(), sizeBytes: z.int(), sha256: z.string()});
export type ManifestFile = z.infer<typeof manifestFileSchema>;

export const mapManifestSchema = z.object({
    /** Changes when any file of the map changes. Usable as a directory name. */
    version: z.string().regex(/^[a-z0-9-]+$/),
    /** The directory that holds `style.json`, without a trailing slash, such as `/maps/paris`. */
    baseUrl: z.string(),
    /** `path` is relative to that directory and is not percent-encoded. */
    files: z.array(manifestFileSchema.extend({path: z.string()})),
});
export type MapManifest = z.infer<typeof mapManifestSchema>;

/** Response of `GET /bookings/:id/content`. */
export const tourContentSchema = z.object({
    tourId: idSchema,
    contentVersion: z.int(),
    stops: z.array(stopSchema),
    route: routePathSchema,
    /** The cover and every photo and audio file of `stops`. */
    media: z.array(manifestFileSchema),
    /** Null when `MAP_DIR` has no directory for the tour's city. */
    map: mapManifestSchema.nullable(),
});
export type TourContent = z.infer<typeof tourContentSchema>;

/** The part of a city's `style.json` that the app reads; MapLibre reads the rest. */
export const mapStyleSchema = z.looseObject({
    sources: z.record(z.string(), z.looseObject({attribution: z.string().optional()})),
});
export type MapStyle = z.infer<typeof mapStyleSchema>;
