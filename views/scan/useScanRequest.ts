// Uploads one photo for matching. A busy scanner is retried after the delay it names; unmounting cancels.
import { useEffect, useState } from 'react';
import { getErrorBody } from '../../api/errors';
import { useUploadScanMutation } from '../../api/uploads';

/** More pixels than the matcher uses, which leaves room to crop and search again. */
export const SCAN_MAX_DIMENSION = 1280;

const MAX_AUTOMATIC_ATTEMPT_COUNT = 4;

export function useScanRequest(photoUri: string) {
  const [uploadScan, { data: scan, error, isLoading }] = useUploadScanMutation();
  const [attemptCount, setAttemptCount] = useState(1);
  const errorBody = getErrorBody(error);
  const isWaitingForScanner =
    errorBody?.code === 'scanner_busy' && attemptCount < MAX_AUTOMATIC_ATTEMPT_COUNT;

  useEffect(() => {
    const request = uploadScan({ uri: photoUri });
    return () => request.abort();
  }, [photoUri, attemptCount, uploadScan]);

  useEffect(() => {
    if (!isWaitingForScanner) return;
    const timer = setTimeout(
      () => setAttemptCount((count) => count + 1),
      (errorBody?.retryAfterSeconds ?? 1) * 1000,
    );
    return () => clearTimeout(timer);
  }, [isWaitingForScanner, errorBody]);

  return {
    // A mutation keeps its previous result while the next request runs.
    scan: isLoading ? undefined : scan,
    error: isWaitingForScanner ? undefined : error,
    retryScan: () => setAttemptCount((count) => count + 1),
  };
}
