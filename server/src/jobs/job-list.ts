// Every background job of the server.
import { deleteExpiredRateLimitsJob } from '../http/rate-limit.ts';
import { deleteExpiredEmailCodesJob } from '../modules/auth/email-codes.ts';
import { deleteExpiredScanImagesJob } from '../modules/scans/scan-images.ts';
import type { Job } from './define-job.ts';

export const JOBS: Job[] = [
  deleteExpiredRateLimitsJob,
  deleteExpiredScanImagesJob,
  deleteExpiredEmailCodesJob,
];
