type Calendar = {
  town: string;
  /** Where the week was reported. It may since have changed. */
  source: string;
  /** As printed. A name that has no tile is entered under "Other". */
  week: Record<string, string[]>;
  /** The answer to the question about the first bin. */
  answer: string;
  /** The bin that is not weekly, then what is tapped for it. */
  rhythm?: [bin: string, ...choices: string[]];
  /** The words of the reminder on each evening, Monday to Sunday. */
  evenings: (string | null)[];
  /** The evenings that differ, in the ten weeks from 22 March 2027. */
  exceptions?: Record<string, string>;
};

const on = (dates: string[], words: string) =>
  Object.fromEntries(dates.map(date => [date, words]));

export const CALENDARS: Calendar[] = [
  {
    town: 'Pozzuoli',
    source:
      'https://www.cronacaflegrea.it/pozzuoli-da-oggi-la-nuova-organizzazione-del-servizio-di-raccolta-differenziata-dei-rifiuti/',
    week: {
      Monday: ['Organic'],
      Tuesday: ['Plastic/Metal', 'Glass'],
      Wednesday: ['Organic'],
      Thursday: ['Paper'],
      Friday: ['Organic'],
      Saturday: ['Residual'],
    },
    answer: 'Sunday evening',
    evenings: [
      'Plastic/Metal, Glass',
      'Organic',
      'Paper',
      'Organic',
      'Residual',
      null,
      'Organic',
    ],
  },
  {
    town: 'Giugliano in Campania',
    source:
      'https://internapoli.it/32431-giugliano-ecco-come-cambia-la-raccolta-differenziata-da-marzo-novita-in-arrivo',
    week: {
      Monday: ['Organic'],
      Tuesday: ['Residual'],
      Wednesday: ['Plastic/Metal'],
      Thursday: ['Organic'],
      Friday: ['Paper', 'Glass'],
      Saturday: ['Organic'],
    },
    answer: 'Sunday evening',
    evenings: [
      'Residual',
      'Plastic/Metal',
      'Organic',
      'Paper, Glass',
      'Organic',
      null,
      'Organic',
    ],
  },
  {
    town: 'Trentola Ducenta',
    source:
      'https://pupia.tv/2008/04/trentola-ducenta/il-comune-rilancia-la-raccolta-differenziata/107873',
    week: {
      Monday: ['Organic', 'Ingombranti'],
      Tuesday: ['Residual'],
      Wednesday: ['Organic', 'Plastic/Metal'],
      Thursday: ['Residual'],
      Friday: ['Organic'],
      Saturday: ['Residual', 'Paper'],
    },
    answer: 'Sunday evening',
    evenings: [
      'Residual',
      'Organic, Plastic/Metal',
      'Residual',
      'Organic',
      'Paper, Residual',
      null,
      'Organic, Ingombranti',
    ],
  },
  {
    town: 'Aversa',
    source: 'https://pupia.tv/?p=338476',
    week: {
      Monday: ['Residual'],
      Tuesday: ['Organic', 'Glass'],
      Wednesday: ['Paper', 'Plastic/Metal'],
      Thursday: ['Residual'],
      Friday: ['Organic'],
      Sunday: ['Organic', 'Plastic/Metal'],
    },
    answer: 'Monday evening',
    evenings: [
      'Residual',
      'Organic, Glass',
      'Paper, Plastic/Metal',
      'Residual',
      'Organic',
      null,
      'Organic, Plastic/Metal',
    ],
  },
  {
    town: 'Bacoli',
    source:
      'https://www.larampa.it/2021/11/bacoli-indifferenziata-nuovo-calendario-utenze-domestiche-commerciali/',
    week: {
      Monday: ['Organic', 'Sfalci e potature'],
      Wednesday: ['Organic', 'Sfalci e potature'],
      Friday: ['Pannolini', 'Residual'],
    },
    answer: 'Sunday evening',
    // The source gives no date, so this one is the test's own.
    rhythm: ['Friday: Residual', 'Every other week', 'Friday 2 April'],
    evenings: [
      null,
      'Organic, Sfalci e potature',
      null,
      'Pannolini',
      null,
      null,
      'Organic, Sfalci e potature',
    ],
    exceptions: on(
      ['Apr 01', 'Apr 15', 'Apr 29', 'May 13', 'May 27'],
      'Residual, Pannolini',
    ),
  },
  {
    town: 'Pomigliano d’Arco',
    source:
      'https://pomiglianoprotezionecivile.com/utilità/raccolta-differenziata',
    week: {
      Monday: ['Residual'],
      Tuesday: ['Organic', 'Paper'],
      Wednesday: ['Plastica'],
      Thursday: ['Organic', 'Metalli'],
      Friday: ['Residual'],
      Sunday: ['Organic'],
    },
    answer: 'Monday evening',
    rhythm: ['Thursday: Metalli', 'Some weeks of the month', '1st'],
    evenings: [
      'Residual',
      'Organic, Paper',
      'Plastica',
      'Organic',
      'Residual',
      null,
      'Organic',
    ],
    exceptions: on(['Apr 01', 'May 06'], 'Organic, Metalli'),
  },
  {
    town: 'Benevento',
    source:
      'https://www.ottopagine.it/bn/attualita/390514/nuovo-calendario-rifiuti-prossimo-ritiro-vetro-il-19-maggio.shtml',
    week: {Monday: ['Glass']},
    answer: 'Sunday evening',
    // Its series from 19 May 2025 reaches 5 April 2027 after 49 fortnights.
    rhythm: ['Monday: Glass', 'Every other week', 'Monday 5 April'],
    evenings: Array(7).fill(null),
    exceptions: on(['Apr 04', 'Apr 18', 'May 02', 'May 16', 'May 30'], 'Glass'),
  },
];
