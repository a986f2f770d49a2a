import { MemoryKeyValueStore } from '../../dev/standIns/MemoryKeyValueStore';
import { EMPTY_COMPOSER } from '../domain/posts/composer';
import { composerFormat } from './formats/composerFormat';
import { ValueRepository } from './ValueRepository';

const NEWER_RECORD = '{"version":99,"data":{"idea":"rye"}}';

async function loadNewerRecord() {
  const keyValueStore = new MemoryKeyValueStore();
  await keyValueStore.setItem('composer', NEWER_RECORD);
  const repository = new ValueRepository(keyValueStore);
  await repository.load(composerFormat);
  return { keyValueStore, repository };
}

test('reports an unreadable record', async () => {
  const { repository } = await loadNewerRecord();

  expect([...repository.unreadableKeys]).toEqual(['composer']);
});

test('keeps a copy of an unreadable record when its key is saved again', async () => {
  const { keyValueStore, repository } = await loadNewerRecord();

  await repository.save(composerFormat, EMPTY_COMPOSER);

  expect([...keyValueStore.values.values()]).toContain(NEWER_RECORD);
});
