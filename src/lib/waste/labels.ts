import {countGraphemes} from 'unicode-segmenter/grapheme';

import {
  WASTE_TYPES,
  type WasteEntry,
  type WasteKind,
  type WasteType,
  type Weekday,
} from '../../types/waste';
import {tidyLine} from '../text';
import {hasEntry} from './entries';

export const MAX_LABEL_LENGTH = 20;

/** Not a space, a control, a lone accent, or a filler that draws nothing. */
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

export type LabelProblem = 'empty' | 'tooLong' | 'duplicate';

export function labelLength(typed: string): number {
  return countGraphemes(tidyLine(typed));
}

/**
 * What to add for a label typed under "Other". The name of a built-in type
 * means that type, so a reminder never reads "Paper, paper".
 */
export function readLabel(
  typed: string,
  weekday: Weekday,
  entries: WasteEntry[],
  nameOf: (wasteType: WasteType) => string,
): WasteKind | LabelProblem {
  const label = tidyLine(typed);
  if (!VISIBLE.test(label)) return 'empty';
  if (labelLength(label) > MAX_LABEL_LENGTH) return 'tooLong';
  const builtIn = WASTE_TYPES.find(
    type =>
      type !== 'other' && nameOf(type).toLowerCase() === label.toLowerCase(),
  );
  const kind: WasteKind = builtIn
    ? {wasteType: builtIn}
    : {wasteType: 'other', customLabel: label};
  return hasEntry(entries, weekday, kind) ? 'duplicate' : kind;
}

/** Each label once, whatever its case. */
export function labelsUsed(entries: WasteEntry[]): string[] {
  const labels = new Map<string, string>();
  for (const {customLabel} of entries) {
    if (customLabel) labels.set(customLabel.toLowerCase(), customLabel);
  }
  return [...labels.values()];
}
