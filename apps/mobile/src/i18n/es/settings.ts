import type { Translation } from '../translation';

export const settings: Translation<'settings'> = {
  profile: { rename: 'Cambiar tu nombre' },
  renamed: 'Nombre cambiado',
  notificationsHint: 'Avisos en la app y por correo',
  theme: { title: 'Apariencia', light: 'Claro', dark: 'Oscuro', system: 'Sistema' },
  language: 'Idioma',
  account: 'Cuenta',
  irreversible: 'No se puede deshacer.',
  signOut: {
    here: {
      title: '¿Cerrar sesión?',
      message:
        'Los datos de tu equipo se borran de este dispositivo. Necesitarás otro código para volver a entrar.',
    },
    everywhere: {
      action: 'Cerrar todas las sesiones',
      hint: 'Por si pierdes el móvil o compartes ordenador',
      title: '¿Cerrar todas las sesiones?',
      message: 'Cada móvil y navegador, también este, necesitará otro código para entrar.',
    },
    unsent_one:
      'Hay {{count}} cambio sin enviar en este dispositivo y se perderá. Para conservarlo, cancela y abre su espacio con conexión.',
    unsent_other:
      'Hay {{count}} cambios sin enviar en este dispositivo y se perderán. Para conservarlos, cancela y abre su espacio con conexión.',
    discard: 'Cerrar igualmente',
  },
  deleteAccount: {
    action: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    erased: 'Sales de todos tus espacios, y se borran tu nombre y tus datos de contacto.',
    openWork: 'Tus tareas abiertas quedan sin asignar, y tus turnos futuros, por cubrir.',
    history: 'El equipo conserva tu trabajo, comentarios y fotos, sin tu nombre.',
    owned: 'El espacio {{name}} es tuyo',
    ownedHint: 'Primero tienes que transferirlo o eliminarlo desde sus ajustes.',
  },
  workspaces: {
    hint: 'Cambia, únete o crea otro',
    add: 'Añadir un espacio',
    joinHint: 'Con un código de invitación',
    createHint: 'Para otro negocio u otro local',
  },
  workspace: {
    hint: 'Nombre, zona horaria y normas del equipo',
    rename: 'Cambiar el nombre',
    weekStart: 'Primer día de la semana',
    rules: 'Normas del equipo',
    autoApprove: 'Aprobación automática',
    autoApproveHint:
      'Sin revisión si la IA da las fotos por buenas con un {{confidence}} de confianza o más',
    autoApproveUnavailable: 'No tiene efecto hasta que tu servidor compruebe fotos con IA',
    shareRota: 'Compartir los turnos',
    shareRotaHint: 'Los empleados ven los turnos de todos, no solo los suyos',
    ownership: 'Propiedad',
  },
  timeZone: {
    title: 'Zona horaria',
    summary: '{{city}} · ahora {{time}}',
    search: 'Buscar por ciudad o país',
    device: 'Este dispositivo',
    confirmTitle: '¿Cambiar a la hora de {{city}}?',
    confirmMessage:
      'Todos verán las horas en esa zona. Los plazos y turnos ya fijados no se mueven, pero pueden mostrarse con otra hora.',
    confirm: 'Cambiar',
  },
  deleteWorkspace: {
    action: 'Eliminar espacio',
    title: '¿Eliminar {{name}}?',
    data: 'Se borran todas sus solicitudes, tareas, fotos, turnos y puntos.',
    access: 'Todos pierden el acceso. Sus cuentas y sus otros espacios se conservan.',
    done: 'Espacio eliminado',
    typeName: 'Escribe «{{name}}» para confirmar',
  },
};
