// What should arrive, worked out with none of the app's or the phone's code.
import type {WastePlan} from '../../src/types/waste';
import type {Delivery} from './phone/phone';

const DAY = 86_400_000;

const WORDS = {
  en: {
    title: '{weekday} collection',
    tomorrow: 'Tomorrow',
    days: 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' '),
    types: {
      organic: 'Organic',
      paper: 'Paper',
      plastic_metal: 'Plastic/Metal',
      glass: 'Glass',
      residual: 'Residual',
      other: 'Other',
    },
  },
  it: {
    title: 'Raccolta di {weekday}',
    tomorrow: 'Domani',
    days: 'lunedì martedì mercoledì giovedì venerdì sabato domenica'.split(' '),
    types: {
      organic: 'Umido',
      paper: 'Carta',
      plastic_metal: 'Plastica/Metalli',
      glass: 'Vetro',
      residual: 'Indifferenziato',
      other: 'Altro',
    },
  },
};

const clocks: Record<string, Intl.DateTimeFormat> = {};

function localTime(instant: number, timeZone: string): string {
  // Swedish writes dates as ISO 8601 does.
  clocks[timeZone] ??= new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return clocks[timeZone].format(instant).replace(' ', 'T');
}

function isPrintedOn({weekday, rhythm}, day: number): boolean {
  const date = new Date(day);
  if ((date.getUTCDay() || 7) !== weekday) return false;
  if (!rhythm) return true;
  if (rhythm.anchor)
    return (day - Date.parse(rhythm.anchor)) % (14 * DAY) === 0;
  let nth = 0;
  while (new Date(day - nth * 7 * DAY).getUTCMonth() === date.getUTCMonth())
    nth++;
  return rhythm.weeks.includes(nth);
}

/** Every reminder after `from` and up to `to`, for a plan whose days are those that its leaflet prints. */
export function expectedDeliveries(
  plan: WastePlan,
  {zone, language}: {zone: string; language: keyof typeof WORDS},
  from: number,
  to: number,
): Delivery[] {
  if (!plan.enabled) return [];
  const words = WORDS[language];
  const start = localTime(from, zone);
  const end = localTime(to, zone);
  const deliveries: Delivery[] = [];
  for (let eve = Date.parse(start.slice(0, 10)); ; eve += DAY) {
    const at = `${new Date(eve).toISOString().slice(0, 10)}T${plan.time}`;
    if (at > end) return deliveries;
    const collectionDay = new Date(eve + DAY).getUTCDay() || 7;
    const printedDay = plan.leaflet === 'evenings' ? eve : eve + DAY;
    const due = plan.entries.filter(entry => isPrintedOn(entry, printedDay));
    const names = Object.entries(words.types).flatMap(([type, name]) =>
      due.filter(e => e.wasteType === type).map(e => e.customLabel ?? name),
    );
    if (at <= start || names.length === 0) continue;
    deliveries.push({
      at,
      title: words.title.replace('{weekday}', words.days[collectionDay - 1]!),
      body: `${words.tomorrow}: ${names.join(', ')}`,
    });
  }
}
