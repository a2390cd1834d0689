import type { Translation } from '../translation';

export const team: Translation<'team'> = {
  members: 'Miembros',
  deactivatedMembers: 'Desactivados',
  search: 'Buscar por nombre',
  joined: 'Se unió el {{date}}',
  monthPoints_one: '{{count}} punto este mes',
  monthPoints_other: '{{count}} puntos este mes',
  empty: {
    title: 'De momento solo estás tú',
    hint: 'Invita a tu equipo y asígnale tareas y turnos.',
  },
  missing: {
    title: 'No está en el equipo',
    hint: 'Esta persona ha eliminado su cuenta o el enlace ya no es válido.',
  },
  points: {
    column: 'Puntos del mes',
    target: 'Meta: {{points}}',
    total: '{{points}} en total',
    progress: 'Avance hacia la meta del mes',
  },
  tasks: {
    title: 'Tareas abiertas',
    empty: 'Sin tareas abiertas',
    emptyHint: 'Las tareas asignadas aparecen aquí.',
    add: 'Asignar tarea',
  },
  shifts: {
    title: 'Próximos turnos',
    seeWeek: 'Ver semana',
    empty: 'Sin turnos previstos',
    emptyHint: 'Los próximos turnos aparecen aquí.',
    add: 'Añadir turno',
  },
  role: {
    label: 'Rol',
    change: 'Cambiar rol',
    hints: {
      employee: 'Hace sus tareas y las de sus grupos, y ve sus turnos',
      manager: 'Recibe solicitudes, asigna tareas, planifica turnos y revisa pruebas',
    },
    changed: {
      employee: '{{name}} tiene ahora el rol de empleado/a',
      manager: '{{name}} es ahora responsable',
    },
  },
  transfer: {
    action: 'Transferir la propiedad',
    hint: 'Seguirás como responsable',
    choose: '¿A quién se la transfieres?',
    title: '¿Transferir el espacio a {{name}}?',
    message:
      'Pasarás a ser responsable. Solo esa persona podrá invitar, cambiar roles y ajustes, eliminar el espacio o devolvértelo.',
    confirm: 'Transferir',
    done: 'El espacio es ahora de {{name}}',
  },
  deactivate: {
    action: 'Desactivar',
    hint: 'Pierde el acceso hasta que lo reactives',
    title: '¿Desactivar a {{name}}?',
    access: 'Perderá el acceso y saldrá de sus grupos. Su historial y sus puntos se conservan.',
    tasks_one: '{{count}} tarea abierta quedará sin asignar.',
    tasks_other: '{{count}} tareas abiertas quedarán sin asignar.',
    shifts_one: '{{count}} turno futuro quedará por cubrir.',
    shifts_other: '{{count}} turnos futuros quedarán por cubrir.',
    done: 'Has desactivado a {{name}}',
  },
  deactivated: {
    title: 'Acceso desactivado',
    hint: 'No puede abrir este espacio ni recibir trabajo. Si reactivas su acceso, no recupera sus tareas, grupos ni turnos.',
  },
  reactivate: { action: 'Reactivar', done: '{{name}} vuelve a tener acceso' },
  invites: {
    new: 'Invitar a alguien',
    validity: 'Cada código sirve para una persona durante {{days}} días.',
    create: 'Crear invitación',
    openCount_one: '{{count}} sin usar',
    openCount_other: '{{count}} sin usar',
    empty: {
      title: 'Sin invitaciones pendientes',
      hint: 'Crea un código para cada persona y envíaselo como enlace o díctaselo.',
    },
    closed: 'Usadas o caducadas',
    expires: 'Caduca el {{date}}, {{time}}',
    expired: 'Caducó el {{date}}',
    copyCode: 'Copiar código',
    codeCopied: 'Código copiado',
    copyLink: 'Copiar enlace',
    linkCopied: 'Enlace copiado',
    copyFailed: 'No se ha podido copiar. Selecciona el código y cópialo tú.',
    share: 'Compartir',
    message:
      'Únete a {{workspace}} en Crewlark: {{link}}\nO escribe este código en la app: {{code}}',
    revoke: {
      action: 'Anular',
      title: '¿Anular {{code}}?',
      message: 'Nadie podrá unirse con este código ni con su enlace.',
      confirm: 'Anular invitación',
      done: 'Invitación anulada',
    },
  },
};
