// Input limits, declared once. openapi.json carries them to the app's forms as `x-limits`.
export const LIMITS = {
  pageSize: 100,
  jsonBodyBytes: 1_048_576,
  imageBytes: 15_728_640,
  imagePixels: 64_000_000,
  searchQueryLength: 200,

  emailLength: 254,
  signInCodeLength: 6,
  handleMinLength: 3,
  handleMaxLength: 20,
  handlePattern: '^[a-z0-9_]+$',
  displayNameLength: 50,
  bioLength: 300,
  locationNameLength: 100,
  locationNoteLength: 300,

  catalogFileRows: 500_000,
  collectionFileRows: 50_000,
  collectionFileBytes: 15 * 1024 * 1024,
  importBatchSize: 100,
  releaseDatePattern: '^(19|20)\\d\\d(-\\d\\d){0,2}$',
  reportReasonLength: 1_000,
  catalogNameLength: 300,
  catalogDescriptionLength: 5_000,
  priceCents: 10_000_000,

  ownedQuantity: 999,
  ownedNoteLength: 500,
  ownedRowCount: 50_000,
  wishItemCount: 50_000,
  boardCount: 200,
  boardNameLength: 40,
  boardPinCount: 500,
  pushMutationCount: 100,

  feedBurstPinCount: 100,
  messageLength: 2_000,
  socketFrameBytes: 16_384,
  socketHeartbeatSeconds: 25,

  listingPhotoCount: 6,
  listingDescriptionLength: 1_000,
  commentLength: 500,
  shippingCents: 100_000,
  /** With a shipping line, this stays within a Stripe payment's 100 lines. */
  cartItemCount: 99,
  unpaidOrderCount: 5,
  /** Distinct pins and conditions on each side of an offer. */
  tradeItemCount: 24,
  trackingNoteLength: 200,
  addressLineLength: 100,
  /** Countries whose addresses need a state or province. */
  regionCountries: ['US', 'CA', 'AU', 'JP', 'MX', 'BR'],
  /** Matched without regard to case. Elsewhere a postal code is optional. */
  postalCodePatterns: {
    US: '^\\d{5}([- ]?\\d{4})?$',
    CA: '^[A-Z]\\d[A-Z] ?\\d[A-Z]\\d$',
    GB: '^[A-Z]{1,2}\\d[A-Z\\d]? ?\\d[A-Z]{2}$',
    JP: '^\\d{3}-?\\d{4}$',
    AU: '^\\d{4}$',
    NL: '^\\d{4} ?[A-Z]{2}$',
    DE: '^\\d{5}$',
    ES: '^\\d{5}$',
    FR: '^\\d{5}$',
    IT: '^\\d{5}$',
  },
} as const;
