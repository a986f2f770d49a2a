import { deflateRawSync } from 'node:zlib';
import { createLanguagePack } from './createLanguagePack';

const content = { name: 'Pâtisserie' };
const createPack = () =>
  createLanguagePack(
    {},
    { content: deflateRawSync(JSON.stringify(content)).toString('base64') },
    { json: 'not deflated' },
  );

describe('createLanguagePack', () => {
  it('inflates only the part that is read', () => {
    expect(createPack().content).toEqual(content);
  });

  it('inflates a part once', () => {
    const pack = createPack();
    expect(pack.content).toBe(pack.content);
  });
});
