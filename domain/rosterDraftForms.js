// The forms of the line editor: their values and rules.
import * as yup from 'yup';

import { EMPTY_DUTY_FORM, dutyFormSchema, formatDutyForm, parseDutyForm } from './dutyForm';
import { MAX_LINE_COUNT, getMyLineIndex, listDraftLines, parseLineCount } from './rosterDraft';
import { findLineIndex, renumberLines } from './rosterDraftLines';

export const MAX_NAME_LENGTH = 80;
export const SHIFT_KIND = 'SHIFT';

const describeLabelRange = (lines) => `${lines[0].label} to ${lines.at(-1).label}`;

/** Returns the schema of `draft.settings` for a draft with these `lines`. */
export const createSettingsSchema = (lines) =>
  yup.object({
    name: yup
      .string()
      .trim()
      .required('Name this roster')
      .max(MAX_NAME_LENGTH, `Use up to ${MAX_NAME_LENGTH} characters`),
    line_count: yup
      .string()
      .test('range', `Enter 1 to ${MAX_LINE_COUNT}`, (text) => parseLineCount(text) !== null),
    my_line: yup.string().test('line', (text, { parent: settings, createError }) => {
      const keptLines = listDraftLines({ lines, settings });
      const message = `Enter ${describeLabelRange(keptLines)}`;
      return getMyLineIndex(keptLines, text) >= 0 || createError({ message });
    }),
    effective_to: yup
      .string()
      .test(
        'order',
        'Can’t be before the start',
        (date, { parent }) => !date || date >= parent.effective_from,
      ),
  });

/** `kind` is `SHIFT_KIND` or a day code, and `copy_to` holds the indexes of other days to fill. */
export function formatDayForm(day) {
  const dutyValues = day?.review?.values ?? (day?.duty && formatDutyForm(day.duty));
  const isDayOff = day && !day.duty && !day.review;
  return {
    ...(dutyValues ?? EMPTY_DUTY_FORM),
    kind: day?.day_code ?? (isDayOff ? 'OFF' : SHIFT_KIND),
    has_times: Boolean(dutyValues?.sign_on || dutyValues?.sign_off),
    copy_to: [],
  };
}

/** A spare day may have set times, and other day codes have none. */
export const hasDutyFields = ({ kind, has_times }) =>
  kind === SHIFT_KIND || (kind === 'SPARE' && has_times);

export const dayFormSchema = yup.lazy((values) =>
  hasDutyFields(values) ? dutyFormSchema : yup.object(),
);

export const parseDayForm = (values) => ({
  day_code: values.kind === SHIFT_KIND ? null : values.kind,
  duty: hasDutyFields(values) ? parseDutyForm(values) : null,
});

export const createCopyLineSchema = (lines) =>
  yup.object({
    source_line: yup
      .string()
      .test(
        'line',
        `Enter a line from ${describeLabelRange(lines)}`,
        (text) => findLineIndex(lines, text) >= 0,
      ),
  });

export const createRenumberSchema = (lines, lineIndex) =>
  yup.object({
    number: yup
      .string()
      .trim()
      .required('Enter a number')
      .matches(/^\d{1,5}$/, 'Enter a whole number, like 201')
      .test('unique', 'An earlier line has one of these numbers', (text) => {
        const labels = renumberLines(lines, lineIndex, Number(text)).map((line) => line.label);
        return !/^\d+$/.test(text) || new Set(labels).size === labels.length;
      }),
  });
