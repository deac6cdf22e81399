export * from './colors';
export * from './grid';
export * from './type';
