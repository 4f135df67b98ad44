// Hands pictures to the system's share sheet.
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from './types';

export const sharing: Sharing = {
  async shareViewAsPicture(viewRef, title) {
    const uri = await captureRef(viewRef, { format: 'png' });
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
  },
};
