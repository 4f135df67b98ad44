// The handle input, with a live availability check and suggestions for a handle that is taken.
import { skipToken } from '@reduxjs/toolkit/query';
import { useController, type Control } from 'react-hook-form';
import { XStack, YStack } from 'tamagui';
import { ERROR_MESSAGES } from '../../api/errorMessages';
import { useGetHandleAvailabilityQuery, type Profile } from '../../api/generated';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/session';
import { findHandleProblem, HANDLE_HINT, normalizeHandle } from '../../utils/handles';
import { Badge } from '../Badge';
import { Chip } from '../Chip';
import { TextField } from '../TextField';

export function HandleField({ control }: { control: Control<Profile> }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name: 'handle',
    rules: { validate: (text) => findHandleProblem(normalizeHandle(text)) },
  });
  const handle = normalizeHandle(value);
  const checkedHandle = useDebouncedValue(handle);
  const isCheckable = checkedHandle === handle && !findHandleProblem(handle);
  const { currentData: availability } = useGetHandleAvailabilityQuery(isCheckable ? { handle } : skipToken);
  const isCurrentHandle = handle === useAppSelector(selectProfile)?.handle;
  const isTaken = availability?.isAvailable === false;
  const error = fieldState.error?.message ?? (isTaken ? ERROR_MESSAGES.handle_taken : undefined);

  return (
    <YStack>
      <TextField
        ref={ref}
        label="Handle"
        prefix="@"
        hint={HANDLE_HINT}
        error={error}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username-new"
        keyboardType="ascii-capable"
        trailing={
          availability?.isAvailable &&
          !isCurrentHandle &&
          !error && <Badge tone="success" icon="checkmark" label="Available" />
        }
      />
      {isTaken && (
        <XStack role="group" aria-label="Available handles" flexWrap="wrap" columnGap="$sm">
          {availability.suggestions.map((suggestion) => (
            <Chip key={suggestion} label={`@${suggestion}`} onPress={() => onChange(suggestion)} />
          ))}
        </XStack>
      )}
    </YStack>
  );
}
