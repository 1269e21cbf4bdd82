export type { Reach } from './plate';
