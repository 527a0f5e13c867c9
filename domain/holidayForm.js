import * as yup from 'yup';

import { MINUTES_PER_DAY } from './calendar';
import { formatRosterTime } from './format';
import { parseTime } from './input';
import { buildNumberSchema } from './numberFields';

const MAX_NAME_LENGTH = 80;

export const EMPTY_HOLIDAY_FORM = { name: '', date: '', start_time: '' };

export const holidayFormSchema = yup.object({
  name: yup
    .string()
    .trim()
    .required('Give the holiday a name')
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`),
  date: yup.string().required('Choose the date'),
  start_time: buildNumberSchema({
    parse: parseTime,
    max: MINUTES_PER_DAY - 1,
    message: 'Enter a time like 19:00, or leave it empty',
    isOptional: true,
  }),
});

export const parseHolidayForm = (values) => ({
  name: values.name.trim(),
  date: values.date,
  start_time: formatRosterTime(parseTime(values.start_time) ?? 0),
});
