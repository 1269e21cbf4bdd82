export * from './tokens';
export * from './useColors';
