import { setTimeout as sleep } from 'node:timers/promises';

import * as fc from 'fast-check';

import { addDays } from '../domain/calendar';
import { getRosterShiftId } from '../domain/recordIds';
import { buildManualShift, buildPattern } from '../test/builders';
import { expect, test } from './support/fixtures';
import { openHeadlessPhone } from './support/headlessPhone';

const RECORD_TYPES = ['profile', 'rate_table', 'roster_pattern', 'shift', 'overtime_entry'];

const dayOffset = fc.integer({ min: 0, max: 2 });
const stepArbitrary = fc.record({
  phoneIndex: fc.integer({ min: 0, max: 1 }),
  action: fc.oneof(
    {
      weight: 4,
      arbitrary: fc.record({
        name: fc.constant('editShift'),
        dayOffset,
        field: fc.constantFrom('routes', 'duty_number', 'sign_off'),
      }),
    },
    fc.record({ name: fc.constant('editProfile'), field: fc.constantFrom('name', 'phone') }),
    fc.record({ name: fc.constant('addOvertime'), dayOffset }),
    fc.record({ name: fc.constantFrom('removeOvertime', 'importRoster') }),
    {
      weight: 2,
      arbitrary: fc.record({
        name: fc.constant('setNetwork'),
        network: fc.constantFrom('online', 'offline', 'losing_responses'),
      }),
    },
    fc.record({ name: fc.constant('kill'), delayMs: fc.integer({ min: 0, max: 30 }) }),
    fc.record({ name: fc.constant('synchronize') }),
  ),
});

/** What the driver did: the ids that must exist, and each phone's last write to each field. */
const createModel = (userId) => ({
  userId,
  ids: { shift: new Set(), overtime_entry: new Set(), roster_pattern: new Set() },
  lastWrites: new Map(),
});

async function writeField({ writer, model, phoneIndex }, recordType, id, field, value) {
  await writer.update(recordType, id, { [field]: value });
  const key = `${recordType}/${id}/${field}`;
  model.lastWrites.set(key, { ...model.lastWrites.get(key), [phoneIndex]: value });
}

async function storeRosterShift({ writer, model }, offset) {
  const date = addDays('2027-03-01', offset);
  const id = getRosterShiftId(model.userId, date, 0);
  await writer.create('shift', buildManualShift(date, '08:00-12:00', { id, source: 'roster' }));
  model.ids.shift.add(id);
  return { id, date };
}

// `stepIndex` makes every written value distinct.
const WRITE_ACTIONS = {
  async editShift(context, { dayOffset: offset, field }) {
    const { id, date } = await storeRosterShift(context, offset);
    const values = {
      routes: [`R${context.stepIndex}`],
      duty_number: `D${context.stepIndex}`,
      sign_off: `${date}T13:${String(context.stepIndex).padStart(2, '0')}`,
    };
    await writeField(context, 'shift', id, field, values[field]);
  },
  editProfile: (context, { field }) =>
    writeField(context, 'profile', context.model.userId, field, `0400 ${context.stepIndex}`),
  async addOvertime(context, { dayOffset: offset }) {
    const shift = await storeRosterShift(context, offset);
    const entry = { shift_id: shift.id, minutes: 10, multiplier: 1.5, note: '' };
    context.model.ids.overtime_entry.add(await context.writer.create('overtime_entry', entry));
  },
  async removeOvertime({ writer, model }) {
    const [entry] = await writer.list('overtime_entry');
    if (!entry) return;
    await writer.remove('overtime_entry', entry.id);
    model.ids.overtime_entry.delete(entry.id);
  },
  async importRoster(context) {
    const pattern = buildPattern([Array(7).fill('08:00-12:00')]);
    context.model.ids.roster_pattern.add(await context.writer.create('roster_pattern', pattern));
    for (const offset of [0, 1]) await storeRosterShift(context, offset);
  },
};

async function runStep({ phone, action, ...context }) {
  if (action.name === 'setNetwork') {
    phone.network = action.network;
  } else if (action.name === 'synchronize') {
    await phone.synchronize();
  } else if (action.name === 'kill') {
    await sleep(action.delayMs);
    await phone.relaunch();
  } else {
    await phone.store.write((writer) => WRITE_ACTIONS[action.name]({ ...context, writer }, action));
  }
}

async function readRecords(phone) {
  const lists = await Promise.all(RECORD_TYPES.map((recordType) => phone.store.list(recordType)));
  return Object.fromEntries(RECORD_TYPES.map((recordType, index) => [recordType, lists[index]]));
}

function expectModelHolds(model, records) {
  for (const [recordType, ids] of Object.entries(model.ids)) {
    expect(records[recordType].map(({ id }) => id).sort()).toEqual([...ids].sort());
  }
  for (const [key, valueByPhone] of model.lastWrites) {
    const [recordType, id, field] = key.split('/');
    const record = records[recordType].find((item) => item.id === id);
    expect(Object.values(valueByPhone), key).toContainEqual(record[field]);
  }
}

test('two phones converge after random edits, imports, outages and kills', async ({
  services,
  createDriver,
}) => {
  test.slow();
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 25, maxLength: 59, size: 'max' }),
    async (steps) => {
      const user = await createDriver();
      const model = createModel(user.id);
      const phones = [
        await openHeadlessPhone(services, user),
        await openHeadlessPhone(services, user),
      ];
      try {
        for (const [stepIndex, { phoneIndex, action }] of steps.entries()) {
          await runStep({ phone: phones[phoneIndex], phoneIndex, stepIndex, action, model });
        }
        phones.forEach((phone) => (phone.network = 'online'));
        for (const phone of [...phones, ...phones]) expect(await phone.synchronize()).toBeNull();
        phones.push(await openHeadlessPhone(services, user));

        const serverRecords = await readRecords(phones[2]);
        expect(await readRecords(phones[0])).toEqual(serverRecords);
        expect(await readRecords(phones[1])).toEqual(serverRecords);
        expectModelHolds(model, serverRecords);
      } finally {
        await Promise.all(phones.map((phone) => phone.kill()));
      }
    },
  );
  await fc.assert(property, { seed: 20270111, numRuns: 20, endOnFailure: true });
});
