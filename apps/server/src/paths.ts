import { fileURLToPath } from 'node:url';

// This file and the bundles in dist/ are both one level below the workspace root.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const ASSETS_DIRECTORY = fileURLToPath(new URL('../assets', import.meta.url));
