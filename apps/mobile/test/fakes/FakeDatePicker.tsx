import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

/** A text input that reports once, as Android's dialog does. */
export class FakeDatePicker {
  presentation = 'dialog';

  Picker = ({ label, value, onChange, onDismiss }) => (
    <TextInput
      aria-label={`${label} picker`}
      value={value}
      onChangeText={onChange}
      onBlur={onDismiss}
    />
  );
}

/** Opens the `DateField` whose accessible name starts with `label`, and picks `value`. */
export function pickDate(label, value) {
  fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${label}`) }));
  fireEvent.changeText(screen.getByLabelText(/ picker$/), value);
}
