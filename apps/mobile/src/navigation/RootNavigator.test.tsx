import { NavigationContext } from '@react-navigation/native';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { renderScreen } from '../../test/renderScreen';
import { setUpDevice } from '../../test/setUpDevice';
import { RootNavigator } from './RootNavigator';

setUpDevice();

it('turns screen transitions off when motion is reduced', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);

  renderScreen(
    <NavigationContext value={undefined}>
      <RootNavigator />
    </NavigationContext>
  );

  await waitFor(() =>
    expect(screen.UNSAFE_getByType(ScreenStackItem).props.stackAnimation).toBe('none')
  );
});
