const BLANK_PAGE = '/metadata.json';

/** expo-sqlite keeps each file in a slot of the browser's private file system, after a header. */
const HEADER_BYTES = 4096;

/** Replaces the database file, from a page that does not have it open. */
export async function putDatabase(page, bytes) {
  await page.goto('/');
  await page.getByRole('heading').first().waitFor();
  await page.goto(BLANK_PAGE);
  await page.evaluate(
    async ([base64, headerBytes]) => {
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('expo-sqlite');
      for await (const slot of folder.values()) {
        const header = await (await slot.getFile()).slice(0, 512).text();
        if (!header.includes('nights.db\0')) continue;
        let writer;
        // The app's worker lets go of its files a moment after the page has gone.
        while (
          !(writer = await slot.createWritable({ keepExistingData: true }).catch(() => null))
        ) {
          await new Promise(requestAnimationFrame);
        }
        await writer.truncate(headerBytes);
        await writer.write({
          type: 'write',
          position: headerBytes,
          data: Uint8Array.fromBase64(base64),
        });
        return writer.close();
      }
      throw new Error('No database file to replace');
    },
    [Buffer.from(bytes).toString('base64'), HEADER_BYTES],
  );
}

/** Every stored file as bytes, named as SQLite knows it. Free slots have no name. */
export async function readFiles(page) {
  await page.goto(BLANK_PAGE);
  const slots = await page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const contents = [];
    for await (const slot of folder.values()) {
      contents.push(new Uint8Array(await (await slot.getFile()).arrayBuffer()).toBase64());
    }
    return contents;
  });
  return slots.map((base64) => {
    const bytes = Buffer.from(base64, 'base64');
    return {
      name: bytes.toString('latin1', 0, bytes.indexOf(0)),
      bytes: bytes.subarray(HEADER_BYTES),
    };
  });
}

export async function readDatabase(page) {
  return (await readFiles(page)).find(({ name }) => name.endsWith('nights.db')).bytes;
}
