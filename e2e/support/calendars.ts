type Calendar = {
  town: string;
  /** Where the week was reported. It may since have changed. */
  source: string;
  week: Record<string, string[]>;
  /** The words of the reminder on each evening, Monday to Sunday. */
  evenings: (string | null)[];
};

export const CUSTOM_LABEL = 'Ingombranti';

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
      Monday: ['Organic', CUSTOM_LABEL],
      Tuesday: ['Residual'],
      Wednesday: ['Organic', 'Plastic/Metal'],
      Thursday: ['Residual'],
      Friday: ['Organic'],
      Saturday: ['Residual', 'Paper'],
    },
    evenings: [
      'Residual',
      'Organic, Plastic/Metal',
      'Residual',
      'Organic',
      'Paper, Residual',
      null,
      `Organic, ${CUSTOM_LABEL}`,
    ],
  },
];
