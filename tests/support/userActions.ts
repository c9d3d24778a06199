import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Waits until a button with that name is enabled and idle, then presses the first one. */
export async function pressButton(name: string | RegExp) {
  const [button] = await screen.findAllByRole('button', { name, disabled: false, busy: false });
  await act(async () => fireEvent.press(button));
}

export async function chooseMenuItem(menuLabel: string | RegExp, name: string) {
  fireEvent.press(await screen.findByRole('button', { name: menuLabel }), {
    nativeEvent: { pageX: 0, pageY: 0 },
  });
  const item = await screen.findByRole('menuitem', { name });
  await act(async () => fireEvent(item, 'onPress'));
}

/** Calls every listener since the mock of `AppState.addEventListener` was last cleared. */
export function setAppState(state: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => {
    for (const [eventName, listener] of calls) if (eventName === 'change') listener(state);
  });
}

/** Waits until the control with this accessibility label is enabled, then presses it. */
export async function pressControl(label: string | RegExp) {
  await waitFor(() => expect(screen.getByLabelText(label)).toBeEnabled());
  fireEvent.press(screen.getByLabelText(label), { nativeEvent: { pageX: 0, pageY: 0 } });
}

export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}
