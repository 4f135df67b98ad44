// Uploads one photo for matching. A busy scanner is retried after the delay it names; unmounting cancels.
import { useEffect, useState } from 'react';
import { getErrorBody } from '../../api/errors';
import { useCreateScanMutation } from '../../api/uploads';
import { useServices } from '../../hooks/useServices';

/** More pixels than the matcher uses, which leaves room to crop and search again. */
export const SCAN_MAX_DIMENSION = 1280;

const MAX_AUTOMATIC_ATTEMPT_COUNT = 4;

export function useScanRequest(photoUri: string) {
  const { files } = useServices();
  const [createScan, { data: scan, error, isLoading }] = useCreateScanMutation();
  const [attemptCount, setAttemptCount] = useState(1);
  const errorBody = getErrorBody(error);
  const isWaitingForScanner =
    errorBody?.code === 'scanner_busy' && attemptCount < MAX_AUTOMATIC_ATTEMPT_COUNT;

  useEffect(() => {
    const controller = new AbortController();
    void files.readUploadPart(photoUri).then((file) => {
      if (controller.signal.aborted) return;
      const request = createScan({ body: { file } });
      controller.signal.addEventListener('abort', () => request.abort());
    });
    return () => controller.abort();
  }, [photoUri, attemptCount, files, createScan]);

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
