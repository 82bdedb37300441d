import {AxiosError, type AxiosResponse} from 'axios';

import {convertHttpError, isRejection} from './errors';

function convertResponse(status: number, contentType: string, data: string | ArrayBufferLike) {
  const config = {responseType: typeof data === 'string' ? 'json' : 'arraybuffer'};
  const response = {status, data, config, headers: {'content-type': contentType}};
  return convertHttpError(
    Object.assign(new AxiosError(), {response: response as unknown as AxiosResponse}),
  );
}

test('a 404 page from a proxy is not a rejection by the server', () => {
  expect(isRejection(convertResponse(404, 'text/html', '<h1>Not Found</h1>'))).toBe(false);
});

test('a 413 page from a proxy rejects the file as too large', () => {
  expect(convertResponse(413, 'text/html', '<h1>Too Large</h1>')).toMatchObject({
    code: 'file_too_large',
    isRejection: true,
  });
});

test('the error of a download keeps the accents of its details', () => {
  const body = JSON.stringify({code: 'invalid', details: {name: 'Almacén Ñandú'}});

  const error = convertResponse(422, 'application/json', new TextEncoder().encode(body).buffer);

  expect(error).toMatchObject({details: {name: 'Almacén Ñandú'}});
});
