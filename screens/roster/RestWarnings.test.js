import { screen } from '@testing-library/react-native';

import { RestWarnings } from './RestWarnings';
import { buildManualShift } from '../../test/builders';
import { renderScreen } from '../../test/renderScreen';

const previousShift = buildManualShift('2027-01-11', '20:00-23:00');
const nextShift = buildManualShift('2027-01-12', '19:00-22:00');
const offeredShift = buildManualShift('2027-01-12', '07:00-10:00');

const renderWarnings = (props) =>
  renderScreen(() => <RestWarnings shift={offeredShift} {...props} />, {
    records: { shift: [previousShift, nextShift] },
  });

it('warns about the rest on both sides of the shift', async () => {
  await renderWarnings();

  expect(await screen.findAllByText(/rest between shifts/)).toHaveLength(2);
});

it('ignores the shift that the driver would give up', async () => {
  await renderWarnings({ ignoredShiftId: previousShift.id });

  expect(await screen.findByText(/rest between shifts/)).toHaveTextContent(/Only 9 h rest/);
});

it('says that it is not a work diary and that some states differ', async () => {
  await renderWarnings();

  expect(
    await screen.findByText(/not a work diary or legal advice\. WA, NT and ACT/),
  ).toBeOnTheScreen();
});
