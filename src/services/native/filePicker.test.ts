import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';

import {CameraUnavailableError} from '../types';
import {filePicker} from './filePicker';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));

const pickPdf = () => filePicker.pickDocuments({kind: 'pdf', allowsMultiple: false});

test('rejects a photo when the camera permission is denied', async () => {
  jest.mocked(request).mockResolvedValue('blocked');

  await expect(filePicker.takePhoto()).rejects.toBeInstanceOf(CameraUnavailableError);
});

test('returns null when the gallery is cancelled', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});

  expect(await filePicker.pickPhoto()).toBeNull();
});

test('returns no documents when the picker is cancelled', async () => {
  jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await pickPdf()).toEqual([]);
});

test('replaces the content URI of a document with that of a local copy', async () => {
  const sourceUri = 'content://downloads/7';
  const localUri = 'file:///cache/factura.pdf';
  (pick as jest.Mock).mockResolvedValue([{uri: sourceUri, name: 'factura.pdf'}]);
  jest.mocked(keepLocalCopy).mockResolvedValue([{status: 'success', sourceUri, localUri}]);

  expect(await pickPdf()).toMatchObject([{uri: localUri}]);
});
