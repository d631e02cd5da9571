import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control, and lets the promises and zero-delay timers that it starts finish. */
export async function pressControl(role: 'button' | 'checkbox' | 'radio' | 'tab', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
