import type {AllergenDeclaration, Coordinates, LocalizedText, OpeningRange} from '@miette/domain';
import type {QuizQuestionInput, StopInput, TourInput} from '@miette/domain/operator';

/** The name of a file in `illustrations/` without its extension, and of the photo that may replace it. */
export type ImageName = string;

interface BaseSampleStop extends Coordinates {
    /** Unique among all tours. Names the stop's audio files and its shop's e-mail address. */
    slug: string;
    teaserLabel: LocalizedText;
    name: LocalizedText;
    address: string;
    imageNames: ImageName[];
    weeklyHours: OpeningRange[];
    walkingDirections: LocalizedText;
    description: LocalizedText;
}

export interface SampleFoodStop extends BaseSampleStop {
    type: 'food';
    tastingText: LocalizedText;
    allergens: AllergenDeclaration;
    ratePerPortionCents: number;
}

interface SampleHeritageStop extends BaseSampleStop {
    type: 'heritage';
    heritage: NonNullable<StopInput['heritage']>;
}

interface SampleQuizStop extends BaseSampleStop {
    type: 'quiz';
    quizQuestions: QuizQuestionInput[];
}

export type SampleStop = SampleFoodStop | SampleHeritageStop | SampleQuizStop;

export interface SampleReview {
    authorDisplay: string;
    rating: number;
    text: string;
}

export interface SampleTour extends Omit<TourInput, 'status' | 'city' | 'timezone' | 'galleryIds' | 'stops'> {
    /** Public, so none shows a heritage stop. The first is the cover. */
    galleryImageNames: ImageName[];
    stops: SampleStop[];
    /** Newest first. */
    reviews: SampleReview[];
}

export interface SamplePost {
    /** The bodies are `posts/<slug>.<locale>.md`. */
    slug: string;
    title: LocalizedText;
    coverImageName: ImageName;
}
