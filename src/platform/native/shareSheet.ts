import Share from 'react-native-share';

import type { ShareSheet } from '@/platform/files';

import { convertPathToUrl } from './externalFile';

export const shareSheet: ShareSheet = {
  async shareFile({ path, mimeType }) {
    await Share.open({ url: convertPathToUrl(path), type: mimeType, failOnCancel: false });
  },
};
