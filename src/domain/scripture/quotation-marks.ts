interface MarkPair {
  opening: string;
  closing: string;
}

const DOUBLE_MARKS: MarkPair = { opening: '“', closing: '”' };
const SINGLE_MARKS: MarkPair = { opening: '‘', closing: '’' };

/** Captures every quotation mark, and no apostrophe inside a word. */
const MARK_PATTERN = /([“”‘]|’(?![A-Za-z]))/;

interface Quotation {
  marks: MarkPair;
  content: Content;
}

type Content = (string | Quotation)[];

interface OpenQuotation extends Quotation {
  /** True for a phrase within a sentence, such as: let your ‘Yes’ be. */
  isInline: boolean;
}

/**
 * Makes an excerpt stand alone. A quotation that starts or ends outside `text` gains its missing
 * mark, and a quotation that encloses all of `text` loses both marks.
 */
export function balanceQuotationMarks(text: string): string {
  return formatContent(removeEnclosingMarks(parseQuotations(text)));
}

function parseQuotations(text: string): Content {
  const tokens = text.split(MARK_PATTERN).filter((token) => token !== '');
  const openQuotations: OpenQuotation[] = [];
  let rootContent: Content = [];
  // A quotation of several paragraphs repeats its opening marks, outermost first, at each of them.
  let repeatableMarks: string[] = [];

  tokens.forEach((token, index) => {
    if (token === repeatableMarks.shift()) return;
    repeatableMarks = token.endsWith('\n') ? openQuotations.map(({ marks }) => marks.opening) : [];

    const previousToken = tokens[index - 1] ?? '';
    const innermostQuotation = openQuotations.at(-1);
    const content = innermostQuotation?.content ?? rootContent;
    const marks = findMarkPair(token);

    if (!marks || isPossessiveApostrophe(tokens, index, innermostQuotation)) {
      content.push(token);
    } else if (token === marks.opening) {
      const quotation = { marks, content: [], isInline: /[A-Za-z] $/.test(previousToken) };
      content.push(quotation);
      openQuotations.push(quotation);
    } else {
      const openIndex = openQuotations.findLastIndex((quotation) => quotation.marks === marks);
      if (openIndex === -1) rootContent = [{ marks, content: rootContent }];
      openQuotations.splice(Math.max(openIndex, 0));
    }
  });
  return rootContent;
}

function findMarkPair(token: string): MarkPair | undefined {
  return [DOUBLE_MARKS, SINGLE_MARKS].find(
    ({ opening, closing }) => token === opening || token === closing,
  );
}

/** Distinguishes "eagles’ wings" from the closing mark in "let your ‘Yes’ be". */
function isPossessiveApostrophe(
  tokens: readonly string[],
  index: number,
  innermostQuotation: OpenQuotation | undefined,
): boolean {
  if (innermostQuotation?.marks === SINGLE_MARKS && innermostQuotation.isInline) return false;

  const previousToken = tokens[index - 1] ?? '';
  const nextToken = tokens[index + 1] ?? '';
  return tokens[index] === '’' && previousToken.endsWith('s') && /^\s[A-Za-z]/.test(nextToken);
}

function removeEnclosingMarks(content: Content): Content {
  const [firstPart] = content;
  return content.length === 1 && typeof firstPart === 'object'
    ? removeEnclosingMarks(firstPart.content)
    : content;
}

function formatContent(content: Content): string {
  return content
    .map((part) =>
      typeof part === 'string'
        ? part
        : `${part.marks.opening}${formatContent(part.content)}${part.marks.closing}`,
    )
    .join('');
}
