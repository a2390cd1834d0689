import type { Translation } from '../translation';

export const groups: Translation<'groups'> = {
  title: 'Grupos',
  new: 'Nuevo grupo',
  create: 'Crear grupo',
  rename: 'Cambiar el nombre',
  name: 'Nombre',
  namePlaceholder: 'Cocina, Furgoneta 2, Tardes…',
  nameTaken: 'Ya hay otro grupo con este nombre',
  members: 'Miembros',
  membersOf: 'Miembros de {{name}}',
  choose: 'Elegir miembros',
  tasks: 'Tareas abiertas',
  noTasks: 'Nada pendiente por ahora. Aquí verás las tareas de este grupo.',
  people_one: '{{count}} persona',
  people_other: '{{count}} personas',
  open_one: '{{count}} abierta',
  open_other: '{{count}} abiertas',
  created: 'Grupo creado',
  renamed: 'Nombre cambiado',
  deleted: 'Grupo eliminado',
  empty: {
    title: 'Aún no hay grupos',
    hint: 'Da una tarea a un grupo y cualquiera de sus miembros podrá tomarla.',
    employeeHint: 'Cuando un responsable cree uno, lo verás aquí.',
  },
  noMembers: {
    title: 'Aún no hay nadie',
    hint: 'Los miembros ven las tareas del grupo y pueden tomar las que están sin asignar.',
  },
  gone: { title: 'Este grupo ya no existe', hint: 'Puede que alguien lo haya eliminado.' },
  remove: {
    action: 'Eliminar grupo',
    title: '¿Eliminar «{{name}}»?',
    message:
      'Sus miembros siguen en el equipo. Sus turnos y tareas terminadas se conservan, sin grupo.',
  },
  inTheWay: {
    title_one: '{{name}} aún tiene una tarea abierta',
    title_other: '{{name}} aún tiene {{count}} tareas abiertas',
    hint: 'Para eliminar el grupo, antes termina, cancela o mueve su trabajo.',
    seeAll: 'Ver en Tareas',
  },
};
