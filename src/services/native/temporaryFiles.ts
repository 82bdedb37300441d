import {millisecondsInDay} from 'date-fns/constants';
import BlobUtil from 'react-native-blob-util';
import {v4 as generateUuid, validate as isUuid} from 'uuid';

const {fs} = BlobUtil;

/** Writes a file that deleteExpiredFiles or the system removes later, and returns its URI. */
export async function writeTemporaryFile(name: string, base64Data: string): Promise<string> {
  const directory = `${fs.dirs.CacheDir}/${generateUuid()}`;
  const safeName = name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^\w.-]+/g, '-');
  await fs.mkdir(directory);
  await fs.writeFile(`${directory}/${safeName}`, base64Data, 'base64');
  return `file://${directory}/${safeName}`;
}

/**
 * Deletes the UUID directories of writeTemporaryFile and of the document picker, and the downloads
 * of the PDF viewer. It keeps those of the last day, which a share's recipient may still read.
 */
export async function deleteExpiredFiles(): Promise<void> {
  for (const {filename, path, lastModified} of await fs.lstat(fs.dirs.CacheDir)) {
    // Android reports lastModified as a string.
    const isExpired = Date.now() - Number(lastModified) > millisecondsInDay;
    if (isExpired && (isUuid(filename) || filename.endsWith('.pdf'))) {
      await fs.unlink(path);
    }
  }
}
