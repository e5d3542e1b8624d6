import type {
    AllergenDeclaration,
    Locale,
    LocalizedText,
    OpeningRange,
    QuizQuestion,
    Stop,
    StopType,
} from '@miette/domain';
import {EntitySchema} from 'typeorm';
import {allowNull, DATETIME, DOUBLE, INTEGER, JSON_VALUE, PRIMARY_STRING, STRING} from './columns';

export interface StopRecord {
    id: string;
    tourId: string;
    order: number;
    type: StopType;
    teaserLabel: LocalizedText;
    name: LocalizedText;
    lat: number | null;
    lng: number | null;
    address: string;
    description: LocalizedText;
    walkingDirections: LocalizedText;
    photoIds: string[];
    audioIds: Record<Locale, string | null>;
    transcript: LocalizedText | null;
    weeklyHours: OpeningRange[];
    shopId: string | null;
    tastingText: LocalizedText | null;
    allergens: AllergenDeclaration | null;
    stickerId: string | null;
    heritage: Stop['heritage'];
    quizQuestions: QuizQuestion[];
    /** The first `contentVersion` of the tour that has this stop. */
    firstContentVersion: number;
    /** The last `contentVersion` that has this stop. Null unless `archivedAt` is set. */
    lastContentVersion: number | null;
    archivedAt: Date | null;
}

export const StopEntity = new EntitySchema<StopRecord>({
    name: 'stops',
    columns: {
        id: PRIMARY_STRING,
        tourId: STRING,
        order: INTEGER,
        type: STRING,
        teaserLabel: JSON_VALUE,
        name: JSON_VALUE,
        lat: allowNull(DOUBLE),
        lng: allowNull(DOUBLE),
        address: STRING,
        description: JSON_VALUE,
        walkingDirections: JSON_VALUE,
        photoIds: JSON_VALUE,
        audioIds: JSON_VALUE,
        transcript: allowNull(JSON_VALUE),
        weeklyHours: JSON_VALUE,
        shopId: allowNull(STRING),
        tastingText: allowNull(JSON_VALUE),
        // Stored as text: the drivers disagree on parsing a JSON column whose value is a string, here 'none'.
        allergens: allowNull({type: 'simple-json'}),
        stickerId: allowNull(STRING),
        heritage: allowNull(JSON_VALUE),
        quizQuestions: JSON_VALUE,
        firstContentVersion: INTEGER,
        lastContentVersion: allowNull(INTEGER),
        archivedAt: allowNull(DATETIME),
    },
});
