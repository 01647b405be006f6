import { fileURLToPath } from 'node:url';
import { build } from 'vite';

export const PREVIEW_DIRECTORY = fileURLToPath(
  new URL('../../apps/mobile/dev/preview', import.meta.url)
);

export default async function buildPreview() {
  await build({ root: PREVIEW_DIRECTORY, logLevel: 'error' });
}
