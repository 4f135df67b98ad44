// Locations of the sample catalog's committed files.
import { fileURLToPath } from 'node:url';

export const SAMPLE_CATALOG_FILE = fileURLToPath(new URL('catalog.csv', import.meta.url));
export const SAMPLE_IMAGE_DIRECTORY = fileURLToPath(new URL('images', import.meta.url));
