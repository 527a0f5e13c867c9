// Each interaction also waits for the updates that follow it, such as Formik's validation.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

async function fireAndSettle(element, eventName, ...eventArguments) {
  fireEvent(element, eventName, ...eventArguments);
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

export const pressRole = async (role, name) =>
  fireAndSettle(await screen.findByRole(role, { name }), 'press');

export const pressButton = (name) => pressRole('button', name);

export const fillField = async (label, text) =>
  fireAndSettle(await screen.findByLabelText(label), 'changeText', text);

export const setSwitch = async (label, isOn) =>
  fireAndSettle(await screen.findByLabelText(label), 'valueChange', isOn);

/** Waits until the screen that `renderScreen` opened has closed. */
export const waitForClose = (navigation) =>
  waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Home'));
