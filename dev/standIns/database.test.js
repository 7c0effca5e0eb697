import initSqlJs from 'sql.js';
import { createDatabase } from './database';

let SQL;
let database;
let connection;

beforeAll(async () => {
  SQL = await initSqlJs();
});

beforeEach(() => {
  database = createDatabase({ SQL });
  connection = database.openDatabase();
  connection.execute('CREATE TABLE notes (body TEXT)');
});

test('binds strings, numbers and null', () => {
  const rows = connection.execute('SELECT ? AS text, ? AS number, ? AS empty;\n', [
    'é🌱',
    1.5,
    null,
  ]);

  expect(rows).toEqual([{ text: 'é🌱', number: 1.5, empty: null }]);
});

test.each([undefined, true, new Date(0)])('rejects the parameter %p', value => {
  expect(() => connection.execute('SELECT ?', [value])).toThrow('parameters[0] must be');
});

test('rejects two statements in one call', () => {
  expect(() => connection.execute('SELECT 1; SELECT 2')).toThrow('must contain one statement');
});

test('keeps foreign keys enabled across an export', () => {
  connection.execute('PRAGMA foreign_keys = ON');

  database.exportDatabase();

  expect(connection.execute('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

test('reopens with foreign keys disabled', () => {
  connection.execute('PRAGMA foreign_keys = ON');

  expect(database.openDatabase().execute('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 0 }]);
});

test('reopens with the committed rows', () => {
  connection.execute("INSERT INTO notes VALUES ('committed')");

  const rows = database.openDatabase().execute('SELECT body FROM notes');

  expect(rows).toEqual([{ body: 'committed' }]);
});

test('opens from exported bytes', () => {
  connection.execute("INSERT INTO notes VALUES ('exported')");

  const copy = createDatabase({ SQL, bytes: database.exportDatabase() });

  expect(copy.openDatabase().execute('SELECT body FROM notes')).toEqual([{ body: 'exported' }]);
});
