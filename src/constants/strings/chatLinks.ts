const es = {
  title: 'Chat para recibos de sueldo',
  introduction:
    'Vinculá tu chat y recibí ahí tus recibos de sueldo. Si vinculás más de uno, llegan al último que vinculaste.',
  emptyTitle: 'Tu empresa todavía no conectó WhatsApp ni Telegram',
  emptyHint: 'Mientras tanto, podés ver tus recibos de sueldo en la app.',
  linked: 'Vinculado',
  notLinked: 'Sin vincular',
  linkedAt: 'Desde el {{time}}',
  link: 'Vincular {{service}}',
  open: 'Abrir {{service}}',
  instructions: {
    whatsapp: 'Abrí el chat y enviá el mensaje que ya está escrito.',
    telegram: 'Abrí el chat y tocá Iniciar.',
  },
  codeInstructions: 'O mandale este código a {{account}}:',
  codeHint: 'Sirve una sola vez y vence el {{time}}. No se lo pases a nadie.',
  requestAnotherCode: 'Pedir otro código',
  unlink: 'Desvincular',
  unlinkService: 'Desvincular {{service}}',
  unlinkMessage: 'Tus recibos dejan de llegar a ese chat. Los seguís viendo en la app.',
  auditFields: {chat_name: 'Chat', linked_at: 'Fecha de vinculación'},
  errors: {messenger_unavailable: 'Tu empresa no tiene activo ese chat en este momento.'},
};

const en: typeof es = {
  title: 'Chat for pay stubs',
  introduction:
    'Link your chat to get your pay stubs there. If you link more than one, they go to the one you linked last.',
  emptyTitle: 'Your company has not connected WhatsApp or Telegram yet',
  emptyHint: 'Meanwhile, you can see your pay stubs in the app.',
  linked: 'Linked',
  notLinked: 'Not linked',
  linkedAt: 'Since {{time}}',
  link: 'Link {{service}}',
  open: 'Open {{service}}',
  instructions: {
    whatsapp: 'Open the chat and send the message that is already typed.',
    telegram: 'Open the chat and tap Start.',
  },
  codeInstructions: 'Or send this code to {{account}}:',
  codeHint: 'It works once and expires on {{time}}. Do not give it to anyone.',
  requestAnotherCode: 'Get another code',
  unlink: 'Unlink',
  unlinkService: 'Unlink {{service}}',
  unlinkMessage: 'Your pay stubs stop going to that chat. You can still see them in the app.',
  auditFields: {chat_name: 'Chat', linked_at: 'Linked on'},
  errors: {messenger_unavailable: 'That chat is not active at your company right now.'},
};

export const chatLinks = {es, en};
