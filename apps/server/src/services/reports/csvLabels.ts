import { type Language, taskStatusLabels } from '@crewlark/core';

const en = {
  headers: {
    date: 'Date',
    task: 'Task',
    person: 'Person',
    group: 'Group',
    client: 'Client',
    status: 'Status',
    timing: 'Timing',
    deadline: 'Deadline',
    finished: 'Finished',
    postponements: 'Postponements',
    rejections: 'Rejections',
    start: 'Start',
    end: 'End',
    hours: 'Hours',
    note: 'Note',
    points: 'Points',
    type: 'Type',
    reason: 'Reason',
    time: 'Time',
  },
  taskStatuses: taskStatusLabels.en,
  shiftStatuses: {
    planned: 'Planned',
    confirmed: 'Confirmed',
    swap_requested: 'Swap asked',
    declined: 'Declined',
    done: 'Done',
  },
  timings: { on_time: 'On time', late: 'Late', no_deadline: 'No deadline', overdue: 'Overdue' },
  award: 'Award',
  formerMember: 'Former member',
};

export type CsvLabels = typeof en;

const es: CsvLabels = {
  headers: {
    date: 'Fecha',
    task: 'Tarea',
    person: 'Persona',
    group: 'Grupo',
    client: 'Cliente',
    status: 'Estado',
    timing: 'Puntualidad',
    deadline: 'Fecha límite',
    finished: 'Terminada',
    postponements: 'Aplazamientos',
    rejections: 'Rechazos',
    start: 'Inicio',
    end: 'Fin',
    hours: 'Horas',
    note: 'Nota',
    points: 'Puntos',
    type: 'Tipo',
    reason: 'Motivo',
    time: 'Hora',
  },
  taskStatuses: taskStatusLabels.es,
  shiftStatuses: {
    planned: 'Previsto',
    confirmed: 'Confirmado',
    swap_requested: 'Cambio pedido',
    declined: 'Rechazado',
    done: 'Hecho',
  },
  timings: {
    on_time: 'A tiempo',
    late: 'Tarde',
    no_deadline: 'Sin fecha límite',
    overdue: 'Atrasada',
  },
  award: 'Premio',
  formerMember: 'Antiguo miembro',
};

export const csvLabels: Record<Language, CsvLabels> = { en, es };
