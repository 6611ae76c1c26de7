import { Platform, type TextInputProps } from 'react-native';

/** For a field that takes a time such as `1:30`. */
export const TIME_INPUT_PROPS: TextInputProps = {
  // The numeric keypads have no colon; this Android layout has a row of digits.
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password',
  autoCorrect: false,
};
