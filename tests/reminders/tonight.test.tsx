import {install, type App} from './app';

import {act, renderHook} from '@testing-library/react-native';
import type {PropsWithChildren} from 'react';

import {RuntimeContext} from '../../src/contexts/RuntimeContext';
import {useTonight} from '../../src/hooks/useTonight';
import {planOf} from './plans';

const plan = planOf({thu: ['glass']});
const GLASS = {weekday: 4, entries: [{wasteType: 'glass'}]};

function renderTonight(app: App, view: Parameters<typeof useTonight>[0]) {
  function Providers({children}: PropsWithChildren) {
    return (
      <RuntimeContext value={{...app.runtime, ...app.userData}}>
        {children}
      </RuntimeContext>
    );
  }
  return renderHook(useTonight, {initialProps: view, wrapper: Providers});
}

async function openLate() {
  const {phone, app} = await install();
  await app.save(plan);
  app.leave();
  phone.dozeUntil('2027-01-06T20:10');
  await app.open();
  return {phone, app};
}

test('16: opened at 20:10 with the alarm undelivered, the app says it once', async () => {
  const {phone, app} = await openLate();
  expect(await phone.runUntil('2027-01-06T21:00')).toEqual([]);
  const first = renderTonight(app, 'otherTab');
  expect(first.result.current.collection).toMatchObject(GLASS);
  act(() => first.result.current.dismiss());
  expect(first.result.current.collection).toBeUndefined();
  first.unmount();

  phone.process.kill();
  await app.open();
  const {result} = renderTonight(app, 'otherTab');
  expect(result.current.collection).toBeUndefined();

  phone.dozeUntil('2027-01-13T20:10');
  await act(() => app.open());
  expect(result.current.collection).toMatchObject(GLASS);
});

test('16: a first save at 20:05 says what goes out tonight', async () => {
  const {phone, app} = await install('2027-01-06T19:58');
  const {result} = renderTonight(app, 'otherTab');
  await phone.runUntil('2027-01-06T20:05');
  await act(() => app.save(plan));
  expect(result.current.collection).toMatchObject(GLASS);
});

test("16: Home's card counts as having said it", async () => {
  const {app} = await openLate();
  const {result, rerender} = renderTonight(app, 'home');
  rerender('otherTab');
  expect(result.current.collection).toBeUndefined();
});

test('16: it waits for a tab to be open', async () => {
  const {app} = await openLate();
  const {result, rerender} = renderTonight(app, 'noTab');
  expect(result.current.collection).toBeUndefined();
  rerender('otherTab');
  expect(result.current.collection).toMatchObject(GLASS);
});
