const es = {
  title: 'Ajustes',
  language: 'Idioma',
  deviceLanguage: 'El del teléfono',
  signOut: 'Cerrar sesión',
  signOutMessage: 'Para volver a entrar vas a necesitar tu contraseña y conexión.',
  signOutPendingMessage:
    'Tenés cargas sin sincronizar. Quedan en este teléfono y se envían cuando vuelvas a ingresar.',
};

const en: typeof es = {
  title: 'Settings',
  language: 'Language',
  deviceLanguage: 'Same as the phone',
  signOut: 'Sign out',
  signOutMessage: 'To sign in again you will need your password and a connection.',
  signOutPendingMessage:
    'Some entries are not synced. They stay on this phone and are sent when you sign in again.',
};

export const settings = {es, en};
