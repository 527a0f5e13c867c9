// The rules of the sign-in, PIN, profile and depot forms. The server's schemas have the same limits.
import * as yup from 'yup';

import { parseCents, parseMillicents } from './input';
import { DEFAULT_RATES, MAX_BASE_RATE_MILLICENTS } from './rates';

export const CODE_LENGTH = 6;
export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
const MAX_MEAL_ALLOWANCE_CENTS = 50_000;

export const extractDigits = (text) => text.replace(/\D/g, '');

const createTextSchema = (maxLength) =>
  yup.string().trim().max(maxLength, `Use ${maxLength} characters or fewer`);

export const SIGN_IN_SCHEMA = yup.object({
  employee_id: yup
    .string()
    .trim()
    .uppercase()
    .required('Enter your employee ID')
    .matches(/^[A-Z0-9]{4,10}$/, {
      message: 'An employee ID is 4 to 10 letters and numbers',
      excludeEmptyString: true,
    }),
  email: createTextSchema(254)
    .lowercase()
    .required('Enter your email')
    .matches(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, {
      message: 'Enter an email like name@example.com',
      excludeEmptyString: true,
    }),
});

const createPinSchema = (requiredMessage) =>
  yup
    .string()
    .required(requiredMessage)
    .matches(new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`), 'A PIN is 4 to 6 digits');

export const PIN_MISMATCH_MESSAGE = 'Those PINs don’t match';

export const CHANGE_PIN_SCHEMA = yup.object({
  current_pin: createPinSchema('Enter your current PIN'),
  pin: createPinSchema('Choose a new PIN'),
  repeated_pin: yup
    .string()
    .required('Enter the new PIN again')
    .oneOf([yup.ref('pin')], PIN_MISMATCH_MESSAGE),
});

export const DELETE_ACCOUNT_SCHEMA = yup.object({ current_pin: createPinSchema('Enter your PIN') });

export const NEW_DEPOT_SCHEMA = yup.object({
  name: createTextSchema(80).required('Enter the depot’s name').min(2, 'Enter the full name'),
  suburb: createTextSchema(60).required('Enter the suburb or town').min(2, 'Enter the full name'),
  state: yup.string().required('Choose the state'),
});

export const DEPOT_CHOICE_SCHEMA = yup.object({
  depot: yup.mixed().required('Choose your depot'),
});

export const PROFILE_SCHEMA = yup.object({
  name: createTextSchema(80).required('Enter your name'),
  phone: createTextSchema(30).matches(/^\+?[\d\s().-]{6,}$/, {
    message: 'Enter a phone number like 0491 570 006',
    excludeEmptyString: true,
  }),
  emergency_contact: createTextSchema(160),
});

const isAmountInRange = (amount, maximum) => amount > 0 && amount <= maximum;

const PAY_SCHEMA = yup.object({
  employment: yup.string().required('Choose your employment type'),
  holiday_state: yup.string().required('Choose your state'),
  base_rate: yup
    .string()
    .test('base-rate', 'Enter your hourly rate, like 34.50, up to $500', (text = '') =>
      isAmountInRange(parseMillicents(text), MAX_BASE_RATE_MILLICENTS),
    ),
  meal_allowance: yup
    .string()
    .test(
      'meal-allowance',
      'Enter an amount like 16.50, or leave it empty',
      (text = '') => !text.trim() || isAmountInRange(parseCents(text), MAX_MEAL_ALLOWANCE_CENTS),
    ),
});

export const PROFILE_SETUP_SCHEMA = yup.lazy(({ is_driver }) => {
  const schema = PROFILE_SCHEMA.concat(DEPOT_CHOICE_SCHEMA);
  return is_driver ? schema.concat(PAY_SCHEMA) : schema;
});

export const formatProfileForm = (profile) => ({
  name: profile.name ?? '',
  phone: profile.phone ?? '',
  emergency_contact: profile.emergency_contact ?? '',
  is_driver: profile.is_driver,
});

export const parseProfileForm = (values) => ({
  name: values.name.trim(),
  phone: values.phone.trim() || null,
  emergency_contact: values.emergency_contact.trim() || null,
  is_driver: values.is_driver,
});

export const parsePayForm = (values) => ({
  ...DEFAULT_RATES,
  employment: values.employment,
  holiday_state: values.holiday_state,
  base_rate_millicents: parseMillicents(values.base_rate),
  meal_allowance_cents: parseCents(values.meal_allowance),
});
