// The grab bar at the top of a sheet. Its touch area reaches down over the sheet's title.
import type { Ref } from 'react';
import { View as NativeView } from 'react-native';
import { View } from 'tamagui';
import { SPACE } from '../constants/theme';

export function SheetHandle({ ref }: { ref?: Ref<NativeView> }) {
  return (
    <NativeView
      ref={ref}
      collapsable={false}
      style={{ alignItems: 'center', paddingTop: SPACE.sm, paddingBottom: SPACE.md }}
      hitSlop={{ bottom: SPACE.xl }}
    >
      <View width={40} height={5} borderRadius="$pill" backgroundColor="$border" />
    </NativeView>
  );
}
