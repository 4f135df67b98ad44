// Reads the settings that app.config.js recorded at build time.
import Constants from 'expo-constants';

export interface BuildConfiguration {
  apiUrl: string;
}

export function readBuildConfiguration(): BuildConfiguration {
  const { apiUrl } = (Constants.expoConfig?.extra ?? {}) as Partial<BuildConfiguration>;
  if (!apiUrl) throw new Error('LANYARD_API_URL was not set when the app was built.');
  return { apiUrl: apiUrl.replace(/\/+$/, '') };
}
