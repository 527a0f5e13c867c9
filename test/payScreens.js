import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './interactions';
import { renderScreen } from './renderScreen';
import { fakes } from '../dev/fakes';
import { PAY_ROUTES } from '../screens/pay/routes';

/** Renders one of the pay screens, able to open the others, on Wednesday 13 January 2027. */
export const renderPayRoute = (name, options) =>
  renderScreen(PAY_ROUTES[name], {
    now: '2027-01-13T12:00:00+11:00',
    routes: PAY_ROUTES,
    ...options,
  });

export async function pickDate(label, date) {
  await pressButton(new RegExp(`^${label},`));
  await act(async () => screen.UNSAFE_getByType(fakes.DatePicker).props.onPick(date));
}

/** Renders the submitting state before the save runs, as a phone does, so no discard guard fires. */
export async function submitForm(buttonName) {
  fireEvent.press(await screen.findByRole('button', { name: buttonName }));
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}
