import {readFileSync, statSync} from 'node:fs';

import {MAX_FEED_BYTES} from '../src/types/feed';
import {reportOn, type Report} from './feed/report';

function reportOnFile(file: string): Report {
  try {
    if (statSync(file).size > MAX_FEED_BYTES) {
      throw new Error(
        `it is over ${MAX_FEED_BYTES / 1_000_000} MB, so the app would refuse it`,
      );
    }
    return reportOn(new TextDecoder().decode(readFileSync(file)), new Date());
  } catch (error) {
    const reason = (error as Error).message;
    return {isValid: false, lines: [`Cannot read ${file}: ${reason}`]};
  }
}

const given = process.argv.slice(2);
for (const file of given.length > 0 ? given : ['feed/feed.json']) {
  const {isValid, lines} = reportOnFile(file);
  if (given.length > 1) lines.unshift(`${file}:`);
  (isValid ? console.log : console.error)(lines.join('\n'));
  if (!isValid) process.exitCode = 1;
}
