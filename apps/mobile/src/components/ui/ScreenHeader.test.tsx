import { BackHandler, Platform } from 'react-native';
import { renderScreen } from '../../../test/renderScreen';
import { ScreenHeader } from './ScreenHeader';

jest.replaceProperty(Platform, 'OS', 'android');
jest.spyOn(BackHandler, 'addEventListener');

/** Returns whether the header handled the press. */
function pressHardwareBack() {
  const [, handlePress] = BackHandler.addEventListener.mock.lastCall;
  return handlePress();
}

it('calls onBack for Android’s back button', () => {
  const onBack = jest.fn();
  renderScreen(<ScreenHeader title="Step 2 of 6" onBack={onBack} />);

  const isHandled = pressHardwareBack();

  expect(isHandled).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});

it('ignores Android’s back button while another screen is in front', () => {
  const { navigation } = renderScreen(<ScreenHeader title="Step 2 of 6" onBack={jest.fn()} />);
  navigation.isFocused = () => false;

  expect(pressHardwareBack()).toBe(false);
});
