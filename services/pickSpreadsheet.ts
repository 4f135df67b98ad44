// Lets the collector choose a CSV file from the phone or a cloud drive.
import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from './types';

/** Android's providers report a CSV file under any of these types. */
const CSV_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

export const pickSpreadsheet: Files['pickSpreadsheet'] = async () =>
  (await getDocumentAsync({ type: CSV_TYPES })).assets?.[0] ?? null;
