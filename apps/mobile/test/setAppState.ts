import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Calls every listener that was added since the mock was last cleared. */
export function setAppState(state) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}
