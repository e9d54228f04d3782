import type {ReactElement} from 'react';

import {createGuide} from './runtime/createRuntime';
import {Root} from './navigation/Root';
import {createServices} from './services';

const guide = createGuide(
  createServices({
    feedUrl: process.env.EXPO_PUBLIC_FEED_URL,
    overpassUrl: process.env.EXPO_PUBLIC_OVERPASS_URL,
    appUrl: process.env.EXPO_PUBLIC_APP_URL,
  }),
);

export function App(): ReactElement {
  return <Root guide={guide} />;
}
