import {bySection, contactsFor} from '../../src/lib/feed/directory';
import {parseFeedText, readFeed} from '../../src/lib/feed/readFeed';
import type {Feed} from '../../src/lib/feed/records';
import {CONTACT_CATEGORIES} from '../../src/types/feed';
import {syntaxProblems} from './syntax';
import {recordWarnings, typingWarnings} from './warnings';

const MAX_LINES = 20;
const MAX_LINE_LENGTH = 500;
/** Finding the gaps reads every contact once for each town. */
const MAX_TOWNS_COMPARED = 600;

export type Report = {isValid: boolean; lines: string[]};

function shorten(lines: string[]): string[] {
  const shown = lines
    .slice(0, MAX_LINES)
    .map(line =>
      line.length > MAX_LINE_LENGTH
        ? `${line.slice(0, MAX_LINE_LENGTH)}…`
        : line,
    );
  const left = lines.length - shown.length;
  return left > 0 ? [...shown, `… and ${left} more`] : shown;
}

/** The towns whose Contacts would say that a kind of number is not listed. */
function gaps(feed: Feed): string[] {
  const towns = feed.municipalities
    .slice(0, MAX_TOWNS_COMPARED)
    .map(({id, name}) => ({name, sections: bySection(contactsFor(feed, id))}));
  return CONTACT_CATEGORIES.flatMap(kind => {
    const lacking = towns
      .filter(({sections}) =>
        sections.some(({category, data}) => category === kind && !data.length),
      )
      .map(({name}) => name);
    if (lacking.length === 0) return [];
    const isEveryTown = lacking.length === towns.length;
    return `No ${kind} contact: ${isEveryTown ? 'every town' : lacking.join(', ')}`;
  });
}

function summary(feed: Feed): string {
  const {feedVersion, municipalities, contacts, content, alerts} = feed;
  return `Feed ${feedVersion} is valid. Towns: ${municipalities.length}, contacts: ${contacts.length}, content: ${content.length}, alerts: ${alerts.length}`;
}

/** What the app would make of a feed's text at `now`. */
export function reportOn(text: string, now: Date): Report {
  const slips = syntaxProblems(text);
  if (slips.length > 0) return {isValid: false, lines: shorten(slips)};

  const json = parseFeedText(text);
  const {feed, problems} = readFeed(json);
  const warnings = shorten(
    [...(feed ? recordWarnings(feed, now) : []), ...typingWarnings(json)].map(
      warning => `Warning: ${warning}`,
    ),
  );
  if (feed && problems.length === 0) {
    return {
      isValid: true,
      lines: [...shorten([summary(feed), ...gaps(feed)]), ...warnings],
    };
  }
  const outcome = feed ? 'skip each faulty record' : 'refuse the whole file';
  return {
    isValid: false,
    lines: [
      ...shorten(problems),
      ...warnings,
      `Problems: ${problems.length}. The app would ${outcome}.`,
    ],
  };
}
