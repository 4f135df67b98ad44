// The endpoints that upload a local file. They replace the generated ones, which would send their bodies as JSON.
import type { LocalFile } from '../services/types';
import {
  generatedApi,
  type CreateScanApiResponse,
  type PreviewImportApiResponse,
  type UploadMediaApiResponse,
} from './generated';

/** Longer than other requests: a photo is large and a park's connection is slow. */
const UPLOAD_TIMEOUT_MS = 60_000;

function createUploadQuery(url: string) {
  return (file: LocalFile) => ({ url, method: 'POST', file, timeout: UPLOAD_TIMEOUT_MS });
}

export const uploadApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    uploadPhoto: build.mutation<UploadMediaApiResponse, LocalFile>({ query: createUploadQuery('/media') }),
    uploadScan: build.mutation<CreateScanApiResponse, LocalFile>({
      query: createUploadQuery('/scans'),
      invalidatesTags: ['scans'],
    }),
    uploadSpreadsheet: build.mutation<PreviewImportApiResponse, LocalFile>({
      query: createUploadQuery('/collection/import-previews'),
    }),
  }),
});

export const { useUploadPhotoMutation, useUploadScanMutation, useUploadSpreadsheetMutation } = uploadApi;
