// The theme to show: the collector's choice, or the system's.
import { useColorScheme } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { selectPreferences } from '../store/preferences';

export function useAppearance(): 'light' | 'dark' {
  const appearance = useAppSelector((state) => selectPreferences(state).appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? systemScheme : appearance;
}
