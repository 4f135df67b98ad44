// The steps that an order or a trade has taken and has still to take.
import { View, XStack, YStack } from 'tamagui';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

export interface TimelineStep {
  label: string;
  caption: string;
  state: 'done' | 'upcoming' | 'ended';
}

const MARKER_SIZE = 26;
const LARGE_TEXT_MARKER_SIZE = 36;

function StepMarker({ state }: Pick<TimelineStep, 'state'>) {
  const size = useIsLargeText() ? LARGE_TEXT_MARKER_SIZE : MARKER_SIZE;
  return (
    <View
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      borderWidth={state === 'upcoming' ? 2 : 0}
      borderColor="$border"
      backgroundColor={
        ({ done: '$successSurface', ended: '$surfaceMuted', upcoming: '$surface' } as const)[state]
      }
    >
      {state === 'done' && <Icon name="checkmark" size="small" color="$success" />}
      {state === 'ended' && <Icon name="close" size="small" color="$textSecondary" />}
    </View>
  );
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  return (
    <Card role="list">
      {steps.map(({ label, caption, state }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <XStack key={index} role="listitem" gap="$md">
            <YStack alignItems="center">
              <StepMarker state={state} />
              {!isLast && <View flex={1} width={2} backgroundColor="$border" />}
            </YStack>
            <YStack flex={1} paddingBottom={isLast ? 0 : '$lg'}>
              <Text
                weight="semibold"
                secondary={state === 'upcoming'}
                aria-label={state === 'upcoming' ? `${label}, not yet` : label}
              >
                {label}
              </Text>
              <Text variant="caption" secondary userSelect="text">
                {caption}
              </Text>
            </YStack>
          </XStack>
        );
      })}
    </Card>
  );
}
