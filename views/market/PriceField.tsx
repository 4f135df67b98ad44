// A form field for an amount of money, and its validation.
import type { FieldPathByValue, FieldValues, UseControllerProps } from 'react-hook-form';
import { FormTextField } from '../../components/FormTextField';
import { formatPrice } from '../../utils/format';
import { parsePriceInput } from '../../utils/priceInput';

interface PriceFieldProps<Values extends FieldValues> extends Pick<
  UseControllerProps<Values, FieldPathByValue<Values, string>>,
  'control' | 'name'
> {
  label: string;
  hint?: string;
  currency: string;
  minCents?: number;
  maxCents: number;
  isOptional?: boolean;
}

export function PriceField<Values extends FieldValues>({
  currency,
  minCents = 0,
  maxCents,
  isOptional = false,
  ...fieldProps
}: PriceFieldProps<Values>) {
  function validatePrice(text: string) {
    if (isOptional && text.trim() === '') return true;
    const cents = parsePriceInput(text);
    if (cents === null) return 'Enter an amount such as 12.50.';
    if (cents < minCents) return `Enter at least ${formatPrice(minCents, currency)}.`;
    return cents <= maxCents || `Enter at most ${formatPrice(maxCents, currency)}.`;
  }
  return (
    <FormTextField
      {...fieldProps}
      prefix={formatPrice(0, currency).replace(/[\d.\s]/g, '')}
      inputMode="decimal"
      placeholder={isOptional ? undefined : '0.00'}
      maxLength={12}
      rules={{ validate: validatePrice }}
    />
  );
}
