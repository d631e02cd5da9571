import type { ReactElement } from 'react';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps): ReactElement {
  return (
    <TextField
      {...{ label, value, onChangeText, autoFocus }}
      hideLabel
      isRaised
      placeholder={label}
      icon="search-outline"
      returnKeyType="search"
      autoCorrect={false}
      autoCapitalize="none"
      trailing={
        value ? <IconButton plain icon="close" label="Clear search" onPress={() => onChangeText('')} /> : undefined
      }
    />
  );
}
