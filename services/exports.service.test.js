import { parse as parseCsv } from 'csv-parse/sync';
import nodeIcal from 'node-ical';

import {
  exportIncident,
  exportPayCsv,
  exportPayStatement,
  exportRosterCalendar,
} from './exports.service';
import { createTestAccount } from '../test/account';
import { buildManualShift } from '../test/builders';
import { buildSampleRoster } from '../test/sampleRoster';

const WEEK = { from: '2027-01-11', to: '2027-01-17' };
const shift = buildManualShift('2027-01-15', '20:00-01:30');

async function readExport(exportFile, subject, options) {
  const share = jest.fn();
  const { account } = await createTestAccount({
    device: { sharing: { shareText: share, sharePdf: share } },
    ...options,
  });
  await exportFile(account, subject);
  const [{ text, html }] = share.mock.lastCall;
  return text ?? html;
}

async function readEvents(options, range = WEEK) {
  const components = nodeIcal.sync.parseICS(await readExport(exportRosterCalendar, range, options));
  return Object.values(components).filter(({ type }) => type === 'VEVENT');
}

const readRows = async (options) =>
  parseCsv(await readExport(exportPayCsv, WEEK, options), { bom: true, columns: true });

const withAllowance = (name) => ({
  records: {
    shift: [shift],
    allowance: [{ id: 'a', shift_id: shift.id, name, amount_cents: 500 }],
  },
});

describe('calendar', () => {
  it('has the instants of an overnight shift in Adelaide', async () => {
    const [event] = await readEvents({
      rates: { holiday_state: 'SA' },
      records: { shift: [shift] },
    });

    expect([event.start.getTime(), event.end.getTime()]).toEqual([
      Date.parse('2027-01-15T20:00+10:30'),
      Date.parse('2027-01-16T01:30+10:30'),
    ]);
  });

  it('keeps the UID of a roster shift after the roster is imported again', async () => {
    const readUids = async () =>
      (await readEvents({ records: { roster_pattern: [buildSampleRoster()] } })).map(
        ({ uid }) => uid,
      );

    const [firstUids, secondUids] = [await readUids(), await readUids()];

    expect(new Set(firstUids).size).toBe(5);
    expect(secondUids).toEqual(firstUids);
  });

  it('marks a removed shift as cancelled', async () => {
    const events = await readEvents({ records: { shift: [{ ...shift, status: 'cancelled' }] } });

    expect(events).toMatchObject([{ status: 'CANCELLED' }]);
  });

  it('keeps text with delimiters inside its property', async () => {
    const routes = ['1;2,3\r\nEND:VEVENT\nBEGIN:VEVENT'];

    const events = await readEvents({ records: { shift: [{ ...shift, routes }] } });

    expect(events).toMatchObject([{ description: 'Route 1;2,3 \nEND:VEVENT\nBEGIN:VEVENT' }]);
  });
});

describe('CSV', () => {
  it('has a row for each priced line', async () => {
    const rows = await readRows(withAllowance('Uniform, "summer"'));

    expect(rows.map((row) => [row.Item, row.Minutes, row.Multiplier, row.Amount])).toEqual([
      ['Evening', '240', '1.125', '135.00'],
      ['Saturday morning', '90', '1.5', '67.50'],
      ['Uniform, "summer"', '', '', '5.00'],
    ]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])('writes %j as text', async (name) => {
    const rows = await readRows(withAllowance(name));

    expect(rows.at(-1).Item).toBe(`'${name}`);
  });
});

describe('PDF pages', () => {
  it('shows the total of the period', async () => {
    expect(await readExport(exportPayStatement, WEEK, withAllowance('Uniform'))).toContain(
      '$207.50',
    );
  });

  it('escapes the name of an allowance', async () => {
    const page = await readExport(exportPayStatement, WEEK, withAllowance('<img src=x>'));

    expect(page).toContain('&lt;img src=x&gt;');
  });

  it('escapes the description of an incident', async () => {
    const instant = '2027-01-15T09:00:00Z';
    const incident = {
      type: 'fare',
      description: '<b>Hi</b>',
      photo_ids: [],
      occurred_at: instant,
      created_at: instant,
    };

    expect(await readExport(exportIncident, incident)).toContain('&lt;b&gt;Hi&lt;/b&gt;');
  });
});
