const es = {
  email: 'Correo electrónico',
  password: 'Contraseña',
  signIn: 'Ingresar',
  haveInvitation: 'Tengo un código de invitación',
  accountHint: 'Las cuentas las crea tu organización.',
  invitationTitle: 'Aceptá tu invitación',
  invitationCode: 'Código de invitación',
  passwordHint: 'Al menos 8 caracteres. Si ya usás Hornero, escribí tu contraseña actual.',
  acceptInvitation: 'Aceptar e ingresar',
  errors: {
    account_unknown: 'No hay una cuenta con este correo. Pedile a tu organización que la cree.',
    wrong_password: 'La contraseña no es correcta.',
    invitation_pending: 'Tu cuenta todavía no está activa. Usá tu código de invitación.',
    account_inactive: 'Tu cuenta está desactivada. Consultá con tu organización.',
    too_many_attempts: 'Hubo demasiados intentos fallidos. Probá de nuevo en 15 minutos.',
    invalid_code: 'El código no es correcto, ya se usó o venció.',
  },
};

const en: typeof es = {
  email: 'Email address',
  password: 'Password',
  signIn: 'Sign in',
  haveInvitation: 'I have an invitation code',
  accountHint: 'Your organization creates the accounts.',
  invitationTitle: 'Accept your invitation',
  invitationCode: 'Invitation code',
  passwordHint: 'At least 8 characters. If you already use Hornero, enter your current password.',
  acceptInvitation: 'Accept and sign in',
  errors: {
    account_unknown: 'No account has this email. Ask your organization to create it.',
    wrong_password: 'The password is not correct.',
    invitation_pending: 'Your account is not active yet. Use your invitation code.',
    account_inactive: 'Your account is deactivated. Ask your organization.',
    too_many_attempts: 'Too many attempts have failed. Try again in 15 minutes.',
    invalid_code: 'The code is wrong, already used or expired.',
  },
};

export const auth = {es, en};
