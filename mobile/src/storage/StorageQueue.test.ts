import { StorageQueue } from './StorageQueue';

test('runs only the last of several writes of one key', async () => {
  const queue = new StorageQueue();
  const writtenValues = [];

  for (const value of ['r', 'ry', 'rye'])
    queue.scheduleWrite('idea', async () => writtenValues.push(value));
  await jest.runAllTimersAsync();

  expect(writtenValues).toEqual(['rye']);
});

test('repeats a failed write at the next flush', async () => {
  const queue = new StorageQueue();
  queue.scheduleWrite('idea', jest.fn().mockRejectedValueOnce(new Error('ENOSPC')));

  expect([await queue.flushWrites(), await queue.flushWrites()]).toEqual([false, true]);
});

test('a failed write does not block other keys', async () => {
  const queue = new StorageQueue();
  const deleteRecord = jest.fn();
  queue.scheduleWrite('first', () => Promise.reject(new Error('ENOSPC')));
  queue.scheduleWrite('second', deleteRecord);

  await queue.flushWrites();

  expect(deleteRecord).toHaveBeenCalledTimes(1);
});

test('a dependent write waits until every other write has succeeded', async () => {
  const queue = new StorageQueue();
  const writeUsage = jest.fn();
  queue.scheduleWrite('usage', writeUsage, { isDependent: true });
  queue.scheduleWrite('post', jest.fn().mockRejectedValueOnce(new Error('ENOSPC')));

  await queue.flushWrites();
  expect(writeUsage).not.toHaveBeenCalled();

  await queue.flushWrites();
  expect(writeUsage).toHaveBeenCalledTimes(1);
});

test('keeps a write that is scheduled while the previous one runs', async () => {
  const queue = new StorageQueue();
  const laterWrite = jest.fn();
  queue.scheduleWrite('idea', async () => queue.scheduleWrite('idea', laterWrite));

  await jest.runAllTimersAsync();

  expect(laterWrite).toHaveBeenCalledTimes(1);
});

test('writes nothing once it is closed', async () => {
  const queue = new StorageQueue();
  const write = jest.fn();

  queue.scheduleWrite('before', write);
  await queue.close();
  queue.scheduleWrite('after', write);
  await jest.runAllTimersAsync();

  expect(write).not.toHaveBeenCalled();
});
