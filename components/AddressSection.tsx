// A titled address within a card, under a divider, with an optional link beside the title.
import type { ReactNode } from 'react';
import { View, XStack, YStack } from 'tamagui';
import type { Address } from '../api/generated';
import { SPACE } from '../constants/theme';
import { AddressText } from './AddressText';
import { Divider } from './Divider';
import { Text } from './Text';

interface AddressSectionProps {
  title: string;
  address: Address;
  /** The link. */
  children?: ReactNode;
}

export function AddressSection({ title, address, children }: AddressSectionProps) {
  return (
    <>
      <Divider />
      <YStack gap="$xxs">
        <XStack alignItems="center" gap="$md">
          <Text variant="caption" weight="semibold" secondary flex={1}>
            {title}
          </Text>
          {children && <View marginVertical={-SPACE.md}>{children}</View>}
        </XStack>
        <AddressText address={address} />
      </YStack>
    </>
  );
}
