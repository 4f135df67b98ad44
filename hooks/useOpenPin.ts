// Opens Pin detail with a pin that is already loaded, so the screen has no loading state.
import { StackActions, useNavigation } from '@react-navigation/native';
import { generatedApi, type Pin } from '../api/generated';
import { useAppDispatch } from '../store/hooks';

export function useOpenPin(): (pin: Pin) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return (pin) => {
    dispatch(
      generatedApi.util.upsertQueryEntries([{ endpointName: 'getPin', arg: { pinId: pin.id }, value: pin }]),
    );
    navigation.dispatch(StackActions.push('PinDetail', { pinId: pin.id }));
  };
}
