// A phone's app is no website.
import type { Website } from './contract';

export const website: Website | null = null;
