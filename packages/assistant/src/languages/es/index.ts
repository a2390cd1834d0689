import type { Words } from '../lexicon';
import * as dates from './dates';
import * as groups from './groups';
import * as remarks from './remarks';
import * as requests from './requests';
import * as sentences from './sentences';
import * as shifts from './shifts';
import * as tasks from './tasks';
import * as verbs from './verbs';
import * as words from './words';

const cues = {
  ...sentences.cues,
  ...remarks.cues,
  ...dates.cues,
  ...tasks.cues,
  ...requests.cues,
  ...shifts.cues,
  ...groups.cues,
};

export const spanish: Words = {
  ...words,
  ...verbs,
  cues,
  terms: {
    ...sentences.terms,
    ...remarks.terms,
    ...dates.terms,
    ...tasks.terms,
    ...shifts.terms,
    ...groups.terms,
  },
  sampleCommands: [
    'Crea una tarea urgente para Liam: fregar la sala el viernes a las 5, con foto',
    'Liam tiene que barrer el patio mañana, y recuérdame revisarlo el 3 de junio',
    'Pulir los grifos, Liam, todos los lunes',
    'El menú está hecho, y aplaza la solicitud de Fiona dos días',
    'Pásale el menú a Liam',
    'Ha llamado Rosa Gil, quiere una tarta mañana, teléfono 600 000 123',
    'Pon a Liam el sábado de nueve a cinco, y alarga mi turno del viernes una hora',
    'Crea un grupo llamado Barra y añade a Liam a Bistro',
  ],
  months: dates.months,
  weekdays: dates.weekdays,
  // The endings of an order or a request, then the pronouns that join it: "cámbiaselo".
  inflection: /(?:r|d|s|n|mos)?(?:me|te|se|les?|nos)?(?:l[oa]s?)?/,
  suffix: /[aeiodglmnrsy]*/,
  adjectivesFollow: true,
};
