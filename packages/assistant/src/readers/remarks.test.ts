import { expect, test } from 'vitest';
import { parseLabelled } from '../test/fixture';

test.each([
  ['a question tag', 'the towels are done right', 'las macetas ya están regadas no'],
  ['an alternative question', 'towels done or not', 'ya están regadas las macetas o no'],
  ['a second-person question', 'you washed the towels', 'has regado las macetas'],
  ['a question about anyone', 'anyone washed the towels', 'ha regado alguien las macetas'],
  ['an inverted question', 'has Liam washed the towels', 'ha regado Iñaki las macetas'],
  ['a hedge', 'maybe postpone the gate, not sure', 'aplazar las macetas, no estoy segura'],
  ['a regret', 'I should have washed the towels', 'debería haber regado las macetas'],
  ['thanks', 'thanks for covering my Saturday shift', 'gracias por cubrirme el sábado'],
  ['a hypothesis', 'suppose we cancel the gate', 'y si cancelamos las macetas'],
  ['a subordinate clause', 'unless the gate is done', 'a menos que las macetas estén regadas'],
  ['an objection', 'no point postponing the gate', 'no tiene sentido aplazar las macetas'],
  ['an unexplained word', 'the gate is far from done', 'las macetas están lejos de estar hechas'],
  [
    'an appointment',
    'Mark is at the dentist tomorrow 2 to 3',
    'Mark tiene dentista mañana de 2 a 3',
  ],
  ['news of a client', "Fiona's flight was cancelled", 'a Begoña le cancelaron el vuelo'],
  ['a verb with another object', 'Fiona started a new job', 'Begoña ha empezado un trabajo'],
  ['a current deadline', 'the gate is due on Monday', 'las bolsas son para el lunes'],
  ['a current shift', 'Liam works Friday 8 to 4', 'Liam trabaja el viernes de 8 a 4'],
  ['a need that is not work', 'Liam needs to calm down', 'Liam tiene que calmarse'],
  ['a private errand', 'Liam has to pick up his kids', 'Liam tiene que recoger a sus hijos'],
  ['a plan', 'Mark plans to finish the gate', 'Iñaki intentó regar las macetas'],
  ['a conversation', 'I spoke to Liam about the gate', 'le enseñé las macetas a Liam'],
  ['an absence', 'Mark is away Saturday 9 to 5', 'Mark está libre el lunes de 2 a 6'],
  ['a habit', 'the gate squeaks every day', 'las macetas se vuelcan todos los días'],
  ['a resemblance', 'you remind me of my sister', 'me recuerdas a mi hermana'],
  ['an earlier change', 'Liam swapped his shift last week', 'ya creé una tarea para eso'],
  ['a news alert', 'notify me of breaking news', 'avísame de las noticias'],
  ['praise', 'we have a great team', 'tenemos un equipo estupendo'],
  ['an addressed question', 'Liam have you washed the towels', 'sabemos si Begoña ha cancelado'],
  ['a condition', 'provided the gate is finished', 'aunque las macetas estén regadas'],
  [
    'an unrequested edit',
    'it would be daft to delay the gate',
    'sería absurdo retrasar las macetas',
  ],
  ['an abandoned edit', 'I was about to cancel the gate', 'por poco anulamos el turno de Liam'],
  ['a negated edit', "we won't cancel the gate", 'no vamos a cancelar las macetas'],
  ['a property', 'the gate starts with a button', 'las macetas llevan dos horas'],
  ['a past shift', 'Liam was here until nine last night', 'Liam se quedó anoche hasta las nueve'],
  ['an undated plan', 'Liam is going to buy a boat', 'Liam va a comprar un barco'],
  ['an unrelated verb or place', 'I sold the gate to Liam', 'el sábado no puedo ir al teatro'],
  ['a greeting', 'tell Liam to have a nice weekend', 'dile a Liam que feliz cumpleaños'],
])('returns no action for %s', (_, english, spanish) => {
  expect([...parseLabelled('en', english), ...parseLabelled('es', spanish)]).toEqual([]);
});

test.each([
  ['en', 'Mark finally finished the gate, it took ages'],
  ['en', "Fiona's anniversary dinner is done"],
  ['en', 'the gate is done looks fantastic'],
  ['en', "the gate took ages but it's done"],
  ['es', 'ya están regadas las macetas'],
])('%s: still reads the report: %s', (language, transcript) => {
  expect(parseLabelled(language, transcript)).toMatchObject([{ status: 'done' }]);
});

test.each([
  ['en', "we've been forced to postpone the towels to Friday"],
  ['es', 'hemos tenido que aplazar las macetas al viernes'],
])('%s: reads an infinitive after a directive: %s', (language, transcript) => {
  expect(parseLabelled(language, transcript)).toMatchObject([{ type: 'task.postpone' }]);
});
