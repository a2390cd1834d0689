import type { Translation } from '../translation';

export const auth: Translation<'auth'> = {
  tagline: 'Solicitudes, tareas y turnos para equipos pequeños',
  signIn: {
    title: 'Entra o regístrate',
    hint: 'Te enviaremos un código. Sin contraseñas.',
    email: 'Correo electrónico',
    emailOrPhone: 'Correo o teléfono',
    placeholder: 'nombre@ejemplo.com',
    badPhone: 'Empieza por el prefijo del país, como +34 600 123 456',
    send: 'Enviar código',
    expired: 'Se cerró tu sesión',
    expiredHint:
      'Vuelve a entrar para continuar. Los cambios sin enviar siguen en este dispositivo.',
  },
  code: {
    title: 'Escribe tu código',
    hint: 'Hemos enviado seis dígitos a {{address}}.',
    label: 'Código',
    incomplete: 'Escribe los seis dígitos',
    expiresIn: 'Caduca en {{time}}',
    submit: 'Entrar',
    resend: 'Enviar otro código',
    resendIn: 'Enviar otro código en {{time}}',
    resent: 'Te hemos enviado otro código',
  },
  welcome: {
    title: 'Te damos la bienvenida',
    hint: 'Un espacio reúne las solicitudes, las tareas y los turnos de tu equipo.',
    createHint: 'Si el negocio es tuyo: créalo e invita a tu equipo',
    joinHint: 'Si eres del equipo: usa tu código de invitación',
  },
  create: {
    title: 'Crear un espacio',
    hint: 'Será tuyo, y después podrás invitar a tu equipo.',
    name: 'Nombre del espacio',
    namePlaceholder: 'Tu negocio o equipo',
    submit: 'Crear espacio',
  },
  join: {
    title: 'Unirse a un espacio',
    hint: 'El propietario del espacio puede darte un código de invitación.',
    code: 'Código de invitación',
    submit: 'Unirme',
  },
  openInApp: { question: '¿Tienes la app de Crewlark?', action: 'Abrir en la app' },
  yourName: 'Tu nombre',
  yourNameHint: 'Tal como lo verá tu equipo',
  signedInAs: 'Has entrado como {{address}}',
  signOut: 'Cerrar sesión',
  lost: {
    title: 'Ya no tienes acceso a {{name}}',
    hint: 'Se ha eliminado o te han desactivado. Sus datos se han borrado de este dispositivo.',
  },
};
