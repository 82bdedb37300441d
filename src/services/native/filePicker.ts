import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';

import {CameraUnavailableError, type FilePicker, type LocalFile} from '../types';

const photoOptions = {
  mediaType: 'photo',
  maxWidth: 4000,
  maxHeight: 4000,
  // The server does not read HEIC. A quality below 1 makes both platforms re-encode it as JPEG.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
} as const;

const documentTypes = {
  pdf: [types.pdf],
  spreadsheet: [types.xlsx, types.csv, types.plainText, types.zip].flat(),
};

export const filePicker: FilePicker = {
  async takePhoto() {
    // On iOS the picker does not report a denial. Android uses the camera app, which needs no permission.
    if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.GRANTED) {
      throw new CameraUnavailableError('camera permission is not granted');
    }
    return readPhoto(await launchCamera(photoOptions));
  },

  async pickPhoto() {
    return readPhoto(await launchImageLibrary(photoOptions));
  },

  async pickDocuments({kind, allowsMultiple}) {
    try {
      const documents = await pick({
        type: documentTypes[kind],
        allowMultiSelection: allowsMultiple,
      });
      return await Promise.all(documents.map(copyDocument));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },
};

function readPhoto(response: ImagePickerResponse): LocalFile | null {
  if (response.errorCode === 'camera_unavailable' || response.errorCode === 'permission') {
    throw new CameraUnavailableError(response.errorCode);
  }
  if (response.errorCode) {
    throw new Error(`image picker failed: ${response.errorMessage}`);
  }
  const asset = response.assets?.[0];
  if (!asset?.uri) {
    return null;
  }
  return {
    uri: asset.uri,
    name: asset.fileName ?? 'photo.jpg',
    contentType: asset.type ?? 'image/jpeg',
  };
}

/** Copies a picked document, because access to its content URI ends with the activity. */
async function copyDocument(document: DocumentPickerResponse): Promise<LocalFile> {
  const name = document.name ?? 'document';
  const [copy] = await keepLocalCopy({
    files: [{uri: document.uri, fileName: name}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`copy picked document: ${copy.copyError}`);
  }
  return {uri: copy.localUri, name, contentType: document.type ?? 'application/octet-stream'};
}
