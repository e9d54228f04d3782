import type {Action} from '../types';
import {skip} from './clock';
import {connect} from './network';
import {findControl, screenText} from './screen';
import {sendEvent} from './views';

const app = globalThis as unknown as {
  loadBundle: () => void;
  RN$AppRegistry: {runApplication: (name: string, options: object) => void};
  __rctDeviceEventEmitter: {emit: (name: string, event: object) => void};
};

function launch(): void {
  app.loadBundle();
  app.RN$AppRegistry.runApplication('main', {
    rootTag: 1,
    initialProps: {},
    fabric: true,
  });
}

function setAppState(state: 'active' | 'background'): void {
  app.__rctDeviceEventEmitter.emit('appStateDidChange', {app_state: state});
}

/** The action, ready to be timed: its control has been found. Nothing if it is to be skipped. */
export function prepareAction(action: Action): (() => void) | undefined {
  switch (action.do) {
    case 'launch':
      return launch;
    case 'connect':
      return connect;
    case 'return':
      return () => setAppState('active');
    case 'leave':
      return () => {
        setAppState('background');
        skip(action.ms);
      };
  }
  const control = findControl(action.control);
  if (!control) {
    if (action.do === 'tap' && action.ifPresent) return undefined;
    throw new Error(
      `No control is named ${action.control} in:\n${screenText()}`,
    );
  }
  return action.do === 'tap'
    ? () => sendEvent(control, 'topClick')
    : () => sendEvent(control, 'topChange', {text: action.text, eventCount: 1});
}
