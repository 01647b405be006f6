import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { nativeDatePicker } from '@/services/datePicker/nativeDatePicker';
import { renderScreen } from '../../../../test/renderScreen';
import { setUpDevice } from '../../../../test/setUpDevice';
import { DateField } from './DateField';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const device = setUpDevice();

function openPicker(presentation, props) {
  const onChange = jest.fn();
  device.datePicker = { ...nativeDatePicker, presentation };
  renderScreen(<DateField label="Due" value={null} onChange={onChange} {...props} />);
  fireEvent.press(screen.getByRole('button', { name: /^Due, / }));
  return { onChange, pickerProps: DateTimePicker.mock.lastCall[0] };
}

describe('DateField with the native picker', () => {
  it('opens on the stored calendar date in the phone’s time zone', () => {
    const { pickerProps } = openPicker('dialog', { value: '2009-03-01' });

    expect(pickerProps.value).toEqual(new Date(2009, 2, 1, 12));
  });

  it.each([
    ['date', '2009-03-01'],
    ['time', '23:30'],
  ])('reports the %s that a dialog confirms', (mode, expectedValue) => {
    const { onChange, pickerProps } = openPicker('dialog', { mode });

    act(() => pickerProps.onValueChange({}, new Date(2009, 2, 1, 23, 30)));

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  it('reports nothing when a dialog is dismissed', () => {
    const { onChange, pickerProps } = openPicker('dialog');

    act(() => pickerProps.onDismiss());

    expect(onChange).not.toHaveBeenCalled();
  });

  it('reports only the confirmed value of an inline picker', () => {
    const { onChange, pickerProps } = openPicker('inline');
    act(() => pickerProps.onValueChange({}, new Date(2010, 2, 1)));
    act(() => pickerProps.onValueChange({}, new Date(2009, 2, 1)));

    fireEvent.press(screen.getByRole('button', { name: 'Use this date' }));

    expect(onChange.mock.calls).toEqual([['2009-03-01']]);
  });

  it('clears its value', () => {
    const onChange = jest.fn();
    renderScreen(<DateField label="Due" value="2027-03-14" onChange={onChange} />);

    fireEvent.press(screen.getByRole('button', { name: 'Clear Due' }));

    expect(onChange).toHaveBeenCalledWith(null);
  });
});
