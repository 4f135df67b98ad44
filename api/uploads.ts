// Sends the generated upload endpoints as multipart forms; the generator would send their bodies as JSON.
import { generatedApi } from './generated';

/** Longer than other requests: a photo is large and a park's connection is slow. */
const UPLOAD_TIMEOUT_MS = 60_000;

function createUploadQuery(url: string) {
  return ({ body }: { body: { file: Blob } }) => {
    const form = new FormData();
    form.append('file', body.file);
    return { url, method: 'POST', body: form, timeout: UPLOAD_TIMEOUT_MS };
  };
}

export const uploadApi = generatedApi.enhanceEndpoints({
  endpoints: {
    uploadMedia: { query: createUploadQuery('/media') },
    createScan: { query: createUploadQuery('/scans') },
    previewImport: { query: createUploadQuery('/collection/import-previews') },
  },
});

export const { useUploadMediaMutation, useCreateScanMutation, usePreviewImportMutation } = uploadApi;
