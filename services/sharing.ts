// Hands pictures, files and links to the system's share sheet.
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from './types';

export const sharing: Sharing = {
  async shareViewAsPicture(viewRef, title) {
    const uri = await captureRef(viewRef, { format: 'png' });
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
  },
  async shareCsvFile(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.write(content);
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
      dialogTitle: fileName,
    });
  },
  async shareLink(url, title) {
    // expo-sharing cannot share a URL on Android, where the link has to be the message.
    await Share.share(Platform.OS === 'ios' ? { url, title } : { message: url, title });
  },
};
