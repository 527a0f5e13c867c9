import { migrateDatabase } from './migrations';
import {
  replaceRecordRows,
  selectPatternSummaries,
  selectRecords,
  selectUnseenChanges,
} from './records';
import { createSqlite } from '../test/sqlite';

let connection;
beforeEach(async () => {
  connection = await createSqlite().openDatabase('test.db');
  await migrateDatabase(connection);
});

async function explainSelect(filters) {
  const getAllAsync = jest.fn(async () => []);
  await selectRecords({ getAllAsync }, 'bus_check', filters);
  const [sql, parameters] = getAllAsync.mock.calls[0];
  const steps = await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  return steps.map(({ detail }) => detail).join('\n');
}

describe('selectRecords', () => {
  it.each([
    [{ ids: ['a'] }, '(record_type=? AND id=?)'],
    [{ ids: ['a', 'b'] }, '(record_type=? AND id=?)'],
    [{ parentIds: ['a'] }, '(record_type=? AND parent_id=?)'],
    [{ parentIds: ['a', 'b'] }, '(record_type=? AND parent_id=?)'],
    [{ from: 'a', to: 'b' }, '(record_type=? AND sort_key>? AND sort_key<?)'],
  ])('answers %j from an index', async (filters, expectedSearch) => {
    expect(await explainSelect(filters)).toContain(expectedSearch);
  });

  it.each([{}, { parentIds: ['a'] }])('reads a page of %j without sorting', async (filters) => {
    const plan = await explainSelect({ ...filters, isDescending: true, limit: 30 });

    expect(plan).not.toContain('TEMP B-TREE');
  });

  it.each([{ ids: [] }, { parentIds: [] }])('runs no statement for %j', async (filters) => {
    const getAllAsync = jest.fn();

    expect(await selectRecords({ getAllAsync }, 'shift', filters)).toEqual([]);
    expect(getAllAsync).not.toHaveBeenCalled();
  });
});

describe('selectPatternSummaries', () => {
  it('lists the live patterns without their lines', async () => {
    const row = {
      record_type: 'roster_pattern',
      server_data: null,
      server_version: 1,
      sync: 'local',
    };
    await replaceRecordRows(connection, [
      { ...row, id: 'live', data: { id: 'live', lines: [{ line_no: 1 }] } },
      { ...row, id: 'deleted', data: null },
    ]);

    expect(await selectPatternSummaries(connection)).toEqual([{ id: 'live' }]);
  });
});

describe('selectUnseenChanges', () => {
  it('leaves out only a change whose version is stored', async () => {
    const row = { record_type: 'shift', id: 'a', data: {}, server_data: {}, sync: 'uploaded' };
    await replaceRecordRows(connection, [{ ...row, server_version: 7 }]);
    const [stored, newer, unknown] = [
      { record_type: 'shift', record_id: 'a', version: 7 },
      { record_type: 'shift', record_id: 'a', version: 8 },
      { record_type: 'shift', record_id: 'b', version: 7 },
    ];

    const changes = await selectUnseenChanges(connection, [stored, newer, unknown]);

    expect(changes).toEqual([newer, unknown]);
  });
});
