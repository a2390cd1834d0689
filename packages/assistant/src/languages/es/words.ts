import { countingFrom, wordsIn } from '../wordLists';

export const spellings = {
  // "Cuarto" is an ordinal only before a weekday.
  ...Object.fromEntries(
    wordsIn('lunes martes miércoles miercoles jueves viernes sábado sabado domingo').map(
      (weekday) => [`cuarto ${weekday}`, '4th'],
    ),
  ),
  al: 'a el',
  del: 'de el',
  pa: 'para',
  pal: 'para el',
  q: 'que',
  horita: 'hora',
  horitas: 'horas',
  minutitos: 'minutos',
  semanita: 'semana',
  tempranito: 'temprano',
  tareita: 'tarea',
};

export const numbers = {
  ...countingFrom(
    0,
    1,
    `cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce
    quince dieciseis diecisiete dieciocho diecinueve veinte veintiuno veintidos veintitres veinticuatro
    veinticinco veintiseis veintisiete veintiocho veintinueve`,
  ),
  ...countingFrom(30, 10, 'treinta cuarenta cincuenta sesenta setenta ochenta noventa cien'),
  ...countingFrom(
    100,
    100,
    `ciento doscientos trescientos cuatrocientos quinientos seiscientos setecientos
    ochocientos novecientos mil`,
  ),
  veintiun: 21,
  veintiuna: 21,
};

// "Cuarto" is left out, since it is far more often a quarter of an hour or a room.
export const ordinals = {
  ...countingFrom(1, 1, 'primero segundo tercero'),
  ...countingFrom(1, 1, 'primera segunda tercera'),
  ...countingFrom(5, 1, 'quinto sexto septimo octavo noveno decimo'),
  vigesimo: 20,
  trigesimo: 30,
  primer: 1,
  tercer: 3,
};

export const joinsNumber = (word: string, soFar: number): boolean =>
  word === 'y' && soFar % 100 >= 30 && soFar % 10 === 0;
