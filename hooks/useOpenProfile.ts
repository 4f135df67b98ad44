// Opens a collector's profile above the current screen.
import { StackActions, useNavigation } from '@react-navigation/native';

export function useOpenProfile(): (collectorId: string) => void {
  const navigation = useNavigation();
  return (collectorId) => navigation.dispatch(StackActions.push('Profile', { collectorId }));
}
