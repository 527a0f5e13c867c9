import uniq from 'lodash/uniq';

import {
  formatCount,
  formatDate,
  formatDateWithYear,
  formatDuration,
  formatMoney,
  formatMultiplier,
  formatRate,
} from '../format';
import { countUnenteredDays } from '../payItems';
import { EMPLOYMENT_LABELS } from '../rates';
import { sumSchedule } from '../schedule';
import { html, renderPage } from './html';
import { listPayLineGroups } from './payLines';

const TOTAL_LABELS = {
  ordinary_cents: 'Ordinary',
  penalty_cents: 'Penalties',
  overtime_cents: 'Overtime',
  allowance_cents: 'Allowances',
  leave_cents: 'Leave',
};

const renderLine = ({ label, detail, minutes, multiplier, amount_cents }) =>
  html`<tr>
    <td>${label} <span class="muted">${detail}</span></td>
    <td class="number">${multiplier && formatDuration(minutes)}</td>
    <td class="number">${multiplier && `× ${formatMultiplier(multiplier)}`}</td>
    <td class="number">${formatMoney(amount_cents)}</td>
  </tr>`;

const renderGroup = ({ date, title, lines, total_cents }) =>
  html`<tbody>
    <tr>
      <th colspan="3">${formatDate(date)} · ${title}</th>
      <th class="number">${formatMoney(total_cents)}</th>
    </tr>
    ${lines.map(renderLine)}
  </tbody>`;

const renderTotals = (totals) =>
  html`<table>
    <tbody>
      ${Object.entries(TOTAL_LABELS).map(
        ([field, label]) =>
          html`<tr>
            <td>${label}</td>
            <td class="number">${formatMoney(totals[field])}</td>
          </tr>`,
      )}
      <tr>
        <th>Gross estimate · ${formatDuration(totals.total_minutes)}</th>
        <th class="number">${formatMoney(totals.total_cents)}</th>
      </tr>
    </tbody>
  </table>`;

function describeGaps(days) {
  const dayCount = countUnenteredDays(days);
  return dayCount > 0
    ? `It leaves out ${formatCount(dayCount, 'day')} with no roster line entered.`
    : '';
}

/** Returns the HTML of the statement for `days`, which are the dates of one pay period. */
export function buildPayStatement({ days, profile }) {
  const describeRates = (describe) =>
    uniq(days.map(({ rateTable }) => describe(rateTable))).join(', then ');
  const groups = listPayLineGroups(days);
  return renderPage({
    title: 'Pay estimate',
    details: [
      ['Period', `${formatDateWithYear(days[0].date)} to ${formatDateWithYear(days.at(-1).date)}`],
      ['Driver', `${profile.name}, employee ID ${profile.employee_id}`],
      ['Employment', describeRates((rates) => EMPLOYMENT_LABELS[rates.employment])],
      ['Base rate', `${describeRates((rates) => formatRate(rates.base_rate_millicents))} an hour`],
    ],
    content: html`<p class="notice">
        Indicative only. This is the driver’s own estimate, before tax and super, from the times and
        rates they entered. It is not a payslip. ${describeGaps(days)}
      </p>
      <h2>Summary</h2>
      ${renderTotals(sumSchedule(days))}
      <h2>Day by day</h2>
      ${
        groups.length > 0
          ? html`<table>
              ${groups.map(renderGroup)}
            </table>`
          : 'No shifts or leave.'
      }`,
  });
}
