import metadata from 'libphonenumber-js/max/metadata';
import { expect, test } from 'vitest';

test("the numbering plan is the installed library's; `vitest -u` renews it", async () => {
  const korea = {
    version: metadata.version,
    country_calling_codes: { 82: ['KR'] },
    countries: { KR: metadata.countries.KR },
    nonGeographic: {},
  };
  await expect(JSON.stringify(korea)).toMatchFileSnapshot(
    '../src/input/korean-numbering-plan.json',
  );
});
