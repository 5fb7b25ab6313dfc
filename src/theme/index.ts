export * from './colors';
export * from './layout';
export * from './mapPalettes';
export * from './typography';
