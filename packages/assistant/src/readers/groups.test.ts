import { expect, test } from 'vitest';
import { parseLabelled } from '../test/fixture';

const groupNames = { en: 'Kitchen', es: 'Limpieza' };

test.each([
  ['en', 'set up a group named night porters', { name: 'Night Porters' }],
  ['en', 'make a gardeners team', { name: 'Gardeners' }],
  [
    'en',
    'Create a Bar group with Liam and Mark.',
    { name: 'Bar', members: ['Liam Doyle', 'Mark Petrov'] },
  ],
  ['es', 'Monta un equipo que se llame Desayunos.', { name: 'Desayunos' }],
])('%s: creates a group from: %s', (language, transcript, fields) => {
  expect(parseLabelled(language, transcript)).toEqual([{ type: 'group.create', ...fields }]);
});

test.each([
  ['en', 'rename kitchen to back of house', 'Back of House'],
  ['en', 'The Kitchen group should be called Chefs.', 'Chefs'],
  ['es', 'Cámbiale el nombre al grupo Limpieza por Pisos.', 'Pisos'],
])('%s: renames a group from: %s', (language, transcript, name) => {
  expect(parseLabelled(language, transcript)).toEqual([
    { type: 'group.rename', group: groupNames[language], name },
  ]);
});

test.each([
  ['en', 'Delete the Kitchen group.'],
  ['en', 'we no longer need the kitchen team'],
  ['es', 'elimina el grupo de limpieza'],
])('%s: deletes a group from: %s', (language, transcript) => {
  expect(parseLabelled(language, transcript)).toEqual([
    { type: 'group.delete', group: groupNames[language] },
  ]);
});

test.each([
  ['en', 'add katherine to the kitchen', 'group.addMember', 'Katherine Boyle'],
  ['en', 'Mark is joining the kitchen team.', 'group.addMember', 'Mark Petrov'],
  ['en', 'take liam out of kitchen', 'group.removeMember', 'Liam Doyle'],
  ['en', "Liam's no longer part of Kitchen.", 'group.removeMember', 'Liam Doyle'],
  ['es', 'Méteme en Limpieza.', 'group.addMember', 'Nora Field'],
  ['es', 'pasa a liam al grupo de limpieza', 'group.addMember', 'Liam Doyle'],
  ['es', 'saca a inaki del grupo de limpieza', 'group.removeMember', 'Iñaki Beltrán'],
  ['es', 'Iñaki no debería estar en Limpieza.', 'group.removeMember', 'Iñaki Beltrán'],
])('%s: reads "%s" as %s', (language, transcript, type, member) => {
  expect(parseLabelled(language, transcript)).toEqual([
    { type, group: groupNames[language], member },
  ]);
});
