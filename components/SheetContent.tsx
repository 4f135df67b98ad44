// The layout inside a Sheet: a header, a body that scrolls when it must, and a footer for the main action.
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { XStack, YStack } from 'tamagui';
import { SPACE } from '../constants/theme';
import { Text } from './Text';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function SheetHeader({ title, subtitle, leading, trailing }: SheetHeaderProps) {
  return (
    <XStack alignItems="center" gap="$md" minHeight="$touch" paddingHorizontal="$lg" marginBottom="$sm">
      {leading}
      <YStack flex={1}>
        <Text role="heading" variant="heading" numberOfLines={subtitle ? 2 : 4}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" secondary numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </YStack>
      {trailing}
    </XStack>
  );
}

interface SheetContentProps extends SheetHeaderProps {
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetContent({ footer, children, ...headerProps }: SheetContentProps) {
  const [bodyHeight, setBodyHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // A line above the footer shows that the body continues under it.
  const isOverflowing = bodyHeight > 0 && contentHeight - bodyHeight > SPACE.xs;
  return (
    <>
      <SheetHeader {...headerProps} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={{
          gap: SPACE.lg,
          paddingHorizontal: SPACE.lg,
          paddingTop: SPACE.xs,
          paddingBottom: footer ? SPACE.xs : SPACE.lg,
        }}
      >
        {children}
      </ScrollView>
      {footer && (
        <YStack
          gap="$sm"
          paddingHorizontal="$lg"
          paddingVertical="$md"
          borderTopWidth={1}
          borderColor={isOverflowing ? '$border' : 'transparent'}
        >
          {footer}
        </YStack>
      )}
    </>
  );
}
