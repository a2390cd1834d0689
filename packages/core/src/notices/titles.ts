import type { Language } from '../entities/fields';
import type { NoticeKind } from '../entities/notice';

type TitleFormatter = (params: { actor: string; count: number }) => string;

const formatCount = (count: number, singularNoun: string): string =>
  `${Math.abs(count)} ${singularNoun}${Math.abs(count) === 1 ? '' : 's'}`;

const en: Record<NoticeKind, TitleFormatter> = {
  task_assigned: ({ actor }) => `${actor} assigned you a task`,
  task_commented: ({ actor }) => `${actor} commented`,
  task_stuck: ({ actor }) => `${actor} can’t finish a task`,
  task_due_soon: () => 'Due within the hour',
  task_overdue: () => 'A task is overdue',
  task_postponed: ({ actor, count }) =>
    `${actor} postponed a task${count > 1 ? ` (${count} times now)` : ''}`,
  proof_waiting: ({ actor }) => `${actor} sent proof to review`,
  proof_approved: ({ count }) =>
    `Your proof was approved${count > 0 ? ` (+${formatCount(count, 'point')})` : ''}`,
  proof_rejected: ({ actor }) => `${actor} rejected your proof`,
  request_ready: () => 'A request is ready to close',
  shift_added: ({ count }) => (count > 1 ? `You have ${count} new shifts` : 'You have a new shift'),
  shift_changed: ({ actor }) => `${actor} changed your shift`,
  shift_removed: ({ actor }) => `${actor} took you off a shift`,
  shift_declined: ({ actor }) => `${actor} declined a shift`,
  swap_asked: ({ actor }) => `${actor} asks to swap a shift`,
  swap_approved: ({ actor }) => `${actor} approved your swap`,
  swap_refused: ({ actor }) => `${actor} turned down your swap`,
  cover_offered: ({ actor }) => `${actor} offers to cover a shift`,
  days_off_asked: ({ actor }) => `${actor} asks for time off`,
  days_off_approved: ({ actor }) => `${actor} approved your time off`,
  days_off_declined: ({ actor }) => `${actor} declined your time off`,
  points_awarded: ({ actor, count }) =>
    `${actor} ${count < 0 ? 'deducted' : 'gave you'} ${formatCount(count, 'point')}`,
};

const es: typeof en = {
  task_assigned: ({ actor }) => `${actor} te asignó una tarea`,
  task_commented: ({ actor }) => `${actor} dejó un comentario`,
  task_stuck: ({ actor }) => `${actor} no puede terminar una tarea`,
  task_due_soon: () => 'Vence en menos de una hora',
  task_overdue: () => 'Hay una tarea atrasada',
  task_postponed: ({ actor, count }) =>
    `${actor} aplazó una tarea${count > 1 ? ` (ya van ${count} veces)` : ''}`,
  proof_waiting: ({ actor }) => `${actor} envió una prueba para revisar`,
  proof_approved: ({ count }) =>
    `Se aprobó tu prueba${count > 0 ? ` (+${formatCount(count, 'punto')})` : ''}`,
  proof_rejected: ({ actor }) => `${actor} rechazó tu prueba`,
  request_ready: () => 'Una solicitud está lista para cerrar',
  shift_added: ({ count }) =>
    count > 1 ? `Tienes ${count} turnos nuevos` : 'Tienes un turno nuevo',
  shift_changed: ({ actor }) => `${actor} modificó tu turno`,
  shift_removed: ({ actor }) => `${actor} te quitó un turno`,
  shift_declined: ({ actor }) => `${actor} rechazó un turno`,
  swap_asked: ({ actor }) => `${actor} pide un cambio de turno`,
  swap_approved: ({ actor }) => `${actor} aprobó tu cambio de turno`,
  swap_refused: ({ actor }) => `${actor} no aprobó tu cambio de turno`,
  cover_offered: ({ actor }) => `${actor} se ofrece a cubrir un turno`,
  days_off_asked: ({ actor }) => `${actor} pide días libres`,
  days_off_approved: ({ actor }) => `${actor} aprobó tus días libres`,
  days_off_declined: ({ actor }) => `${actor} no aprobó tus días libres`,
  points_awarded: ({ actor, count }) =>
    `${actor} te ${count < 0 ? 'restó' : 'dio'} ${formatCount(count, 'punto')}`,
};

export const titleFormatters: Record<Language, typeof en> = { en, es };

/** Used in place of the name of an actor whose account was deleted. */
export const fallbackActorNames: Record<Language, string> = { en: 'Someone', es: 'Alguien' };
