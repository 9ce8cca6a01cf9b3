/** Logger options that keep every line, at every level, for `text()`. */
export function keptLog() {
  const lines = [];
  return {
    logger: { level: 'trace', stream: { write: (line) => lines.push(line) } },
    text: () => lines.join(''),
  };
}
