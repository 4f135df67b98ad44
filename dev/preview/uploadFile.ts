// Stands in for the phone's upload task with XMLHttpRequest, which reports progress.
import type { Files } from '../../services/types';

export const uploadFile: Files['uploadFile'] = async ({ url, uri, headers, signal, onProgress }) => {
  const form = new FormData();
  form.append('file', await (await fetch(uri, { signal })).blob());
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error(`POST ${url} received no response.`));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
};
