const es = {
  email: 'Correo electrónico',
  password: 'Contraseña',
  signIn: 'Ingresar',
  haveInvitation: 'Tengo un código de invitación',
  accountHint: 'Las cuentas las crea tu organización.',
  forgotPassword: 'Olvidé mi contraseña',
  forgotTitle: 'Recuperá tu contraseña',
  forgotHint:
    'Te vamos a enviar un código por correo. También puede dártelo quien administra tu organización.',
  sendCode: 'Enviarme un código',
  haveCode: 'Ya tengo un código',
  codeMailed:
    'Te enviamos un código que vence en una hora. Si no lo ves, revisá el correo no deseado.',
  passwordChanged: 'Cambiaste tu contraseña',
  invitation: {
    title: 'Aceptá tu invitación',
    code: 'Código de invitación',
    password: 'Contraseña',
    passwordHint: 'Al menos 8 caracteres. Si ya usás Hornero, escribí tu contraseña actual.',
    submit: 'Aceptar e ingresar',
  },
  reset: {
    title: 'Elegí una contraseña nueva',
    code: 'Código de recuperación',
    password: 'Contraseña nueva',
    passwordHint: 'Al menos 8 caracteres.',
    submit: 'Guardar e ingresar',
  },
  errors: {
    account_unknown: 'No hay una cuenta con este correo. Pedile a tu organización que la cree.',
    wrong_password: 'La contraseña no es correcta.',
    invitation_pending: 'Tu cuenta todavía no está activa. Usá tu código de invitación.',
    account_inactive: 'Tu cuenta está desactivada. Consultá con tu organización.',
    too_many_attempts: 'Hubo demasiados intentos fallidos. Probá de nuevo en 15 minutos.',
    invalid_code: 'El código no es correcto, ya se usó o venció.',
    too_many_codes: 'Ya te enviamos varios códigos. Usá cualquiera de ellos o probá en una hora.',
    mail_unavailable:
      'Este servidor no envía correos. Pedile un código a quien administra tu organización.',
    account_shared:
      'Esta cuenta también está en otra organización. Su titular tiene que pedir un código por correo desde «Olvidé mi contraseña».',
  },
};

const en: typeof es = {
  email: 'Email address',
  password: 'Password',
  signIn: 'Sign in',
  haveInvitation: 'I have an invitation code',
  accountHint: 'Your organization creates the accounts.',
  forgotPassword: 'I forgot my password',
  forgotTitle: 'Recover your password',
  forgotHint: 'We will email you a code. Your organization’s administrator can also give you one.',
  sendCode: 'Send me a code',
  haveCode: 'I already have a code',
  codeMailed:
    'We have sent you a code that expires in one hour. If you cannot find it, check your spam.',
  passwordChanged: 'Your password has been changed',
  invitation: {
    title: 'Accept your invitation',
    code: 'Invitation code',
    password: 'Password',
    passwordHint: 'At least 8 characters. If you already use Hornero, enter your current password.',
    submit: 'Accept and sign in',
  },
  reset: {
    title: 'Choose a new password',
    code: 'Reset code',
    password: 'New password',
    passwordHint: 'At least 8 characters.',
    submit: 'Save and sign in',
  },
  errors: {
    account_unknown: 'No account has this email. Ask your organization to create it.',
    wrong_password: 'The password is not correct.',
    invitation_pending: 'Your account is not active yet. Use your invitation code.',
    account_inactive: 'Your account is deactivated. Ask your organization.',
    too_many_attempts: 'Too many attempts have failed. Try again in 15 minutes.',
    invalid_code: 'The code is wrong, already used or expired.',
    too_many_codes:
      'We have already sent you several codes. Use any of them, or try again in an hour.',
    mail_unavailable:
      'This server sends no email. Ask your organization’s administrator for a code.',
    account_shared:
      'This account is also in another organization. Its owner must request a code by email from “I forgot my password”.',
  },
};

export const auth = {es, en};
