import {install, type App} from './app';

import {act, render, screen} from '@testing-library/react-native';
import {RawIntlProvider} from 'react-intl';

import {RuntimeContext} from '../../src/contexts/RuntimeContext';
import {TonightNotice} from '../../src/navigation/TonightNotice';
import {IS_ANDROID} from './phone/alarms';
import {fortnightly, planOf} from './plans';

jest.mock('@react-navigation/native', () => ({useIsFocused: () => true}));

const WEEKLY = planOf({thu: ['glass']});
const DATED = planOf({thu: [['glass', fortnightly('2027-01-07')]]});
const saysIt = () => screen.queryAllByText('Tomorrow: Glass').length;

function showAnotherTab({runtime, userData}: App) {
  render(
    <RawIntlProvider value={runtime.language.getState().intl}>
      <RuntimeContext value={{...runtime, ...userData}}>
        <TonightNotice />
      </RuntimeContext>
    </RawIntlProvider>,
  );
}

describe.each([
  ['weekly', WEEKLY],
  ['dated', DATED],
])('a %s reminder', (_, plan) => {
  test.each(['19:50', '20:00', '20:10', '20:44', '20:50', '23:30'])(
    '26: up to an hour late on Android, with the app opened at %s, arrives once or is said',
    async time => {
      const {phone, app} = await install();
      if (IS_ANDROID) phone.withdrawExactAlarms(() => 45 * 60_000);
      await app.open();
      await app.save(plan);
      app.leave();
      await phone.runUntil(`2027-01-06T${time}`);
      await app.open();
      showAnotherTab(app);
      await act(() => phone.runUntil('2027-01-06T23:59'));
      const isSwallowed = IS_ANDROID && time >= '20:00' && time < '20:45';
      expect(phone.deliveries).toHaveLength(isSwallowed ? 0 : 1);
      expect(saysIt()).toBe(time >= '20:00' ? 1 : 0);
    },
  );

  test('25: refused at 19:58 and retried at 20:03, is said by the app', async () => {
    const {phone, app} = await install('2027-01-06T19:58');
    phone.rejectsAdd = () => true;
    await app.save(plan);
    showAnotherTab(app);
    await phone.runUntil('2027-01-06T20:03');
    expect([app.hasFailed, saysIt()]).toEqual([true, 0]);
    phone.rejectsAdd = () => false;
    await act(() => app.userData.reminders.rearm());
    expect([app.hasFailed, saysIt()]).toEqual([false, 1]);
  });
});
