import {readFileSync} from 'node:fs';
import path from 'node:path';

import {waitFor} from '@testing-library/react-native';

import {getScratchServer} from './scratchServer';

export const CODE_PATTERN = /[A-Z2-9]{5}-[A-Z2-9]{5}/;

/** Waits until the dev server's mail sink has a message to email with subjectPart, and returns its code. */
export function readMailedCode(email: string, subjectPart: string) {
  const mailPath = path.join(getScratchServer().environment.FILE_DIRECTORY, 'mail', `${email}.txt`);
  return waitFor(() => {
    const [, text] = readFileSync(mailPath, 'utf8').split(subjectPart);
    return text.match(CODE_PATTERN)![0];
  });
}
