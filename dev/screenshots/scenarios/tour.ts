import type {ScenariosByName} from '../Scenario';
import {mapScenarios} from './map';
import {myToursScenarios} from './myTours';
import {stopScenarios} from './stops';

export const tourScenarios: ScenariosByName = {...myToursScenarios, ...mapScenarios, ...stopScenarios};
