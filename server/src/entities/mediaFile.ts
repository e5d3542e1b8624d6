import {EntitySchema} from 'typeorm';
import {allowNull, DATETIME, INTEGER, PRIMARY_STRING, STRING} from './columns';

export type MediaKind = 'photo' | 'audio';

export interface MediaFileRecord {
    id: string;
    kind: MediaKind;
    /** `/media/` followed by the random name of the file under `MEDIA_DIR`. */
    url: string;
    sizeBytes: number;
    sha256: string;
    credit: string | null;
    createdAt: Date;
}

export const MediaFileEntity = new EntitySchema<MediaFileRecord>({
    name: 'media_files',
    columns: {
        id: PRIMARY_STRING,
        kind: STRING,
        url: STRING,
        sizeBytes: INTEGER,
        sha256: STRING,
        credit: allowNull(STRING),
        createdAt: DATETIME,
    },
});
