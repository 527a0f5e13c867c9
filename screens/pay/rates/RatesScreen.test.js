import { act, screen } from '@testing-library/react-native';

import { buildRateTable } from '../../../test/builders';
import { fillField, pressButton, pressRole } from '../../../test/interactions';
import { pickDate, renderPayRoute, submitForm } from '../../../test/payScreens';

const WITH_RISE = {
  records: {
    rate_table: [
      buildRateTable(),
      buildRateTable({ effective_from: '2026-07-01', base_rate_millicents: 3_200_000 }),
    ],
  },
};

async function saveForm() {
  await submitForm('Save rates');
  await screen.findByText('Rates saved');
}

it('shows a new rise in the history', async () => {
  await renderPayRoute('Rates', { isOnline: false });

  await pressButton('Add a pay rise or change');
  await pickDate('Applies from', '2026-07-01');
  await fillField('Base hourly rate', '$34.5678');
  await saveForm();

  expect(await screen.findByText('From Wed 1 Jul 2026')).toBeOnTheScreen();
  expect(screen.getByText('Base hourly rate: $30.00 to $34.5678')).toBeOnTheScreen();
});

it('corrects a typo in the first rate without adding a row', async () => {
  const { store } = await renderPayRoute('Rates');

  await pressButton('Fix a mistake');
  await fillField('Base hourly rate', '33');
  await saveForm();

  expect(await store.list('rate_table')).toMatchObject([{ base_rate_millicents: 3_300_000 }]);
});

it('shows the rates of the chosen date in the fields that were not changed', async () => {
  await renderPayRoute('RateForm', WITH_RISE);
  await fillField('Sunday', '2.25');

  await pickDate('Applies from', '2026-03-01');

  expect(screen.getByLabelText('Base hourly rate')).toHaveDisplayValue('30.00');
  expect(screen.getByLabelText('Sunday')).toHaveDisplayValue('2.25');
});

it('keeps a rate that another phone changed while the form was open', async () => {
  const row = buildRateTable();
  const { store } = await renderPayRoute('RateForm', {
    records: { rate_table: [row] },
    params: { rateTableId: row.id },
  });
  await fillField('Sunday', '2.25');
  await act(() =>
    store.write((writer) =>
      writer.cache('rate_table', [{ ...row, base_rate_millicents: 3_300_000 }]),
    ),
  );

  await saveForm();

  expect(await store.list('rate_table')).toMatchObject([
    { sunday_multiplier: 2.25, base_rate_millicents: 3_300_000 },
  ]);
});

it('sets a first meal allowance for past shifts too', async () => {
  const { store } = await renderPayRoute('RateForm', {
    ...WITH_RISE,
    params: { focusField: 'meal_allowance_cents' },
  });

  await fillField('Meal allowance', '16.72');
  await saveForm();

  expect((await store.list('rate_table')).map((row) => row.meal_allowance_cents)).toEqual([
    1672, 1672,
  ]);
});

it('shows the casual rates once the employment type is casual', async () => {
  await renderPayRoute('RateForm');

  await pressRole('radio', 'Casual');

  expect(await screen.findByLabelText('Casual weekday')).toHaveDisplayValue('1.3');
  expect(screen.queryByLabelText('Saturday morning')).toBeNull();
});

it('shows the error beside an invalid multiplier', async () => {
  await renderPayRoute('RateForm');

  await fillField('Sunday', '200');
  await submitForm('Save rates');

  expect(await screen.findByText('Enter 1 to 10, like 1.5')).toBeOnTheScreen();
});

it('deletes a rise after confirmation', async () => {
  await renderPayRoute('Rates', WITH_RISE);

  await pressButton(/From Wed 1 Jul 2026/);
  await pressButton('Delete these rates');
  await pressButton('Delete');

  expect(await screen.findByText('$30.00')).toBeOnTheScreen();
});

it('does not offer to delete the only rates', async () => {
  await renderPayRoute('Rates');

  await pressButton(/Starting rates/);
  await screen.findByText('Edit rates');

  expect(screen.queryByRole('button', { name: 'Delete these rates' })).toBeNull();
});

it('adds the first rates of a user who had none', async () => {
  await renderPayRoute('Rates', { records: { rate_table: [] } });

  await pressButton('Add rates');
  await fillField('Base hourly rate', '31');
  await saveForm();

  expect(await screen.findByText('$31.00')).toBeOnTheScreen();
});
