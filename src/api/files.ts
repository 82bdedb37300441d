import {useQuery} from '@tanstack/react-query';

import type {LocalFile} from '../services/types';
import {useServices, useWorkspace} from '../store/contexts';
import {ApiClient, createHttpTransport} from './client';
import type {RecordQuery} from './queries';
import type {RequestOf, RequestParts, Route, Schemas} from './types';

/** Signed URLs expire, so one is neither kept nor replaced under a viewer that has loaded it. */
export function useFileLinkQuery(key: string): RecordQuery<Schemas['FileLink']> {
  const {api} = useWorkspace();
  return useQuery({
    queryKey: ['/files/{key}', key],
    queryFn: () => api.get('/files/{key}', {path: {key}}),
    staleTime: 'static',
    gcTime: 0,
  });
}

type FileUpload = (file: LocalFile, onProgress?: (fraction: number) => void) => Promise<string>;

/** Returns a function that uploads a file and resolves to its file_key. */
export function useFileUpload(): FileUpload {
  const {api} = useWorkspace();
  const {fileStorage} = useServices();
  return async (file, onProgress) =>
    (await api.uploadFile(await fileStorage.createUploadForm(file), onProgress)).file_key;
}

/** Returns a function that downloads a generated file, such as a PDF, and opens the share sheet. */
export function useDownloadShare<R extends Route<'get'>>(
  route: R,
): (request: RequestOf<'get', R>, fileName: string) => Promise<void> {
  const {api} = useWorkspace();
  const {shareSheet} = useServices();
  return async (request, fileName) =>
    shareSheet.shareFile(await api.downloadFile(route, request as RequestParts, fileName));
}

/** Returns a function that opens the share sheet with a stored file. */
export function useStoredFileShare(): (key: string) => Promise<void> {
  const {api} = useWorkspace();
  const {shareSheet} = useServices();
  return async key => {
    const link = await api.get('/files/{key}', {path: {key}});
    // The URL may belong to S3, which must not receive the session's token.
    const file = await new ApiClient(createHttpTransport(link.url)).downloadFile('', {}, link.name);
    await shareSheet.shareFile(file);
  };
}
