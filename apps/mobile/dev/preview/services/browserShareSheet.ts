import type { ShareSheet } from '@/services/shareSheet/ShareSheet';

/** Saves the file as a browser download. */
export const browserShareSheet: ShareSheet = {
  async shareFile({ uri, fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};
