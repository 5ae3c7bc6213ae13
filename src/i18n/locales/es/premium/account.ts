import type { account as english } from '../../en/premium/account';

export const account: typeof english = {
  title: 'Cuenta',
  signIn: 'Iniciar sesión',
  email: {
    heading: '¿Cuál es tu correo?',
    message: 'Te enviaremos un código, sin contraseñas que recordar. Si aún no tienes cuenta, se creará ahora.',
    label: 'Correo electrónico',
    invalid: 'Escribe un correo como nombre@example.com.',
    submit: 'Enviar código',
  },
  code: {
    heading: 'Revisa tu correo',
    message: 'Enviamos un código a {{email}}. Caduca en {{minutes}} minutos.',
    label: 'Código',
    invalid: 'El código tiene {{length}} dígitos.',
    resend: 'Enviar otro código',
    resent: 'Te enviamos un código nuevo.',
    changeEmail: 'Usar otro correo',
  },
  plans: {
    free: 'Plan gratuito',
    monthly: 'Premium · Mensual',
    yearly: 'Premium · Anual',
    lifetime: 'Premium · De por vida',
  },
  activeUntil: 'Activo hasta el {{date}}',
  planSection: 'Plan',
  changePlan: 'Cambiar de plan',
  manageSubscription: 'Gestionar en Google Play',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage: 'Todo sigue en este teléfono, pero no se harán copias hasta que vuelvas a iniciar sesión.',
  signedOut: 'Has cerrado sesión.',
  deleteAccount: 'Eliminar la cuenta',
  deleteAccountTitle: '¿Eliminar tu cuenta?',
  deleteAccountMessage:
    'Tu cuenta y su copia se eliminan para siempre. Lo de este teléfono se conserva. Esto no cancela una suscripción: hazlo en Google Play.',
  accountDeleted: 'Tu cuenta se eliminó.',
  errors: {
    offline: 'No tienes conexión. Conéctate a internet y vuelve a intentarlo.',
    unreachable: 'No se pudo conectar con el servidor de Nimbo. Inténtalo en un momento.',
    invalid_code: 'Ese código no es correcto. Revisa el último correo.',
    code_expired: 'Ese código ya no es válido. Pide otro.',
    rate_limited: 'Demasiados intentos. Inténtalo más tarde.',
    mail_unavailable: 'No pudimos enviar el correo. Revisa la dirección o inténtalo más tarde.',
  },
};
