import { formatRateForm, parseRateForm, rateFormSchema } from './rateForm';
import { buildRateTable } from '../test/builders';

const validate = (overrides) =>
  rateFormSchema.validate({ ...formatRateForm(buildRateTable()), ...overrides });

it('parses its own text back to the same values', () => {
  const row = buildRateTable({ base_rate_millicents: 4_981_842, meal_allowance_cents: 1672 });

  expect(row).toMatchObject(parseRateForm(formatRateForm(row)));
});

it.each([
  ['base_rate_millicents', ''],
  ['base_rate_millicents', '0'],
  ['base_rate_millicents', '500.01'],
  ['sunday_multiplier', '0.99'],
  ['sunday_multiplier', '1.125'],
  ['bracket_early_pct', '201'],
  ['bracket_early_end', '24:00'],
  ['bracket_late_start', '05:59'],
  ['meal_allowance_cents', 'free'],
])('rejects %s of "%s"', async (name, text) => {
  await expect(validate({ [name]: text })).rejects.toThrow();
});

it('ignores an invalid field that the employment type hides', async () => {
  await expect(validate({ employment: 'casual', sunday_multiplier: '' })).resolves.toBeDefined();
});
