const es = {
  title: 'Cargas pendientes',
  offline: 'Sin conexión',
  review: 'Ver',
  pending: 'Pendiente de sincronizar',
  rejected: 'Rechazado',
  pendingCount: 'Cargas por enviar: {{count}}',
  offlinePendingCount: 'Sin conexión. Cargas por enviar: {{count}}',
  rejectedCount: 'Cargas rechazadas para corregir: {{count}}',
  savedOffline: 'Guardado en el teléfono. Se envía cuando haya conexión.',
  keepsFailing: 'No se pudo enviar después de varios intentos. Seguimos probando.',
  sendNow: 'Enviar ahora',
  emptyTitle: 'Todo está sincronizado',
  emptyHint: 'Lo que cargues sin señal aparece acá hasta que llegue al servidor.',
  discardTitle: '¿Descartar esta carga?',
  discardMessage: 'Se borra del teléfono y no se vuelve a enviar.',
  unconfirmedWrite: 'Operación sin confirmar',
  unknownOutcomeTitle: 'No recibimos la respuesta',
  unknownOutcomeMessage:
    'No sabemos si se guardó. Reintentar es seguro: nunca se registra dos veces.',
  retryLater: 'Dejar pendiente',
  errors: {
    write_unconfirmed: 'Quedó pendiente y se reintenta sola. No la cargues de nuevo.',
    earlier_write_unconfirmed:
      'Había una operación como esta sin confirmar. Fijate si ya se registró antes de repetirla.',
    write_already_sent:
      'Esta carga ya se envió tal como estaba. Si tiene un error, hay que anularla.',
    idempotency_key_reused: 'Esta carga ya se había enviado con otros datos.',
  },
};

const en: typeof es = {
  title: 'Pending entries',
  offline: 'Offline',
  review: 'View',
  pending: 'Pending sync',
  rejected: 'Rejected',
  pendingCount: 'Entries to send: {{count}}',
  offlinePendingCount: 'Offline. Entries to send: {{count}}',
  rejectedCount: 'Rejected entries to fix: {{count}}',
  savedOffline: 'Saved on the phone. It will be sent when there is a connection.',
  keepsFailing: 'It could not be sent after several attempts. We keep trying.',
  sendNow: 'Send now',
  emptyTitle: 'Everything is synced',
  emptyHint: 'What you enter without a signal appears here until it reaches the server.',
  discardTitle: 'Discard this entry?',
  discardMessage: 'It is deleted from the phone and not sent again.',
  unconfirmedWrite: 'Unconfirmed operation',
  unknownOutcomeTitle: 'We did not get an answer',
  unknownOutcomeMessage:
    'We do not know whether it was saved. Retrying is safe: it is never recorded twice.',
  retryLater: 'Leave pending',
  errors: {
    write_unconfirmed: 'It is pending and will be retried. Do not enter it again.',
    earlier_write_unconfirmed:
      'An operation like this one was unconfirmed. Check whether it was recorded before repeating it.',
    write_already_sent:
      'This entry has already been sent as it was. If it is wrong, it has to be voided.',
    idempotency_key_reused: 'This entry had already been sent with other data.',
  },
};

export const sync = {es, en};
