import type {ReactElement} from 'react';

import {useNow} from '../../hooks/useRuntime';
import {useCalendar} from '../../hooks/useStores';
import {outlookAt} from '../../lib/waste/tonight';
import {Editor} from './Editor';
import {Overview} from './Overview';

/** The saved week or, while there is none, the editor. */
export function Waste(): ReactElement {
  const outlook = outlookAt(useCalendar(), useNow());
  return outlook ? <Overview outlook={outlook} /> : <Editor />;
}
