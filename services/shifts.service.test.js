import { loadSchedule } from './schedule.service';
import {
  addShifts,
  cancelShift,
  editShift,
  loadShiftEntry,
  restoreShift,
  saveOvertimeEntry,
} from './shifts.service';
import { getRosterShiftId } from '../domain/recordIds';
import { sumSchedule } from '../domain/schedule';
import { getShiftDuty } from '../domain/shift';
import { createTestAccount } from '../test/account';
import { USER_ID, buildDuty, buildPattern } from '../test/builders';

const WEEK = { from: '2027-01-11', to: '2027-01-17' };
const pattern = buildPattern([['08:00-16:00', '20:00-04:00', null, null, null, null, null]]);
const MONDAY_SHIFT = { shiftId: getRosterShiftId(USER_ID, '2027-01-11', 0), date: '2027-01-11' };

async function openAccount(records) {
  const { account } = await createTestAccount({
    records: { roster_pattern: [pattern], ...records },
  });
  return account;
}

const loadMonday = (account) => loadShiftEntry(account, MONDAY_SHIFT);

async function addOvertime(account, minutes, multiplier = 1.5) {
  const entry = await loadMonday(account);
  await saveOvertimeEntry(account, { entry, record: { minutes, multiplier, note: '' } });
}

async function cancelMonday(account) {
  const { shift } = await loadMonday(account);
  await account.store.write((writer) => cancelShift(writer, shift));
}

async function moveMonday(account, date) {
  const entry = await loadMonday(account);
  await editShift(account, { entry, duty: getShiftDuty(entry.shift), date });
}

describe('addShifts', () => {
  it('refuses an overlap with the previous night’s shift', async () => {
    const account = await openAccount();

    await expect(
      addShifts(account, { duty: buildDuty('03:59-09:00'), dates: ['2027-01-13'] }),
    ).rejects.toThrow('This overlaps your shift on Tue 12 Jan, 20:00 – 04:00.');
  });

  it('refuses an overnight shift that runs into the next day’s', async () => {
    const account = await openAccount();

    await expect(
      addShifts(account, { duty: buildDuty('23:00-08:01'), dates: ['2027-01-10'] }),
    ).rejects.toThrow('Mon 11 Jan');
  });

  it('accepts a shift that starts as another ends', async () => {
    const account = await openAccount();

    await addShifts(account, { duty: buildDuty('04:00-09:00'), dates: ['2027-01-13'] });

    expect(await account.store.list('shift')).toMatchObject([{ sign_on: '2027-01-13T04:00' }]);
  });

  it('adds no repeat when one of them overlaps', async () => {
    const account = await openAccount();
    const dates = ['2027-01-15', '2027-01-18'];

    await expect(addShifts(account, { duty: buildDuty('07:00-09:00'), dates })).rejects.toThrow(
      'Mon 18 Jan',
    );

    expect(await account.store.list('shift')).toEqual([]);
  });

  it('refuses a day of leave', async () => {
    const leave = {
      id: 'leave',
      date: '2027-01-15',
      kind: 'unpaid',
      paid_minutes: 0,
      loading_pct: 0,
    };
    const account = await openAccount({ leave_entry: [leave] });

    await expect(
      addShifts(account, { duty: buildDuty('07:00-09:00'), dates: ['2027-01-15'] }),
    ).rejects.toThrow('You’re on leave on Fri 15 Jan');
  });
});

describe('editShift', () => {
  it('keeps the id and overtime of a moved shift', async () => {
    const account = await openAccount();
    await addOvertime(account, 30);

    await moveMonday(account, '2027-01-21');

    expect(await loadMonday(account)).toMatchObject({
      shift: { id: MONDAY_SHIFT.shiftId, sign_on: '2027-01-21T08:00', edited: true },
      overtimeEntries: [{ minutes: 30 }],
    });
  });

  it('pays nothing on the date that a shift moved from', async () => {
    const account = await openAccount();

    await moveMonday(account, '2027-01-21');

    const [monday] = await loadSchedule(account, WEEK);
    expect(monday).toMatchObject({ entries: [], movedShifts: [{ date: '2027-01-21' }] });
  });

  it('refuses a move onto another shift', async () => {
    const account = await openAccount();

    await expect(moveMonday(account, '2027-01-18')).rejects.toThrow(
      'This overlaps your shift on Mon 18 Jan',
    );
  });

  it('takes covered minutes off the lowest overtime rate first', async () => {
    const account = await openAccount();
    await addOvertime(account, 30, 2);
    await addOvertime(account, 20, 1.5);
    const entry = await loadMonday(account);

    await editShift(account, {
      entry,
      duty: buildDuty('08:00-16:25'),
      date: '2027-01-11',
      coveredOvertimeMinutes: 25,
    });

    expect(await account.store.list('overtime_entry')).toMatchObject([
      { minutes: 25, multiplier: 2 },
    ]);
  });
});

describe('cancelShift', () => {
  it('leaves no pay for the shift or its overtime', async () => {
    const account = await openAccount();
    await addOvertime(account, 30);

    await cancelMonday(account);

    const [monday] = await loadSchedule(account, WEEK);
    expect(sumSchedule([monday])).toMatchObject({ shift_count: 0, total_cents: 0 });
  });
});

describe('restoreShift', () => {
  it('refuses when another shift has taken the time', async () => {
    const account = await openAccount();
    await cancelMonday(account);
    await addShifts(account, { duty: buildDuty('09:00-12:00'), dates: ['2027-01-11'] });

    await expect(restoreShift(account, await loadMonday(account))).rejects.toThrow('09:00 – 12:00');
  });
});

describe('saveOvertimeEntry', () => {
  it('refuses overtime that runs into the next shift', async () => {
    const account = await openAccount();
    await addShifts(account, { duty: buildDuty('17:00-19:00'), dates: ['2027-01-11'] });

    await expect(addOvertime(account, 61)).rejects.toThrow('17:00 – 19:00');
  });
});
