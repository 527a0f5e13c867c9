import { keepPreviousData } from '@tanstack/react-query';
import pick from 'lodash/pick';

import { useLocalQuery } from './localQuery';
import { SCHEDULE_TOPICS, loadSchedule } from './schedule.service';
import { listPayItems } from '../domain/payItems';
import { listFinancialYearMonths } from '../domain/payPeriods';

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/**
 * Resolves with `{ from, to, items }` for each of `ranges`. It prices one range per task, so that
 * touches are handled in between, and stops early once `signal` aborts.
 */
export async function loadPayHistory(account, ranges, signal) {
  const history = [];
  for (const range of ranges) {
    await yieldToEventLoop();
    if (signal?.aborted) break;
    const items = listPayItems(await loadSchedule(account, range));
    history.push({ ...range, items: items.map((item) => pick(item, 'earned_at', 'total_cents')) });
  }
  return history;
}

/** The key holds only the ranges, so the result is reused until a record changes. */
export const usePayHistory = (ranges, options) =>
  useLocalQuery({
    key: ['pay-history', ranges],
    topics: SCHEDULE_TOPICS,
    load: (account, { signal }) => loadPayHistory(account, ranges, signal),
    placeholderData: keepPreviousData,
    ...options,
  });

/** `data` has one entry for each month of the financial year so far. */
export const useFinancialYearPay = (today, options) =>
  usePayHistory(listFinancialYearMonths(today), options);
