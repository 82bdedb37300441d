import type {Schemas} from '../../api/types';

const es = {
  title: 'Notificaciones',
  unreadCount: 'Notificaciones, sin leer: {{unreadCount}}',
  unread: 'Sin leer',
  markAllAsRead: 'Marcar todas como leídas',
  emptyTitle: 'No tenés notificaciones',
  emptyHint: 'Acá te avisamos cuando algo necesita tu atención.',
  kinds: {
    invoice_to_review: {title: 'Factura nueva para revisar', body: '{{label}}'},
    channel_failing: {
      title: 'Un canal dejó de recibir facturas',
      body: 'Revisá la conexión de {{label}}',
    },
    orders_assigned: {title: 'Tenés pedidos nuevos para entregar', body: '{{label}}'},
    payment_order_to_approve: {title: 'Orden de pago para aprobar', body: '{{label}}'},
    pay_stub_available: {title: 'Tu recibo de sueldo está disponible', body: '{{period}}'},
    pay_stub_reminder: {title: 'Te falta firmar un recibo de sueldo', body: '{{period}}'},
    pay_stub_no_chat: {
      title: 'Recibo de sueldo sin enviar',
      body: '{{period}}: {{label}} no tiene un chat vinculado',
    },
    pay_stub_failed: {
      title: 'Falló el envío de un recibo de sueldo',
      body: '{{period}}: {{label}}',
    },
    pay_stub_signed_by_other: {
      title: 'Un recibo tuyo tiene la firma de otro usuario',
      body: '{{period}}: lo firmó {{label}}. Si no fuiste vos, avisale a un administrador.',
    },
    employee_unlinked: {
      title: 'Te desvincularon de tu legajo',
      body: 'Lo hizo {{label}}. Ya no podés ver ni firmar tus recibos de sueldo.',
    },
    employee_user_removed: {title: 'Se desvinculó el usuario de un legajo', body: '{{label}}'},
    document_deadline: {
      title: 'Vence un documento de un legajo',
      body: '{{label}}. Vencimiento: {{date}}',
    },
  } satisfies Record<Schemas['NotificationKind'], {title: string; body: string}>,
};

const en: typeof es = {
  title: 'Notifications',
  unreadCount: 'Notifications, unread: {{unreadCount}}',
  unread: 'Unread',
  markAllAsRead: 'Mark all as read',
  emptyTitle: 'You have no notifications',
  emptyHint: 'This is where we tell you when something needs your attention.',
  kinds: {
    invoice_to_review: {title: 'New invoice to review', body: '{{label}}'},
    channel_failing: {
      title: 'A channel has stopped receiving invoices',
      body: 'Check the connection of {{label}}',
    },
    orders_assigned: {title: 'You have new orders to deliver', body: '{{label}}'},
    payment_order_to_approve: {title: 'Payment order awaiting approval', body: '{{label}}'},
    pay_stub_available: {title: 'Your pay stub is available', body: '{{period}}'},
    pay_stub_reminder: {title: 'You have a pay stub to sign', body: '{{period}}'},
    pay_stub_no_chat: {
      title: 'Pay stub not sent',
      body: '{{period}}: {{label}} has no linked chat',
    },
    pay_stub_failed: {title: 'A pay stub failed to send', body: '{{period}}: {{label}}'},
    pay_stub_signed_by_other: {
      title: 'Another user has signed a pay stub of yours',
      body: '{{period}}: signed by {{label}}. If that was not you, tell an administrator.',
    },
    employee_unlinked: {
      title: 'You were unlinked from your employee file',
      body: '{{label}} made the change. You can no longer see or sign your pay stubs.',
    },
    employee_user_removed: {title: 'An employee file’s user was unlinked', body: '{{label}}'},
    document_deadline: {
      title: 'An employee’s document is due',
      body: '{{label}}. Expiry: {{date}}',
    },
  },
};

export const notifications = {es, en};
