// The steps that an order has taken and has still to take.
import { View, XStack, YStack } from 'tamagui';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { OrderStep } from './orderLabels';

const MARKER_SIZE = 26;

function StepMarker({ state }: Pick<OrderStep, 'state'>) {
  return (
    <View
      width={MARKER_SIZE}
      height={MARKER_SIZE}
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

export function OrderTimeline({ steps }: { steps: OrderStep[] }) {
  return (
    <Card role="list">
      {steps.map(({ label, caption, state }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <XStack key={label} role="listitem" gap="$md">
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
