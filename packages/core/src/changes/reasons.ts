import type { Language } from '../entities/fields';
import { limits } from '../limits';

export type RefusalCode =
  | 'forbidden'
  | 'not_found'
  | 'invalid'
  | 'invalid_transition'
  | 'blocked'
  | 'not_yet'
  | 'shift_overlap'
  | 'group_in_use';

/** Every reason for which a change is refused: its code on the wire, and what people are told. */
export const reasons = {
  role: {
    code: 'forbidden',
    en: 'Not allowed for your role.',
    es: 'No está permitido para tu rol.',
  },
  read_only: { code: 'forbidden', en: 'That cannot be changed.', es: 'Eso no se puede cambiar.' },
  taken: {
    code: 'forbidden',
    en: 'Someone else has this task.',
    es: 'Otra persona tiene esta tarea.',
  },
  own_proof: {
    code: 'forbidden',
    en: 'Someone else has to review your own proof.',
    es: 'Tu propia prueba tiene que revisarla otra persona.',
  },
  own_award: {
    code: 'forbidden',
    en: 'You cannot award points to yourself.',
    es: 'No puedes darte puntos.',
  },
  gone: {
    code: 'not_found',
    en: 'It was deleted, or is no longer shared with you.',
    es: 'Se ha eliminado o ya no se comparte contigo.',
  },
  malformed: { code: 'invalid', en: 'A value is not valid.', es: 'Hay un valor que no es válido.' },
  too_large: {
    code: 'invalid',
    en: 'That is too much for one step. Do it in smaller parts.',
    es: 'Es demasiado para un solo paso. Hazlo por partes.',
  },
  internal_error: {
    code: 'invalid',
    en: 'Crewlark ran into a problem and could not save this.',
    es: 'Crewlark ha tenido un problema y no ha podido guardarlo.',
  },
  exists: { code: 'invalid', en: 'It already exists.', es: 'Ya existe.' },
  name_taken: {
    code: 'invalid',
    en: 'Another group already has that name.',
    es: 'Ya hay otro grupo con ese nombre.',
  },
  no_such_member: {
    code: 'invalid',
    en: 'That person is not on the team.',
    es: 'Esa persona no está en el equipo.',
  },
  no_such_group: {
    code: 'invalid',
    en: 'That group no longer exists.',
    es: 'Ese grupo ya no existe.',
  },
  no_such_request: {
    code: 'invalid',
    en: 'That request no longer exists.',
    es: 'Esa solicitud ya no existe.',
  },
  no_such_parent: {
    code: 'invalid',
    en: 'Its main task no longer exists.',
    es: 'Su tarea principal ya no existe.',
  },
  closed: {
    code: 'invalid',
    en: 'A task that is done or cancelled takes only comments.',
    es: 'Una tarea hecha o cancelada solo admite comentarios.',
  },
  in_review: {
    code: 'invalid',
    en: 'A task in review stays as it was submitted.',
    es: 'Una tarea en revisión se queda como se envió.',
  },
  subtask_depth: {
    code: 'invalid',
    en: 'A subtask cannot have subtasks of its own.',
    es: 'Una subtarea no puede tener subtareas.',
  },
  subtask_repeats: {
    code: 'invalid',
    en: 'A subtask repeats only with its main task.',
    es: 'Una subtarea solo se repite con su tarea principal.',
  },
  too_many_subtasks: {
    code: 'invalid',
    en: `A task holds at most ${limits.subtasks} subtasks.`,
    es: `Una tarea admite como máximo ${limits.subtasks} subtareas.`,
  },
  too_many_items: {
    code: 'invalid',
    en: `A checklist holds at most ${limits.checklistItems} items.`,
    es: `Una lista admite como máximo ${limits.checklistItems} pasos.`,
  },
  repeat_needs_deadline: {
    code: 'invalid',
    en: 'A repeating task needs a deadline.',
    es: 'Una tarea que se repite necesita una fecha límite.',
  },
  not_repeating: {
    code: 'invalid',
    en: 'Only a repeating task can be skipped.',
    es: 'Solo se puede saltar una tarea que se repite.',
  },
  not_later: {
    code: 'invalid',
    en: 'A task can only be postponed to a later time.',
    es: 'Una tarea solo se puede aplazar a una fecha posterior.',
  },
  comment_needed: {
    code: 'invalid',
    en: 'Say why the proof is rejected.',
    es: 'Explica por qué se rechaza la prueba.',
  },
  ends_before_start: {
    code: 'invalid',
    en: 'The end must come after the start.',
    es: 'El final debe ser posterior al inicio.',
  },
  shift_too_long: {
    code: 'invalid',
    en: `A shift lasts at most ${limits.shiftHours} hours.`,
    es: `Un turno dura como máximo ${limits.shiftHours} horas.`,
  },
  shift_moved: {
    code: 'invalid_transition',
    en: 'The times of this shift have changed. Look at it again.',
    es: 'El horario de este turno ha cambiado. Vuelve a mirarlo.',
  },
  too_many_days_off: {
    code: 'invalid',
    en: 'Ask for at most a year at a time.',
    es: 'Pide como máximo un año cada vez.',
  },
  covered: {
    code: 'invalid',
    en: 'This shift does not need cover.',
    es: 'Este turno no necesita sustitución.',
  },
  own_cover: {
    code: 'invalid',
    en: 'Nobody can cover their own shift.',
    es: 'Nadie puede cubrir su propio turno.',
  },
  one_owner: {
    code: 'invalid',
    en: 'A workspace has exactly one owner. Hand over ownership instead.',
    es: 'Un espacio tiene un único propietario. Transfiere la propiedad.',
  },
  skipped_state: {
    code: 'invalid_transition',
    en: 'It cannot get to that status from the one it has now.',
    es: 'No puede pasar a ese estado desde el que tiene ahora.',
  },
  action_resolved: {
    code: 'invalid_transition',
    en: 'That command was already confirmed or cancelled.',
    es: 'Esa orden ya se confirmó o se canceló.',
  },
  photo_needed: {
    code: 'invalid_transition',
    en: 'This task needs photo proof.',
    es: 'Esta tarea necesita una prueba con foto.',
  },
  photo_not_needed: {
    code: 'invalid_transition',
    en: 'This task needs no photo proof. Complete it instead.',
    es: 'Esta tarea no necesita prueba con foto. Complétala directamente.',
  },
  newer_proof: {
    code: 'invalid_transition',
    en: 'Newer proof has been sent. Review that instead.',
    es: 'Se ha enviado una prueba más reciente. Revisa esa.',
  },
  unfinished: {
    code: 'blocked',
    en: 'Its checklist and subtasks have to be finished first.',
    es: 'Antes hay que terminar su lista y sus subtareas.',
  },
  open_tasks: {
    code: 'blocked',
    en: 'Its open tasks have to be finished first.',
    es: 'Antes hay que terminar sus tareas abiertas.',
  },
  not_yet: {
    code: 'not_yet',
    en: 'This round opens once the last one’s deadline has passed.',
    es: 'Esta repetición se abre cuando pase la fecha límite de la anterior.',
  },
  shift_overlap: {
    code: 'shift_overlap',
    en: 'It overlaps another shift of the same person.',
    es: 'Se solapa con otro turno de la misma persona.',
  },
  group_in_use: {
    code: 'group_in_use',
    en: 'The group still has open tasks.',
    es: 'El grupo todavía tiene tareas abiertas.',
  },
} satisfies Record<string, { code: RefusalCode } & Record<Language, string>>;

export type Reason = keyof typeof reasons;
