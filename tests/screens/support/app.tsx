import './libraries';

import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState, RefreshControl} from 'react-native';

import {App} from '../../../src/App';
import {TAP_GUARD_TIME} from '../../../src/runtime/tapGuard';
import {createServices} from '../../../src/services';
import {disk} from '../../storage/disk';
import {camera, files} from './camera';
import {memoryNotifier, resetNotifications} from './memoryNotifier';
import {phone, resetPhone} from './phone';
import {ADDRESSES, answer, resetReplies} from './servers';

/** A Wednesday. */
const START = new Date('2027-01-06T10:00:00+01:00');

beforeEach(() => {
  jest.useFakeTimers({now: START});
  jest.clearAllMocks();
  disk.format();
  files.clear();
  camera.isAllowed = true;
  resetPhone();
  resetNotifications();
  resetReplies();
  Object.assign(globalThis, {fetch: answer});
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => {
      const listen = listener as (state: string) => void;
      phone.appStateListeners.add(listen);
      return {remove: () => phone.appStateListeners.delete(listen)};
    });
});

export async function wait(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Several rounds, since React commits only between them and one reply can start the next request. Then the tap guard lapses. */
export async function settle() {
  for (let round = 0; round < 6; round++) await wait(50);
  const shields = screen.queryAllByTestId('tapShield', {hidden: true});
  if (shields.length > 0) await wait(TAP_GUARD_TIME);
}

export async function launch() {
  const services = {
    ...createServices(ADDRESSES),
    notifier: memoryNotifier,
  };
  render(<App services={services} />);
  await settle();
}

export async function restart() {
  screen.unmount();
  disk.endProcess();
  await launch();
}

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await settle();
}

/** Two quick taps, the second on `then`, which the first has brought under the finger. */
export async function doubleTap(name: string | RegExp, then: string | RegExp) {
  fireEvent.press(screen.getByRole('button', {name}));
  await wait(150);
  await tap(then);
}

export const openTab = (name: string) => tap(name, 'tab');

export async function openFromMore(name: string) {
  await openTab('More');
  await tap(name);
}

export async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

/** A fresh install, taken past the disclaimer. */
export async function moveIn(town = 'Pozzuoli') {
  await launch();
  await tap(town, 'radio');
  await tap('Continue');
}

/** Each tile is named like "Tuesday: Paper". The question about the leaflet is left open. */
export async function saveCalendar(...tiles: string[]) {
  await openTab('Waste');
  if (screen.queryByRole('button', {name: 'Edit'})) await tap('Edit');
  for (const tile of tiles) {
    fireEvent.press(screen.getByLabelText(tile));
  }
  await tap('Save');
}

export async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await settle();
}

export async function leaveAndReturn(meanwhile: () => void) {
  const become = (state: string) =>
    act(async () =>
      phone.appStateListeners.forEach(listener => listener(state)),
    );
  await become('background');
  meanwhile();
  await become('active');
  await settle();
}

export const expectText = (text: string | RegExp) =>
  expect(screen.getByText(text)).toBeOnTheScreen();

export const expectNoText = (text: string | RegExp) =>
  expect(screen.queryByText(text)).not.toBeOnTheScreen();

export async function takePhoto() {
  await openFromMore('Profile');
  await tap('Change photo');
  await tap('Camera');
}
