import { test } from './driver';
import { enlargeText, inEveryLook, SCENES, stage } from './scenes';

for (const name of Object.keys(SCENES)) {
  test(name, async ({ app, page }) => {
    const shoot = (look) => page.screenshot({ path: `build/screenshots/${look}/${name}.png` });
    await stage(app, name);
    await page.evaluate(() => document.activeElement.blur());
    await inEveryLook(page, shoot);
    await enlargeText(page);
    await shoot('large-text-320');
  });
}
