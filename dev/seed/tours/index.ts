import type {SampleTour} from '../sampleContent';
import {latinQuarterTour} from './latin-quarter/tour';
import {maraisTour} from './marais/tour';
import {montmartreTour} from './montmartre/tour';
import {montorgueilTour} from './montorgueil/tour';

export const SAMPLE_CITY = 'Paris';
export const SAMPLE_TIMEZONE = 'Europe/Paris';

/** In catalogue order. The positions of routes and stops are © OpenStreetMap contributors. */
export const sampleTours: SampleTour[] = [maraisTour, montorgueilTour, montmartreTour, latinQuarterTour];
