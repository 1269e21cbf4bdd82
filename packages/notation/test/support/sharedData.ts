import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const root = process.env.SHARED_DATA ?? resolve('../shared/data');

/** Third-party scores and schemas are kept outside the repository; tests that need them skip without them. */
export const hasSharedData = existsSync(root);
export const sharedPath = (...parts) => resolve(root, ...parts);
