import * as fc from 'fast-check';

import {WASTE_TYPES, type WastePlan} from '../../src/types/waste';
import {install, type App} from './app';
import {expectWeekOf} from './checks';
import {settle} from './phone/process';
import {DAYS, planOf, type Week} from './plans';

const SEQUENCES = Number(process.env.SEQUENCES ?? 500);
const SEED = Number(process.env.SEED ?? 2027);
const EMPTY = planOf({});

const plans = fc
  .tuple(
    fc.dictionary(
      fc.constantFrom(...DAYS),
      fc.shuffledSubarray([...WASTE_TYPES], {maxLength: 3}),
    ),
    // None between 01:00 and 03:00, which a change of the clocks skips or repeats.
    fc.constantFrom('00:00', '06:30', '19:45', '20:00', '23:59'),
    fc.constantFrom(true, true, true, false),
  )
  .map(([week, time, enabled]) => planOf(week as Week, time, enabled));
const steps = fc.nat(40);

function action<const Type extends string, Fields extends object>(
  type: Type,
  fields: {[Key in keyof Fields]: fc.Arbitrary<Fields[Key]>},
) {
  return fc.record<Fields>(fields).map(values => ({type, ...values}));
}

const actions = fc.oneof(
  {weight: 3, arbitrary: action('save', {plan: plans})},
  {weight: 2, arbitrary: action('overlap', {first: plans, plan: plans, steps})},
  {weight: 2, arbitrary: action('crashInSave', {plan: plans, steps})},
  {weight: 2, arbitrary: action('open', {})},
  action('crashInLaunch', {steps}),
  action('erase', {}),
  action('leave', {}),
  action('forceStop', {}),
  action('reboot', {}),
  action('wait', {minutes: fc.integer({min: 1, max: 20_000})}),
  action('settings', {
    change: fc.constantFrom('allow', 'allow', 'revoke', 'switchOff'),
  }),
  action('channel', {isBlocked: fc.constantFrom(false, false, true)}),
  action('answer', {answer: fc.constantFrom('allow', 'deny')}),
  action('language', {language: fc.constantFrom('en', 'it')}),
  action('travel', {
    zone: fc.constantFrom(
      'Europe/Rome',
      'Europe/London',
      'America/New_York',
      'Asia/Kolkata',
      'Pacific/Auckland',
    ),
  }),
);
type Action = typeof actions extends fc.Arbitrary<infer Value> ? Value : never;

async function expectPhoneToMatch(app: App, plan: WastePlan): Promise<void> {
  const {phone} = app;
  const canShow = phone.access.shows('reminder');
  expect(app.plan).toEqual(plan);
  expect(app.hasFailed).toBe(false);
  expect(app.accessProblem === undefined).toBe(canShow);
  if (phone.access.isGranted) {
    const days = new Set(plan.entries.map(({weekday}) => weekday));
    expect(phone.alarms.listed.size).toBe(plan.enabled ? days.size : 0);
  }
  await expectWeekOf(canShow ? plan : EMPTY, phone);
}

async function openAndCheck(app: App, plan: WastePlan): Promise<void> {
  const {promptsShown} = app.phone.access;
  await app.open();
  expect(app.phone.access.promptsShown).toBe(promptsShown);
  await expectPhoneToMatch(app, plan);
}

/** Returns the plan that should be stored afterwards. */
async function perform(app: App, stored: WastePlan, action: Action) {
  const {phone} = app;
  switch (action.type) {
    case 'save':
    case 'overlap':
      await app.open();
      await (action.type === 'save'
        ? app.save(action.plan)
        : app.saveOverlapping(action.first, action.plan, action.steps));
      await expectPhoneToMatch(app, action.plan);
      return action.plan;
    case 'crashInSave':
      await app.open();
      phone.process.crashAfter(action.steps);
      await app.save(action.plan);
      phone.process.kill();
      // The first step is the write of the calendar.
      return action.steps === 0 ? stored : action.plan;
    case 'crashInLaunch':
      phone.process.kill();
      app.launch();
      phone.process.crashAfter(action.steps);
      await settle();
      phone.process.kill();
      break;
    case 'erase':
      await app.open();
      await app.erase();
      await expectPhoneToMatch(app, EMPTY);
      return EMPTY;
    case 'open':
      await openAndCheck(app, stored);
      break;
    case 'leave':
      app.leave();
      break;
    case 'forceStop':
    case 'reboot':
      phone[action.type]();
      break;
    case 'wait':
      await phone.runUntil(Date.now() + action.minutes * 60_000);
      break;
    case 'settings':
      phone.access[action.change]();
      break;
    case 'channel':
      phone.access.setChannelBlocked('reminder', action.isBlocked);
      break;
    case 'answer':
      phone.access.answer = action.answer;
      break;
    case 'language':
      phone.language = action.language;
      break;
    case 'travel':
      phone.travelTo(action.zone);
      break;
  }
  return stored;
}

test(
  `${SEQUENCES} random sequences leave no double, and an open mends the phone`,
  async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(
          '2027-01-06T12:00',
          '2027-03-10T20:00',
          '2027-10-17T23:30',
        ),
        fc.boolean(),
        fc.array(actions, {minLength: 1, maxLength: 20, size: 'max'}),
        async (start, isRecentIos, sequence) => {
          const {phone, app} = await install(start);
          phone.isRecentIos = isRecentIos;
          let stored = EMPTY;
          for (const next of sequence)
            stored = await perform(app, stored, next);
          await openAndCheck(app, stored);

          // Whatever a refusal was hiding must be right too.
          phone.access.allow();
          phone.access.setChannelBlocked('reminder', false);
          await openAndCheck(app, stored);
          expect(phone.alarms.mostOnOneWeekday).toBeLessThanOrEqual(1);
        },
      ),
      {numRuns: SEQUENCES, seed: SEED},
    );
  },
  120_000 + SEQUENCES * 200,
);
