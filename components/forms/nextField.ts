import { KeyboardController } from 'react-native-keyboard-controller';

/** Makes the keyboard's return key focus the following text field, without closing the keyboard. */
export const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} as const;
