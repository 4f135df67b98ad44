// The collector's words for each error code of the API.
import type { ErrorCode } from './generated';

export const OFFLINE_MESSAGE = 'You’re offline. Check your connection and try again.';
export const UNKNOWN_ERROR_MESSAGE = 'Something went wrong on our side. Please try again.';

export const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  validation_failed: 'Something you entered isn’t valid. Check it and try again.',
  unauthorized: 'Please sign in again.',
  forbidden: 'You don’t have permission to do that.',
  profile_required: 'Finish setting up your profile first.',
  not_found: 'That’s no longer available.',
  payload_too_large: 'That’s too large to send.',
  rate_limited: 'That’s a lot at once. Wait a little and try again.',
  service_unavailable: 'Lanyard is taking a short break. Please try again in a moment.',

  code_incorrect: 'That code isn’t right. Check it and try again.',
  code_expired: 'That code has expired. Send yourself a new one.',
  code_attempts_exceeded: 'Too many tries with that code. Send yourself a new one.',
  email_unavailable: 'We couldn’t send the email. Please try again in a moment.',
  identity_invalid: 'That sign-in couldn’t be confirmed. Please try again.',
  collector_unavailable: 'This collector isn’t available.',
  account_suspended: 'Your account is suspended, so you can’t do that for now.',
  already_decided: 'Another moderator has already decided this.',
  handle_taken: 'Someone already has that handle.',

  scanner_busy: 'Lots of collectors are scanning right now. Please try again in a moment.',
  file_unreadable: 'Save it as “CSV UTF-8”, with a Name or Catalog number column and at most 50,000 rows.',
  image_corrupt: 'That photo couldn’t be read. Try another one.',
  image_too_large: 'That photo is too large. Try another one.',
  image_unsupported: 'Use a JPEG, PNG or WebP photo.',

  invalid_transition: 'That has changed in the meantime, so it can’t be done now.',
  listing_removed: 'This listing was removed.',
  already_listed: 'You already have a listing for this copy. Edit that one instead.',
  quantity_exceeds_owned: 'You can’t list more of this pin than you own.',
  units_reserved: 'Some of these are held for an order or a trade, so they can’t change yet.',
  shipping_required: 'Set your shipping fees before you list a pin for sale.',
  payout_country_unsupported: 'We can’t send payouts to your country yet, so you can list for trade only.',
  payout_account_required: 'Connect a payout account before you ship.',
  listing_not_purchasable: 'You can’t buy this one: it’s for trade only, or it’s yours.',
  cart_full: 'Your cart is full. Check out or remove something first.',
  stock_unavailable: 'Someone else got there first. That many aren’t available now.',
  shipping_unavailable: 'This seller doesn’t ship to that country.',
  total_changed: 'The total has changed. Check the new amount, then continue.',
  total_too_low: 'This total is below the smallest card payment. Add another pin from this seller.',
  total_too_high: 'This total is above the largest card payment. Split it into two orders.',
  unpaid_order_exists: 'You have an unpaid order with this seller. Pay or cancel it first, in Orders.',
  unpaid_order_limit: 'You have too many unpaid orders. Pay or cancel one first, in Orders.',
  trade_pins_unavailable:
    'Some of these pins are no longer for trade. Make a new offer with the ones that are.',
  quantity_limit: 'One of you already has 999 of a pin in this trade, which is the most a collection holds.',
  already_rated: 'You’ve already rated this one.',
  payment_unavailable: 'Payments aren’t responding right now. Please try again in a moment.',
};
