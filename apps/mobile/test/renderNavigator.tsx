import {
  createNavigationContainerRef,
  NavigationContainer,
  NavigationContext,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { waitFor } from '@testing-library/react-native';
import { renderScreen } from './renderScreen';

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

/**
 * For code that needs a real navigator, such as opening a link or blocking the back button.
 * `routes` maps names to `{ component, path }`, and the first is shown. Returns the navigator's ref.
 */
export async function renderNavigator(routes, runtime = null) {
  const navigation = createNavigationContainerRef();
  const entries = Object.entries(routes);
  const screens = Object.fromEntries(entries.map(([name, { path = name }]) => [name, path]));
  const linking = { prefixes: [], config: { screens }, getInitialURL: () => null };
  renderScreen(
    <NavigationContext value={undefined}>
      <NavigationContainer ref={navigation} linking={linking}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {entries.map(([name, { component = EmptyScreen }]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {runtime}
      </NavigationContainer>
    </NavigationContext>
  );
  await waitFor(() => expect(navigation.isReady()).toBe(true));
  return navigation;
}
