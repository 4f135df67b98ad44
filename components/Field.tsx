// The label above a form control, the hint or error below it, and the box that the control sits in.
import type { ReactNode } from 'react';
import { YStack } from 'tamagui';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export const FIELD_BOX_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  minHeight: '$control',
  paddingHorizontal: '$lg',
  borderRadius: '$field',
  borderWidth: 1.5,
  borderColor: '$border',
  backgroundColor: '$surface',
} as const;

export function FieldLabel({ label }: { label: string }) {
  return (
    <Text variant="label" weight="semibold">
      {label}
    </Text>
  );
}

export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <YStack gap={6}>
      <FieldLabel label={label} />
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="$danger">
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="caption" secondary>
            {hint}
          </Text>
        )
      )}
    </YStack>
  );
}
