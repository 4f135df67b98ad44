// One virtualised list of pins under section headings. Empty sections are left out.
import type { ReactNode } from 'react';
import { XStack } from 'tamagui';
import { Icon, type IconName } from '../../components/Icon';
import { List, type ListProps } from '../../components/List';
import { Text } from '../../components/Text';
import { formatNumber } from '../../utils/format';

export interface PinSection {
  title: string;
  icon: IconName;
  pinIds: readonly string[];
}

interface SectionedPinListProps extends Pick<ListProps<unknown>, 'header' | 'empty' | 'onRefresh'> {
  sections: PinSection[];
  columnCount?: number;
  renderPin: (pinId: string) => ReactNode;
}

function SectionHeading({ section }: { section: PinSection }) {
  return (
    <XStack alignItems="center" gap="$sm" paddingTop="$md" paddingBottom="$sm">
      <Icon name={section.icon} size="small" color="$textSecondary" />
      <Text role="heading" variant="large" weight="bold">
        {section.title}
      </Text>
      <Text secondary>{formatNumber(section.pinIds.length)}</Text>
    </XStack>
  );
}

export function SectionedPinList({
  sections,
  columnCount = 1,
  renderPin,
  ...listProps
}: SectionedPinListProps) {
  const items = sections.reduce<(string | PinSection)[]>(
    (previousItems, section) =>
      section.pinIds.length > 0 ? previousItems.concat(section, section.pinIds) : previousItems,
    [],
  );
  return (
    <List
      data={items}
      numColumns={columnCount}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.title)}
      getItemType={(item) => typeof item}
      overrideItemLayout={(layout, item) => {
        layout.span = typeof item === 'string' ? 1 : columnCount;
      }}
      renderItem={(item) => (typeof item === 'string' ? renderPin(item) : <SectionHeading section={item} />)}
      {...listProps}
    />
  );
}
