// The preview's own keys in localStorage. Browser flows set them before the page loads.

export const PREVIEW_STORAGE_KEYS = {
  token: 'preview.token',
  revocationQueue: 'preview.revocationQueue',
  apiUrl: 'preview.apiUrl',
  hidesTestLogins: 'preview.hidesTestLogins',
} as const;
