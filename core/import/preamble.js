const NAMED_SEPARATORS = new Map([
  ['tab', '\t'],
  ['comma', ','],
  ['semicolon', ';'],
  ['pipe', '|'],
  ['colon', ':'],
  ['space', ' '],
]);

const SETTING =
  /^(?:#(separator|html|tags|columns|notetype|deck|if matches|(?:guid|notetype|deck|tags) column):|"?(sep)=)(.*)\n?/i;

/**
 * Reads the lines with which Anki (`#separator:tab`) and Excel (`sep=;`) describe a file.
 * (text) → {body, lines, separator?, html?, names?, deckColumn?, notCardText: column indexes}
 */
export const readPreamble = text => {
  const found = {body: text, lines: 0, notCardText: []};
  for (let match; (match = SETTING.exec(found.body));) {
    const name = (match[1] ?? match[2]).toLowerCase();
    const value = match[3];
    const word = /\w*/.exec(value.trim().toLowerCase())[0];
    if (name === 'separator' || name === 'sep') {
      found.separator = NAMED_SEPARATORS.get(word) ?? /^[^"]/.exec(value)?.[0];
    } else if (name === 'html') {
      found.html = word === 'true';
    } else if (name === 'columns') {
      found.names = value;
    } else if (name.endsWith(' column')) {
      found.notCardText.push(word - 1);
      if (name === 'deck column') {
        found.deckColumn = word - 1;
      }
    }
    found.body = found.body.slice(match[0].length);
    found.lines += 1;
  }
  return found;
};
