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

  catalogFileRows: 500_000,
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
} as const;
