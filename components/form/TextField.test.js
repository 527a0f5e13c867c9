import { render, screen } from '@testing-library/react-native';

import { TextBox } from './TextField';

it('shows its prefix before a plain value', () => {
  render(<TextBox label="Amount" prefix="$" value="34.50" />);

  expect(screen.getByText('$')).toBeOnTheScreen();
});

it('hides its prefix when the value already starts with it', () => {
  render(<TextBox label="Amount" prefix="$" value="$34.50" />);

  expect(screen.queryByText('$')).toBeNull();
});
