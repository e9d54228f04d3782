import * as v from 'valibot';

import type {Steps} from '../steps';
import {isObject, knownFields} from './fieldNames';
import type {Fault, RecordRules} from './records';

const RECORDS_PER_STEP = 200;

export type Identified = {id: string; municipalityId?: string | null};

export type ListReading<Item> = {
  good: Item[];
  faultyCount: number;
  problems: string[];
};

/** The start of a value, in quotes and with a space after it. Nothing if it is not text or a number. */
export function quote(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number'
    ? `${JSON.stringify(String(value).slice(0, 60))} `
    : '';
}

export function isInArea(
  {municipalityId}: Identified,
  townIds: Set<string>,
): boolean {
  return !municipalityId || townIds.has(municipalityId);
}

/** Reads the records of the list called `part`, naming each fault by record and field. */
export function* readList<Item extends Identified>(
  part: string,
  list: unknown[],
  rules: RecordRules<Item>,
  townIds: Set<string>,
): Steps<ListReading<Item>> {
  const names = Object.keys(rules.schema.entries);
  const items = new Map<string, Item>();
  const problems: string[] = [];

  function faultsOf(item: Item): Fault[] {
    const faults = rules.faults?.(item) ?? [];
    if (items.has(item.id)) faults.push(['id', 'is a duplicate']);
    if (!isInArea(item, townIds)) {
      faults.push(['municipalityId', 'is an unknown town']);
    }
    return faults;
  }

  function readRecord(raw: unknown, index: number): void {
    if (!isObject(raw)) {
      problems.push(`${part} #${index + 1}: is not a record`);
      return;
    }
    const fields = knownFields(raw, names);
    const result = v.safeParse(rules.schema, fields, {abortPipeEarly: true});
    const faults = result.success
      ? faultsOf(result.output)
      : result.issues.map((issue): Fault => [
          String(issue.path?.[0].key),
          issue.message,
        ]);
    if (result.success && faults.length === 0) {
      items.set(result.output.id, result.output);
    }
    for (const [name, message] of faults) {
      problems.push(
        `${part} ${quote(fields.id)}(#${index + 1}): ${name} ${quote(fields[name])}${message}`,
      );
    }
  }

  for (let index = 0; index < list.length; index++) {
    readRecord(list[index], index);
    if ((index + 1) % RECORDS_PER_STEP === 0) yield;
  }
  return {
    good: [...items.values()],
    faultyCount: list.length - items.size,
    problems,
  };
}
