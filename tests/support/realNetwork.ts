/** Sets Jest up for an app that talks to a real server. */
import { configure } from '@testing-library/react-native';

Object.assign(globalThis, Reflect.get(globalThis, 'nodeGlobals'));
configure({ asyncUtilTimeout: 30_000 });

// Responses and polls update the app at any time, so no `act` scope can contain every update.
// Testing Library still enables the flag for each of its own renders and events.
beforeAll(() => {
  Reflect.set(globalThis, 'IS_REACT_ACT_ENVIRONMENT', false);
});
