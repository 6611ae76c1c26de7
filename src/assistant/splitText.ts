/** An upper estimate: three ASCII characters per token, and a token for any other character. */
export function estimateTokenCount(text: string): number {
  const asciiLength = text.replace(/[^\x00-\x7f]/g, '').length;
  return Math.ceil(asciiLength / 3) + text.length - asciiLength;
}

/** Splits `text` between lines into parts within `maximumTokenCount`. A longer line is cut. */
export function splitText(text: string, maximumTokenCount: number): string[] {
  const lines = text.match(new RegExp(`.{1,${Math.floor(maximumTokenCount / 2)}}`, 'gu')) ?? [];
  const parts: string[][] = [];
  let tokenCount = Infinity;
  for (const line of lines) {
    const lineTokenCount = estimateTokenCount(`${line}\n`);
    if (tokenCount + lineTokenCount > maximumTokenCount) {
      parts.push([]);
      tokenCount = 0;
    }
    parts[parts.length - 1].push(line);
    tokenCount += lineTokenCount;
  }
  return parts.map((partLines) => partLines.join('\n'));
}
