import { open } from '@op-engineering/op-sqlite';
import { sqlite } from '../sqlite';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

const openMock = open as jest.Mock;
const nativeTransaction = { execute: jest.fn(async () => ({ rowsAffected: 1, rows: [] })) };
const nativeDatabase = {
  execute: jest.fn(async () => ({ rowsAffected: 0, rows: [{ id: 'lion' }] })),
  transaction: (work: (transaction: unknown) => Promise<void>) => work(nativeTransaction),
};

beforeEach(() => {
  jest.clearAllMocks();
  openMock.mockReturnValue(nativeDatabase);
});

it('passes no undefined option, on which the library throws', async () => {
  await sqlite.openWritable('user.db');

  expect(openMock.mock.lastCall).toStrictEqual([{ name: 'user.db' }]);
});

it('splits a read-only path into location and name', async () => {
  await sqlite.openReadOnly('/files/pack/content.db');

  expect(openMock.mock.lastCall).toStrictEqual([
    { name: 'content.db', location: '/files/pack', readOnly: true },
  ]);
});

it('turns a synchronous open failure into a rejection', async () => {
  openMock.mockImplementation(() => {
    throw new Error('unable to open database file');
  });

  await expect(sqlite.openReadOnly('/files/missing.db')).rejects.toThrow('unable to open');
});

it('returns the rows of a query', async () => {
  const database = await sqlite.openWritable('user.db');

  expect(await database.query('SELECT ? AS id', ['lion'])).toEqual([{ id: 'lion' }]);
  expect(nativeDatabase.execute).toHaveBeenCalledWith('SELECT ? AS id', ['lion']);
});

it('sends writes through the queued transaction', async () => {
  const database = await sqlite.openWritable('user.db');

  await database.runTransaction(({ execute }) => execute('DELETE FROM entries WHERE id = ?', [1]));

  expect(nativeTransaction.execute).toHaveBeenCalledWith('DELETE FROM entries WHERE id = ?', [1]);
  expect(nativeDatabase.execute).not.toHaveBeenCalled();
});

it('passes a failure to the library, which then rolls back', async () => {
  const database = await sqlite.openWritable('user.db');

  const result = database.runTransaction(() => Promise.reject(new Error('disk is full')));

  await expect(result).rejects.toThrow('disk is full');
});
