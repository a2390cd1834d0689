// What Hermes lacks. An entry point imports this file before any other, and its order matters.
import 'array.prototype.tosorted/auto';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
