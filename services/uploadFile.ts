// Uploads a local file with expo-file-system's native task, which reports progress; `fetch` does not.
import { File, UploadType } from 'expo-file-system';
import type { Files } from './types';

export const uploadFile: Files['uploadFile'] = ({ url, uri, headers, signal, onProgress }) =>
  new File(uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    // iOS's default, a background session, waits for a network instead of failing.
    sessionType: 'foreground',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => totalBytes > 0 && onProgress?.(bytesSent / totalBytes),
  });
