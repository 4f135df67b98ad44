// All text in the app: a size from the type scale and, optionally, another weight.
import { styled, Text as TamaguiText, type GetProps } from 'tamagui';
import { MAX_FONT_SCALE, MAX_HEADING_FONT_SCALE } from '../constants/theme';

const StyledText = styled(TamaguiText, {
  color: '$text',
  variants: {
    variant: {
      title: { fontFamily: '$bold', fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
      subtitle: { fontFamily: '$bold', fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
      heading: { fontFamily: '$bold', fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
      large: { fontFamily: '$body', fontSize: 16, lineHeight: 22 },
      body: { fontFamily: '$body', fontSize: 15, lineHeight: 21 },
      label: { fontFamily: '$medium', fontSize: 14, lineHeight: 19 },
      caption: { fontFamily: '$body', fontSize: 13, lineHeight: 18 },
      small: { fontFamily: '$body', fontSize: 12, lineHeight: 16 },
      badge: { fontFamily: '$semibold', fontSize: 11, lineHeight: 14 },
    },
    weight: {
      regular: { fontFamily: '$body' },
      medium: { fontFamily: '$medium' },
      semibold: { fontFamily: '$semibold' },
      bold: { fontFamily: '$bold' },
    },
    secondary: { true: { color: '$textSecondary' } },
    centered: { true: { textAlign: 'center' } },
  } as const,
  defaultVariants: { variant: 'body' },
});

export function Text(props: GetProps<typeof StyledText>) {
  const isHeading = props.variant === 'title' || props.variant === 'subtitle' || props.variant === 'heading';
  return (
    <StyledText maxFontSizeMultiplier={isHeading ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE} {...props} />
  );
}
