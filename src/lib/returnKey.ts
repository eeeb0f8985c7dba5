import type { TextInputProps } from 'react-native';

type ReturnKeyProps = Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'>;

/** Makes the keyboard's return key move to the form's field `name` without closing the keyboard. */
export function getNextKeyProps<Name extends string>(
  form: { setFocus: (name: Name) => void },
  name: NoInfer<Name>,
): ReturnKeyProps {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  };
}
