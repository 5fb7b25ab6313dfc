export * from './colors';
export * from './identifyColors';
export * from './illustrationColors';
export * from './layout';
export * from './mapPalettes';
export * from './typography';
