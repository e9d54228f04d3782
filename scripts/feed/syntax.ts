import {printParseErrorCode, visit} from 'jsonc-parser';

import {plainName} from '../../src/lib/feed/fieldNames';
import {BAD_BYTE} from '../../src/lib/feed/readFeed';
import {quote} from '../../src/lib/feed/readList';

type ErrorName = ReturnType<typeof printParseErrorCode>;

const EXPLANATIONS: Partial<Record<ErrorName, string>> = {
  PropertyNameExpected:
    'a name in straight double quotes is expected: is there a comma too many before it?',
  ValueExpected: 'a value is expected: is there a comma too many before it?',
  CommaExpected: 'a comma is missing before this',
  ColonExpected: 'a colon is missing before this',
  CloseBraceExpected: 'a } is missing',
  CloseBracketExpected: 'a ] is missing',
  InvalidSymbol: 'text must be in straight double quotes',
  InvalidCommentToken: 'JSON has no comments',
  UnexpectedEndOfString:
    'this text has no closing quote on its line: write a line break as \\n',
};

/** Lines and columns are given from 0, and printed from 1 as an editor shows them. */
function at(line: number, column: number): string {
  return `line ${line + 1}, column ${column + 1}`;
}

function encodingProblem(text: string): string | undefined {
  const offset = text.indexOf(BAD_BYTE);
  if (offset < 0) return undefined;
  const lines = text.slice(0, offset).split(/\r\n?|\n/);
  return `${at(lines.length - 1, lines.at(-1)?.length ?? 0)}: this character is not UTF-8: type it again and save the file as UTF-8`;
}

/** The first slip in encoding or syntax, since the rest follow from it; or else every repeated key. */
export function syntaxProblems(text: string): string[] {
  let slip = encodingProblem(text);
  if (slip) return [slip];
  const repeats: string[] = [];
  const openObjects: Set<string>[] = [];
  visit(
    text,
    {
      onObjectBegin: () => void openObjects.push(new Set()),
      onObjectEnd: () => void openObjects.pop(),
      onObjectProperty(key, _offset, _length, line, column) {
        const seen = openObjects.at(-1);
        if (seen?.has(plainName(key))) {
          repeats.push(
            `${at(line, column)}: ${quote(key)}is repeated, so one of the two would be lost`,
          );
        }
        seen?.add(plainName(key));
      },
      onError(code, _offset, _length, line, column) {
        const name = printParseErrorCode(code);
        slip ??= `${at(line, column)}: ${EXPLANATIONS[name] ?? `this is not JSON (${name})`}`;
      },
    },
    {disallowComments: true},
  );
  return slip ? [slip] : repeats;
}
