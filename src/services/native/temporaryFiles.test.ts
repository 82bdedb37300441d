import {subHours} from 'date-fns';
import BlobUtil from 'react-native-blob-util';

import {deleteExpiredFiles, writeTemporaryFile} from './temporaryFiles';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {CacheDir: '/cache'},
    lstat: jest.fn(),
    mkdir: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const fs = jest.mocked(BlobUtil.fs);

beforeEach(() => jest.clearAllMocks());

test.each([
  {filename: '9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb6d', ageHours: 25, isDeleted: true},
  {filename: '9B1DEB4D-3B7D-4BAD-9BDD-2B0D7B3DCB6D', ageHours: 25, isDeleted: true},
  {filename: 'da39a3ee.pdf', ageHours: 25, isDeleted: true},
  {filename: 'da39a3ee.pdf', ageHours: 23, isDeleted: false},
  {filename: 'image_cache', ageHours: 25, isDeleted: false},
])(
  'deletes $filename after $ageHours hours: $isDeleted',
  async ({filename, ageHours, isDeleted}) => {
    const path = `/cache/${filename}`;
    const lastModified = subHours(Date.now(), ageHours).getTime();
    fs.lstat.mockResolvedValue([{filename, path, lastModified, size: 1, type: 'file'}]);

    await deleteExpiredFiles();

    expect(fs.unlink.mock.calls).toEqual(isDeleted ? [[path]] : []);
  },
);

test('gives a temporary file a name that needs no escaping in a URI', async () => {
  const uri = await writeTemporaryFile('Recibo Acuña 03/2026.pdf', '');

  expect(uri).toMatch(/^file:\/\/\/cache\/[\w-]+\/Recibo-Acuna-03-2026\.pdf$/);
});
