import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { decodeRecord, getFormatVersion } from '../recordFormat';
import { backupManifestFormat } from './backupManifestFormat';
import { postBatchFormat, postFormat } from './postFormat';
import { reelProjectFormat } from './reelProjectFormat';
import { VALUE_FORMATS } from './valueFormats';

const FORMATS = [
  backupManifestFormat,
  postBatchFormat,
  postFormat,
  reelProjectFormat,
  ...Object.values(VALUE_FORMATS),
];

/** A released fixture is never edited: a new shape needs a migration and a new fixture. */
function readFixture(format, version) {
  return JSON.parse(
    readFileSync(
      `${__dirname}/../../../test/fixtures/formats/${format.name}.v${version}.json`,
      'utf8',
    ),
  );
}

describe.each(FORMATS)('the $name format', format => {
  const currentVersion = getFormatVersion(format);
  const versions = Array.from({ length: currentVersion }, (_, index) => index + 1);

  test.each(versions)('opens a version %i record whole', version => {
    const storedText = JSON.stringify(readFixture(format, version).record);

    expect(decodeRecord(format, storedText)).toEqual(
      readFixture(format, currentVersion).record.data,
    );
  });

  test('has not changed its shape without a migration', () => {
    // Zod's own date-time pattern changes between its releases and is not part of the shape.
    const omitPattern = ({ jsonSchema }) =>
      jsonSchema.format === 'date-time' && delete jsonSchema.pattern;

    expect(z.toJSONSchema(format.schema, { override: omitPattern })).toEqual(
      readFixture(format, currentVersion).shape,
    );
  });
});
