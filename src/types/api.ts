import type { components } from './api.generated';

type Schemas = components['schemas'];

export type PackManifest = Schemas['PackManifest'];
export type PackFile = Schemas['PackFile'];
export type PackCounts = Schemas['PackCounts'];
export type DailyFeed = Schemas['DailyFeed'];
export type DailySighting = Schemas['DailySighting'];
export type Observation = Schemas['Observation'];
export type ObservationPage = Schemas['ObservationPage'];
export type PlantMatch = Schemas['PlantMatch'];
