// What Hermes lacks. An entry point imports this file before any other, and its order matters.
import 'array.prototype.tosorted/auto';
import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-numberformat/polyfill-force.js';
import '@formatjs/intl-numberformat/locale-data/en.js';
import '@formatjs/intl-numberformat/locale-data/es.js';
// Hermes has a DateTimeFormat, but it refuses some real zones and cannot give @date-fns/tz offsets.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/locale-data/es.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
import { isTimeZone } from '@crewlark/core';
import type { DateTimeFormat } from '@formatjs/intl-datetimeformat';
import { getCalendars } from 'expo-localization';

// FormatJS cannot see the phone's zone, and would take it for UTC.
const [{ timeZone }] = getCalendars();
if (timeZone && isTimeZone(timeZone)) {
  (Intl.DateTimeFormat as unknown as typeof DateTimeFormat).__setDefaultTimeZone(timeZone);
}
