// Stripe's published charge limits and the countries to which a platform can transfer by itself.

const DEFAULT_MINIMUM_CENTS = 50;
const MINIMUM_CENTS_BY_CURRENCY: Record<string, number> = { GBP: 30, HKD: 400 };
const MAXIMUM_CENTS = 99_999_999;

/** The United States, Canada, the United Kingdom, Switzerland and the EEA. */
const PAYOUT_COUNTRIES = new Set(
  'US CA GB CH AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK'.split(
    ' ',
  ),
);

export const STRIPE_RULES = {
  getChargeLimits: (currency: string) => ({
    minimumCents: MINIMUM_CENTS_BY_CURRENCY[currency] ?? DEFAULT_MINIMUM_CENTS,
    maximumCents: MAXIMUM_CENTS,
  }),
  supportsPayoutCountry: (country: string) => PAYOUT_COUNTRIES.has(country),
};
