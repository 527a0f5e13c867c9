import { screen } from '@testing-library/react-native';

import { HolidayCoverageNotice } from './HolidayCoverageNotice';
import { renderScreen } from '../test/renderScreen';

it('warns only for dates outside the listed years', async () => {
  const dates = ['2023-12-31', '2024-01-01', '2028-12-31', '2099-01-01'];

  await renderScreen(() => dates.map((date) => <HolidayCoverageNotice key={date} date={date} />));

  expect(await screen.findAllByText(/Public holidays are only listed for 2024/)).toHaveLength(2);
});
