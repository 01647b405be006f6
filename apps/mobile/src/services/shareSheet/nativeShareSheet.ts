import Share from 'react-native-share';
import type { ShareSheet } from './ShareSheet';

/** On Android, `res/xml/share_download_paths.xml` must list the directory of the file. */
export const nativeShareSheet: ShareSheet = {
  async shareFile({ uri, fileName, mime }) {
    await Share.open({ url: uri, type: mime, subject: fileName, failOnCancel: false });
  },
};
