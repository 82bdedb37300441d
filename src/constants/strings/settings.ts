const es = {
  title: 'Ajustes',
  language: 'Idioma',
  deviceLanguage: 'El del teléfono',
  changePassword: 'Cambiar contraseña',
  currentPassword: 'Contraseña actual',
  confirmPassword: 'Repetí la contraseña nueva',
  changePasswordEffect: 'Al guardar se cierra tu sesión en los demás dispositivos.',
  devices: 'Dispositivos activos',
  noDevices: 'No hay dispositivos activos',
  thisDevice: 'Este dispositivo',
  unnamedDevice: 'Dispositivo sin nombre',
  signedInAt: 'Ingreso: {{time}}',
  lastUsedAt: 'Último uso: {{time}}',
  signOutDevice: 'Cerrar sesión en {{name}}',
  signOutDeviceMessage:
    'Pierde el acceso ahora mismo. Si no lo reconocés, cambiá también tu contraseña.',
  deviceSignedOut: 'Sesión cerrada',
  signOut: 'Cerrar sesión',
  signOutMessage: 'Para volver a entrar vas a necesitar tu contraseña y conexión.',
  signOutPendingMessage:
    'Tenés cargas sin sincronizar. Quedan en este teléfono y se envían cuando vuelvas a ingresar.',
  errors: {password_mismatch: 'Las contraseñas no coinciden.'},
};

const en: typeof es = {
  title: 'Settings',
  language: 'Language',
  deviceLanguage: 'Same as the phone',
  changePassword: 'Change password',
  currentPassword: 'Current password',
  confirmPassword: 'Repeat the new password',
  changePasswordEffect: 'Saving signs you out of your other devices.',
  devices: 'Active devices',
  noDevices: 'No active devices',
  thisDevice: 'This device',
  unnamedDevice: 'Unnamed device',
  signedInAt: 'Signed in: {{time}}',
  lastUsedAt: 'Last used: {{time}}',
  signOutDevice: 'Sign out of {{name}}',
  signOutDeviceMessage:
    'It loses access right now. If you do not recognize it, change your password too.',
  deviceSignedOut: 'Device signed out',
  signOut: 'Sign out',
  signOutMessage: 'To sign in again you will need your password and a connection.',
  signOutPendingMessage:
    'Some entries are not synced. They stay on this phone and are sent when you sign in again.',
  errors: {password_mismatch: 'The passwords do not match.'},
};

export const settings = {es, en};
