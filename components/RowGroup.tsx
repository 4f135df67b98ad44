// A card of rows with dividers between them, under an optional title.
import { Children, Fragment, type ReactNode } from 'react';
import { YStack } from 'tamagui';
import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <YStack gap="$sm">
      {title && (
        <Text role="heading" variant="caption" weight="semibold" secondary>
          {title}
        </Text>
      )}
      <Card paddingVertical={0}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </YStack>
  );
}
