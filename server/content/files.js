import {readFile, readdir} from 'node:fs/promises';
import {join} from 'node:path';

export const CONTENT_DIR = join(import.meta.dirname, '../../content');

/** (folder under content/) → the records of every JSON file in it; a file holds one or an array. */
export const readContentFolder = async folder => {
  const directory = join(CONTENT_DIR, folder);
  const names = (await readdir(directory))
    .filter(name => name.endsWith('.json'))
    .sort();
  const texts = await Promise.all(
    names.map(name => readFile(join(directory, name), 'utf8')),
  );
  return texts.flatMap(text => JSON.parse(text));
};
