// Reads the settings that app.config.js recorded at build time.
import Constants from 'expo-constants';

export interface BuildConfiguration {
  apiUrl: string;
  appVersion: string;
  contactEmail: string;
  sentryDsn?: string;
}

export function readBuildConfiguration(): BuildConfiguration {
  const { apiUrl, contactEmail, sentryDsn } = (Constants.expoConfig?.extra ??
    {}) as Partial<BuildConfiguration>;
  if (!apiUrl || !contactEmail)
    throw new Error('LANYARD_API_URL and LANYARD_CONTACT_EMAIL must be set when the app is built.');
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    appVersion: Constants.expoConfig?.version ?? '',
    contactEmail,
    sentryDsn,
  };
}
