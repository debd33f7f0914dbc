import {readFile} from 'node:fs/promises';
import {press} from './app.js';

/** Presses a button that saves a file. → {name, buffer} */
export const savedFile = async (page, label) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, label),
  ]);
  return {
    name: download.suggestedFilename(),
    buffer: await readFile(await download.path()),
  };
};

/** Presses a button that asks for a file, and gives it {name, buffer}. */
export const chooseFile = async (page, label, file) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, label),
  ]);
  await chooser.setFiles({mimeType: 'text/plain', ...file});
};
