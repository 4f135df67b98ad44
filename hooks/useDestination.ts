// The country that shipping is quoted to: the collector's, or for a guest the phone's region.
import { useLocales } from 'expo-localization';
import { useAppSelector } from '../store/hooks';
import { selectProfile } from '../store/session';
import { findCountry } from '../utils/countries';

const DEFAULT_COUNTRY = 'US';

export function useDestination(): string {
  const profile = useAppSelector(selectProfile);
  const [locale] = useLocales();
  return profile?.country ?? findCountry(locale?.regionCode)?.code ?? DEFAULT_COUNTRY;
}
