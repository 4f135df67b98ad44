// Hands pictures and links to the system's share sheet.
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from './types';

export const sharing: Sharing = {
  async shareViewAsPicture(viewRef, title) {
    const uri = await captureRef(viewRef, { format: 'png' });
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
  },
  async shareLink(url, title) {
    // expo-sharing cannot share a URL on Android, where the link has to be the message.
    await Share.share(Platform.OS === 'ios' ? { url, title } : { message: url, title });
  },
};
