// The words under a collector's name.
import type { CollectorSummary } from '../api/generated';
import { getCountryName } from './countries';
import { joinDetails } from './format';

export function formatCollectorCaption({ handle, country }: CollectorSummary): string {
  return joinDetails(`@${handle}`, getCountryName(country));
}
