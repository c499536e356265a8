import { STORAGE_CONTRACT } from '../app/test/storageContract';
import { expect, test } from './support';

for (const { name, readResult, expected } of STORAGE_CONTRACT) {
  test(`the storage stand-in ${name}`, async ({ app, page }) => {
    await app.open();
    const disk = await page.evaluateHandle(() => window.previewTestApi.getDisk());
    expect(await disk.evaluate(readResult)).toEqual(expected);
  });
}
