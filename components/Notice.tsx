// An inline message on a tinted surface, with an optional action.
import { XStack } from 'tamagui';
import { getErrorMessage } from '../api/errors';
import { TONES, type Tone } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { selectIsOnline } from '../store/connectivity';
import { useAppSelector } from '../store/hooks';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone = 'info', icon = 'information-circle-outline', action }: NoticeProps) {
  const { color, background } = TONES[tone];
  const isLargeText = useIsLargeText();
  return (
    <XStack
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      alignItems="center"
      flexWrap="wrap"
      columnGap="$sm"
      minHeight="$touch"
      paddingHorizontal="$md"
      borderRadius="$field"
      backgroundColor={background}
    >
      <Icon name={icon} color={color} />
      <Text variant="caption" weight="medium" color={color} flex={1} paddingVertical="$sm">
        {message}
      </Text>
      {action && (
        <Touchable
          {...action}
          minHeight="$touch"
          minWidth="$touch"
          alignItems="center"
          justifyContent="center"
          {...(isLargeText && { width: '100%', alignItems: 'flex-end' })}
        >
          <Text variant="caption" weight="bold" color={color}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </XStack>
  );
}

/** A failed request in the collector's words. Draws nothing without an error. */
export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry?: () => unknown }) {
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      message={getErrorMessage(error)}
      action={onRetry && { label: 'Retry', onPress: () => void onRetry() }}
    />
  );
}

/** Draws nothing while online. `detail` says what waits for the connection. */
export function OfflineNotice({ detail = '' }: { detail?: string }) {
  if (useAppSelector(selectIsOnline)) return null;
  return <Notice tone="warning" icon="cloud-offline-outline" message={`You’re offline. ${detail}`.trim()} />;
}
