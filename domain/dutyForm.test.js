import {
  EMPTY_BREAK_FORM,
  EMPTY_DUTY_FORM,
  dutyFormSchema,
  formatDutyForm,
  parseDutyForm,
} from './dutyForm';

const buildForm = (sign_on, sign_off, ...breaks) => ({
  ...EMPTY_DUTY_FORM,
  sign_on,
  sign_off,
  breaks: breaks.map(([start, end]) => ({ ...EMPTY_BREAK_FORM, start, end })),
});

const listErrors = (form) =>
  dutyFormSchema.validate(form, { abortEarly: false }).then(
    () => [],
    (error) => error.errors,
  );

it.each([
  ['a shift of exactly 16 hours', buildForm('06:00', '22:00')],
  ['an overnight shift with a break after midnight', buildForm('2000', '400', ['0030', '100'])],
  ['a sign-on past midnight', buildForm('24:20', '08:00')],
  ['breaks out of order', buildForm('6', '18', ['14', '15'], ['9', '10'])],
  ['a break that ends at sign-off', buildForm('6', '12', ['1130', '12'])],
])('accepts %s', async (_, form) => {
  expect(await listErrors(form)).toEqual([]);
});

it.each([
  ['Enter the sign-on time', buildForm('', '14:00')],
  ['Enter a time like 05:30', buildForm('5:75', '14:00')],
  ['Sign-off must be after sign-on', buildForm('06:00', '06:00')],
  ['A shift can’t be longer than 16 hours', buildForm('06:00', '22:01')],
  ['A shift can’t be longer than 16 hours. For pm, enter 13:30', buildForm('5.30', '1.30')],
  ['Breaks must fall inside the shift', buildForm('06:00', '14:00', ['13:30', '14:01'])],
  ['Breaks must fall inside the shift', buildForm('06:00', '14:00', ['05:59', '06:30'])],
  ['A break must end after it starts', buildForm('06:00', '14:00', ['10:00', '09:30'])],
  ['This overlaps another break', buildForm('6', '14', ['9', '10'], ['959', '11'])],
  ['That’s too long for a list of routes', { ...buildForm('6', '14'), routes: '1'.repeat(41) }],
])('reports “%s”', async (message, form) => {
  expect(await listErrors(form)).toEqual([message]);
});

it('reports a break that starts outside the shift on its start field', async () => {
  const form = buildForm('06:00', '14:00', ['05:30', '06:30']);

  await expect(dutyFormSchema.validate(form)).rejects.toMatchObject({ path: 'breaks[0].start' });
});

it('puts a sign-off that is earlier on the clock on the next day', () => {
  expect(parseDutyForm(buildForm('16:20', '00:48')).sign_off_minutes).toBe(1488);
});

it('keeps a sign-on past midnight through formatting and parsing', () => {
  const form = buildForm('24:20', '08:00', ['04:00', '04:30']);

  expect(formatDutyForm(parseDutyForm(form))).toEqual(form);
});
