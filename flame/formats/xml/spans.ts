/** Finds the flames in a file or in pasted text, whatever surrounds them. */

export interface FlameSpan {
  xml: string;
  /** False where the closing tag is missing. */
  complete: boolean;
  /** The comments between it and the flame before. */
  comments: string[];
}

export function findFlames(text: string): FlameSpan[] {
  const spans: FlameSpan[] = [];
  const tokens = /<!--|<(\/?)(?:jwf-)?flame(?=[\s>]|$)/gi;
  const lastCommentEnd = text.lastIndexOf('-->');
  let start = -1;
  let comments: string[] = [];

  function close(end: number, complete: boolean): void {
    const xml = start < 0 ? '' : text.slice(start, end);
    // Talk about a <flame> tag is not a flame.
    if (/^<\S+\s+\w+\s*=|<xform\s/i.test(xml)) {
      spans.push({ xml, complete, comments });
      comments = [];
    }
    start = -1;
  }

  for (let token; (token = tokens.exec(text));) {
    if (token[0] === '<!--') {
      if (lastCommentEnd < tokens.lastIndex) continue;
      const end = text.indexOf('-->', tokens.lastIndex);
      if (start < 0) comments.push(text.slice(tokens.lastIndex, end));
      tokens.lastIndex = end;
    } else {
      close(token.index, token[1] === '/');
      if (!token[1]) start = token.index;
    }
  }
  close(text.length, false);
  return spans;
}
