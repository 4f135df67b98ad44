// Generated from server/openapi.json by `npm run generate:api`.
export const LIMITS = {
  pageSize: 100,
  jsonBodyBytes: 1048576,
  imageBytes: 15728640,
  imagePixels: 64000000,
  searchQueryLength: 200,
  emailLength: 254,
  signInCodeLength: 6,
  handleMinLength: 3,
  handleMaxLength: 20,
  handlePattern: '^[a-z0-9_]+$',
  displayNameLength: 50,
  bioLength: 300,
  catalogFileRows: 500000,
  catalogNameLength: 300,
  catalogDescriptionLength: 5000,
  priceCents: 10000000,
} as const;
