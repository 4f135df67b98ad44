// Every background job of the server.
import { deleteExpiredRateLimitsJob } from '../http/rate-limit.ts';
import { expirePaymentPageJob } from '../modules/account-deletion/close-orders.ts';
import { deleteAccountFilesJob } from '../modules/account-deletion/delete-files.ts';
import { purgeOldOrdersJob } from '../modules/account-deletion/purge-orders.ts';
import { repeatRecentDeletionsJob } from '../modules/account-deletion/repeat-deletions.ts';
import { deleteExpiredEmailCodesJob } from '../modules/auth/email-codes.ts';
import { deleteExpiredSignInAttemptsJob } from '../modules/identities/attempts.ts';
import { revokeGrantJob } from '../modules/identities/delete-identities.ts';
import { notifyIsoMatchesJob } from '../modules/listings/notify-iso-matches.ts';
import { deleteUnusedUploadsJob } from '../modules/media/delete-unused-uploads.ts';
import { deleteOldActivityJob } from '../modules/notifications/activity.ts';
import { sendPushJob } from '../modules/notifications/send-push.ts';
import { sendOrderEmailJob } from '../modules/orders/order-emails.ts';
import { cancelUnpaidOrdersJob, finishOverdueOrdersJob } from '../modules/orders/order-sweeps.ts';
import { expireOldSalesJob, refreshSaleValuesJob } from '../modules/orders/sale-values.ts';
import { settleOrderJob } from '../modules/orders/settle-order.ts';
import { indexApprovedImagesJob } from '../modules/pin-suggestions/review-suggestion.ts';
import { deleteExpiredScanImagesJob } from '../modules/scans/scan-images.ts';
import { deleteOldFeedEventsJob } from '../modules/social/feed-events.ts';
import { advanceOverdueTradesJob } from '../modules/trades/trade-sweeps.ts';
import type { Job } from './define-job.ts';

export const JOBS: Job[] = [
  deleteExpiredRateLimitsJob,
  deleteExpiredScanImagesJob,
  deleteUnusedUploadsJob,
  deleteExpiredEmailCodesJob,
  deleteExpiredSignInAttemptsJob,
  revokeGrantJob,
  expirePaymentPageJob,
  deleteAccountFilesJob,
  repeatRecentDeletionsJob,
  purgeOldOrdersJob,
  indexApprovedImagesJob,
  sendPushJob,
  deleteOldActivityJob,
  deleteOldFeedEventsJob,
  notifyIsoMatchesJob,
  cancelUnpaidOrdersJob,
  finishOverdueOrdersJob,
  settleOrderJob,
  sendOrderEmailJob,
  refreshSaleValuesJob,
  expireOldSalesJob,
  advanceOverdueTradesJob,
];
