import { type CountryCode, getCountries, getCountryCallingCode } from 'libphonenumber-js/max';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
// The English region names of the Unicode CLDR. Hermes has no Intl.DisplayNames.
import COUNTRY_NAMES from '@/constants/countryNames.json';
import { spacing } from '@/theme/tokens';
import { sortByKey } from '@/utils/collections';
import type { PhoneInput } from '@/utils/fieldSchemas';
import { DEFAULT_COUNTRY } from '@/utils/phones';

import type { FieldBinding } from './usePickedField';

function listCountryOptions(): SheetOption<CountryCode>[] {
  const options = getCountries().map((country) => ({
    value: country,
    label: COUNTRY_NAMES[country],
    description: `+${getCountryCallingCode(country)}`,
  }));
  return sortByKey(options, (option) => (option.value === DEFAULT_COUNTRY ? '' : option.label));
}

export function FormPhoneField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldBinding<Values, PhoneInput> & Omit<TextFieldProps, 'value' | 'error' | 'ref'>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isPickingCountry, setIsPickingCountry] = useState(false);
  const { country, number }: PhoneInput = value;

  return (
    <>
      <TextField
        {...props}
        ref={ref}
        value={number}
        onChangeText={(text) => onChange({ country, number: text })}
        onBlur={onBlur}
        error={fieldState.error?.message}
        inputMode="tel"
        leading={
          <Touchable
            aria-label={`Country: ${COUNTRY_NAMES[country]}`}
            onPress={() => setIsPickingCountry(true)}
            style={styles.country}
          >
            <Text variant="strong">{`${country} +${getCountryCallingCode(country)}`}</Text>
            <Icon name="chevron-down" size={16} />
          </Touchable>
        }
      />
      {isPickingCountry && (
        <OptionSheet
          title="Country"
          options={listCountryOptions()}
          value={country}
          onSelect={(selected) => onChange({ country: selected, number })}
          onClose={() => setIsPickingCountry(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  country: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.xs,
  },
});
