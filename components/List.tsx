// A virtualised list or grid with the app's padding. Its header, footer and empty state span the full width.
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'tamagui';
import { SPACE } from '../constants/theme';
import { useRefreshControl } from '../hooks/useRefreshControl';

export interface ListProps<Item> extends Omit<FlashListProps<Item>, 'renderItem' | 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>;
  renderItem: (item: Item, index: number) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  /** Enables pull to refresh; the indicator shows until the returned promise settles. */
  onRefresh?: () => unknown;
}

/** Each cell adds `SPACE.xs` on both sides, which makes the screen padding and the gap between columns. */
const LIST_PADDING = SPACE.lg - SPACE.xs;

export function List<Item>({ renderItem, header, footer, empty, onRefresh, ...listProps }: ListProps<Item>) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom: insets.bottom + SPACE.lg }}
      refreshControl={useRefreshControl(onRefresh)}
      ListHeaderComponent={<View marginHorizontal={-LIST_PADDING}>{header}</View>}
      ListFooterComponent={<View marginHorizontal={-LIST_PADDING}>{footer}</View>}
      ListEmptyComponent={<View marginHorizontal={-LIST_PADDING}>{empty}</View>}
      renderItem={({ item, index }) => <View paddingHorizontal="$xs">{renderItem(item, index)}</View>}
      {...listProps}
    />
  );
}
