import type { Translation } from '../translation';

export const search: Translation<'search'> = {
  title: 'Buscar',
  field: 'Buscar tareas y solicitudes',
  startTitle: 'Encuentra una tarea o solicitud',
  startHint:
    'Escribe algo de su título o descripción, o el nombre, teléfono o dirección de un cliente.',
  noMatchHint: 'Revisa lo que has escrito o prueba con menos palabras.',
  kind: 'Qué buscar',
  all: 'Todo',
  tasks: 'Tareas',
  requests: 'Solicitudes',
  older: {
    title: 'Más antiguas',
    loading: 'Buscando en los registros antiguos…',
    offline: 'Los registros antiguos necesitan conexión',
    failed: 'No se cargaron los registros antiguos',
    hint: 'Este dispositivo guarda el trabajo abierto y lo cerrado en los últimos 30 días.',
    more: 'Ver más',
  },
  missing: {
    task: {
      gone: 'Esta tarea ya no está aquí',
      offline: 'Esta tarea no está en el dispositivo: necesitas conexión para abrirla.',
    },
    clientRequest: {
      gone: 'Esta solicitud ya no está aquí',
      offline: 'Esta solicitud no está en el dispositivo: necesitas conexión para abrirla.',
    },
    hint: 'Se eliminó o ya no se comparte contigo.',
    back: 'Volver',
  },
};
