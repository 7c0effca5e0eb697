import { open } from '@op-engineering/op-sqlite';
import { openDatabase } from './database';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

const executeSync = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  open.mockReturnValue({ executeSync });
  executeSync.mockReturnValue({ rowsAffected: 0, rows: [{ id: 'a' }] });
});

test('opens the database file without running a statement', () => {
  openDatabase();

  expect(open.mock.calls).toEqual([[{ name: 'understory.sqlite' }]]);
  expect(executeSync).not.toHaveBeenCalled();
});

test('passes the statement and its parameters, and returns the rows', () => {
  const rows = openDatabase().execute('SELECT ?, ?, ?', ['a', 1, null]);

  expect(executeSync.mock.calls).toEqual([['SELECT ?, ?, ?', ['a', 1, null]]]);
  expect(rows).toEqual([{ id: 'a' }]);
});

test('defaults to no parameters', () => {
  openDatabase().execute('BEGIN');

  expect(executeSync.mock.calls).toEqual([['BEGIN', []]]);
});
