// The layout of a sheet about one pin: its picture and name under the title.
import type { ReactNode } from 'react';
import type { Pin } from '../../api/generated';
import { PinImage } from '../PinImage';
import { SheetContent } from '../SheetContent';

interface PinSheetContentProps {
  pin: Pin;
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function PinSheetContent({ pin, ...contentProps }: PinSheetContentProps) {
  return (
    <SheetContent subtitle={pin.name} leading={<PinImage pin={pin} width="$thumbnail" />} {...contentProps} />
  );
}
