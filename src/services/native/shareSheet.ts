import {fromByteArray} from 'base64-js';
import Share from 'react-native-share';

import type {ShareSheet} from '../types';
import {writeTemporaryFile} from './temporaryFiles';

export const shareSheet: ShareSheet = {
  async shareFile({name, contentType, data}) {
    const url = await writeTemporaryFile(name, fromByteArray(new Uint8Array(data)));
    await Share.open({url, type: contentType, failOnCancel: false});
  },

  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
};
