import type { Translation } from '../translation';

export const format: Translation<'format'> = {
  patterns: {
    date: "EEE d 'de' MMMM",
    dateWithYear: "EEE d 'de' MMMM 'de' y",
    long: "d 'de' MMMM",
    longWithYear: "d 'de' MMMM 'de' y",
    short: 'd MMM',
    shortWithYear: 'd MMM y',
    month: 'LLLL',
    monthWithYear: "LLLL 'de' y",
  },
  am: '{{time}} a. m.',
  pm: '{{time}} p. m.',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  days_one: '{{count}} día',
  days_other: '{{count}} días',
  late: '{{duration}} de retraso',
  left: '{{duration}} más',
  ago: 'Hace {{duration}}',
  justNow: 'Ahora mismo',
  zoneNote: 'Horario de {{zone}}',
};
