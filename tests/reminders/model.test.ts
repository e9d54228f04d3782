import * as fc from 'fast-check';

import {withLeaflet} from '../../src/lib/waste/leaflet';
import {WASTE_TYPES, type WastePlan} from '../../src/types/waste';
import {install, type App} from './app';
import {expectWeekOf} from './checks';
import {expectedDeliveries} from './oracle';
import {settle} from './phone/process';
import {asStored, DAYS, fortnightly, monthly, planOf} from './plans';

const SEQUENCES = Number(process.env.SEQUENCES ?? 500);
const SEED = Number(process.env.SEED ?? 2027);
const EMPTY = planOf({});

/** A day's bins. Most are weekly, so that whole weekdays are too. */
function binsOn(day: number) {
  const rhythms = fc.oneof(
    {weight: 8, arbitrary: fc.constant(undefined)},
    // Anchors from before and after the run, on the printed weekday.
    fc
      .integer({min: -60, max: 60})
      .map(week =>
        fortnightly(
          new Date(Date.UTC(2027, 0, 4 + day + 7 * week))
            .toISOString()
            .slice(0, 10),
        ),
      ),
    fc
      .subarray([1, 2, 3, 4, 5], {minLength: 1})
      .map(weeks => monthly(...weeks)),
  );
  return fc.uniqueArray(fc.tuple(fc.constantFrom(...WASTE_TYPES), rhythms), {
    maxLength: 3,
    selector: ([type]) => type,
  });
}

/** As printed. */
const plans = fc
  .tuple(
    fc.record(
      Object.fromEntries(DAYS.map((name, day) => [name, binsOn(day)])),
      {requiredKeys: []},
    ),
    // None between 01:00 and 03:00, which a change of the clocks skips or repeats.
    fc.constantFrom('00:00', '06:30', '19:45', '20:00', '23:59'),
    fc.constantFrom(true, true, true, false),
    fc.constantFrom('unknown', 'collectionDays', 'evenings'),
  )
  .map(([week, time, enabled, leaflet]) => ({
    ...planOf(week, time, enabled),
    leaflet,
  }));
const steps = fc.oneof(fc.nat(25), fc.nat(150));
const hang = {steps, hasEffect: fc.boolean(), isAnswered: fc.boolean()};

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
  {
    weight: 2,
    arbitrary: action('hangInSave', {
      first: plans,
      ...hang,
      next: fc.option(plans, {freq: 2}),
    }),
  },
  action('hangThenErase', {first: plans, ...hang}),
  action('answerQuestion', {
    leaflet: fc.constantFrom('collectionDays', 'evenings'),
  }),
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
  expect(app.plan).toEqual(asStored(plan));
  expect(app.hasFailed).toBe(false);
  expect(app.accessProblem === undefined).toBe(canShow);
  if (phone.access.isGranted) {
    const days = new Set(plan.entries.map(({weekday}) => weekday));
    const size = plan.entries.some(({rhythm}) => rhythm) ? 64 : days.size;
    expect(phone.alarms.listed.size).toBe(plan.enabled ? size : 0);
  }
  await expectWeekOf(canShow ? plan : EMPTY, phone, 2);
}

async function openAndCheck(app: App, plan: WastePlan): Promise<void> {
  const {promptsShown} = app.phone.access;
  await app.open();
  expect(app.phone.access.promptsShown).toBe(promptsShown);
  await expectPhoneToMatch(app, plan);
}

function expectNoExcess({phone}: App): void {
  expect(phone.alarms.hasEverDoubled).toBe(false);
  expect(phone.alarms.mostListed).toBeLessThanOrEqual(64);
}

/** Up to the last dated reminder all is right, and one notification asks for the app to be opened. */
async function expectRightToHorizon({phone}: App, plan: WastePlan) {
  const dates = [...phone.alarms.listed.values()].flatMap(
    ({trigger}) => trigger.timestamp ?? [],
  );
  if (dates.length === 0) return;
  phone.process.kill();
  const from = Date.now();
  const shown = await phone.runUntil(Math.max(...dates));
  const reminders = shown.filter(({body}) => /^(Tomorrow|Domani)/.test(body));
  expect(reminders).toEqual(expectedDeliveries(plan, phone, from, Date.now()));
  expect(shown).toHaveLength(reminders.length + 1);
}

/** Returns the printed plan that should be stored afterwards. */
async function perform(app: App, stored: WastePlan, action: Action) {
  const {phone} = app;
  switch (action.type) {
    case 'save':
    case 'overlap':
      await app.open();
      await (action.type === 'save'
        ? app.save(asStored(action.plan))
        : app.saveOverlapping(
            asStored(action.first),
            asStored(action.plan),
            action.steps,
          ));
      await expectPhoneToMatch(app, action.plan);
      return action.plan;
    case 'crashInSave':
      await app.open();
      phone.process.crashAfter(action.steps);
      await app.save(asStored(action.plan));
      phone.process.kill();
      // The first step is the write of the calendar.
      return action.steps === 0 ? stored : action.plan;
    case 'hangInSave':
    case 'hangThenErase': {
      await app.open();
      phone.process.hangAfter(action.steps, action.hasEffect);
      await app.save(asStored(action.first));
      const isErased = action.type === 'hangThenErase';
      if (isErased) await app.erase();
      else if (action.next) await app.save(asStored(action.next));
      await app.wait(5);
      phone.process.hangOn('none');
      expectNoExcess(app);
      if (action.isAnswered) await phone.process.answerLate();
      else phone.process.forgetUnanswered();
      // A late add stands beside the newer plan for the moment that it takes to cancel it.
      Object.assign(phone.alarms, {hasEverDoubled: false, mostListed: 0});
      if (app.hasFailed) await app.userData.reminders.rearm();
      const plan = isErased ? EMPTY : (action.next ?? action.first);
      await expectPhoneToMatch(app, plan);
      return plan;
    }
    case 'answerQuestion': {
      const plan = {...stored, leaflet: action.leaflet};
      await app.open();
      app.userData.reminders.change(saved =>
        withLeaflet(saved, action.leaflet),
      );
      await settle();
      await expectPhoneToMatch(app, plan);
      return plan;
    }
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
          await expectRightToHorizon(app, stored);
          expectNoExcess(app);
        },
      ),
      {numRuns: SEQUENCES, seed: SEED},
    );
  },
  120_000 + SEQUENCES * 200,
);
