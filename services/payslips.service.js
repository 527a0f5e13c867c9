import { keepPreviousData } from '@tanstack/react-query';

import { loadHolidayLookup } from './holidays.service';
import { useLocalMutation, useLocalQuery } from './localQuery';
import { SETTINGS_TOPICS, loadSettings } from './profile.service';
import { SCHEDULE_TOPICS, loadSchedule } from './schedule.service';
import { addDays } from '../domain/calendar';
import { findPossibleCauses } from '../domain/payslipCauses';
import { comparePayslip, findPayslipPeriod } from '../domain/payslips';
import { deriveRecordId } from '../domain/recordIds';
import { sumSchedule } from '../domain/schedule';

const MAX_PERIOD_DAYS = 14;

/** Loads the pay period of `date`. `comparison` is null until its payslip is entered. */
export async function loadPayslipCheck(account, date) {
  const { preferences, rateTables } = await loadSettings(account);
  const payslips = await account.store.list('payslip', {
    from: addDays(date, -MAX_PERIOD_DAYS),
    to: date,
  });
  const { period, payslip } = findPayslipPeriod({ payslips, cycle: preferences, date });
  const days = await loadSchedule(account, period);
  const totals = sumSchedule(days);
  if (!payslip) return { period, days, totals, payslip, comparison: null };

  const gapCents = payslip.gross_cents - totals.total_cents;
  const getHolidays = await loadHolidayLookup(account);
  const comparison = {
    gapCents,
    lines: comparePayslip(payslip, totals),
    causes: findPossibleCauses({ gapCents, days, rateTables, getHolidays }),
  };
  return { period, days, totals, payslip, comparison };
}

export const usePayslipCheck = (date, options) =>
  useLocalQuery({
    key: ['payslip-check', date],
    topics: ['payslip', ...SETTINGS_TOPICS, ...SCHEDULE_TOPICS],
    load: (account) => loadPayslipCheck(account, date),
    placeholderData: keepPreviousData,
    ...options,
  });

export const savePayslip = (writer, { id, period, figures }, { userId }) =>
  writer.upsert('payslip', {
    id: id ?? deriveRecordId(userId, 'payslip', period.from, period.to),
    period_start: period.from,
    period_end: period.to,
    ...figures,
  });

export const useSavePayslip = () => useLocalMutation(savePayslip);

export const useDeletePayslip = () =>
  useLocalMutation((writer, id) => writer.remove('payslip', id));
