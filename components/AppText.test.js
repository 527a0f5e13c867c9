import { render, screen } from '@testing-library/react-native';

import { AppText } from './AppText';

it('keeps each number of a duration on the same line as its unit', () => {
  render(<AppText>Only 7 h 48 min rest</AppText>);

  expect(screen.toJSON().children).toEqual(['Only 7\u00A0h 48\u00A0min rest']);
});
