/** Breaks `text` into lines for which `fitsLine` holds: at newlines, between words, and inside a word that is too long. */
export function wrapText(text: string, fitsLine: (line: string) => boolean): string[] {
  return text.split('\n').flatMap(paragraph => {
    const lines: string[] = [];
    let line = '';
    for (const word of paragraph.trim().split(/\s+/)) {
      const extendedLine = line === '' ? word : `${line} ${word}`;
      if (fitsLine(extendedLine)) {
        line = extendedLine;
        continue;
      }
      if (line !== '') lines.push(line);
      line = '';
      for (const character of word) {
        if (line !== '' && !fitsLine(line + character)) {
          lines.push(line);
          line = '';
        }
        line += character;
      }
    }
    return [...lines, line];
  });
}
