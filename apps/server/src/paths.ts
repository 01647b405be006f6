import { fileURLToPath } from 'node:url';

// This file and the bundles in dist/ are both one level below the workspace root.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
