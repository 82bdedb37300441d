const es = {
  title: 'Entregas',
  delivery: 'Entrega',
  summary: 'Entrega: {{name}}',
  tabs: {
    pending: 'Por entregar',
    uncollected: 'Por cobrar',
    load: 'Carga',
  },
  empty: {
    pending: {
      title: 'No hay entregas pendientes',
      hint: 'Los pedidos despachados aparecen acá.',
    },
    uncollected: {
      title: 'No queda nada por cobrar',
      hint: 'Los pedidos entregados quedan acá hasta que se cobran.',
    },
    load: {
      title: 'No hay nada para cargar',
      hint: 'Acá se suman por producto los pedidos por entregar.',
    },
  },
  alreadyPaid: 'Ya pagó {{amount}}',
  quantitiesHint: 'Si entregaste menos, cambiá la cantidad.',
  photo: 'Foto de la entrega',
  photoHint: 'Opcional: la mercadería o la nota firmada.',
  chargedTotal: 'Se carga a su cuenta',
  confirm: 'Confirmar entrega',
  saved: 'Pedido entregado',
  savedOffline:
    'Guardado en el teléfono. Cuando haya conexión se envía y podés cobrarlo desde Por cobrar.',
  nothingDue: 'Ya está pago',
  shareNote: 'Compartir nota de entrega',
  returnSummary: 'No entregado: {{name}}',
  returned: 'El pedido salió del reparto.',
  returnEffect: 'El pedido sale del reparto y vuelve a quedar confirmado.',
  errors: {
    exceeds_ordered_qty: 'Es más de lo pedido.',
    nothing_delivered: 'Si no entregaste nada, marcalo como No entregado.',
  },
};

const en: typeof es = {
  title: 'Deliveries',
  delivery: 'Delivery',
  summary: 'Delivery: {{name}}',
  tabs: {
    pending: 'To deliver',
    uncollected: 'To collect',
    load: 'Load list',
  },
  empty: {
    pending: {
      title: 'No pending deliveries',
      hint: 'Dispatched orders appear here.',
    },
    uncollected: {
      title: 'Nothing left to collect',
      hint: 'Delivered orders stay here until they are collected.',
    },
    load: {
      title: 'Nothing to load',
      hint: 'The orders to deliver are summed here by product.',
    },
  },
  alreadyPaid: 'Already paid {{amount}}',
  quantitiesHint: 'If you delivered less, change the quantity.',
  photo: 'Delivery photo',
  photoHint: 'Optional: the goods or the signed note.',
  chargedTotal: 'Charged to their account',
  confirm: 'Confirm delivery',
  saved: 'Order delivered',
  savedOffline:
    'Saved on the phone. Once there is a connection it is sent, and you can collect it from To collect.',
  nothingDue: 'Already paid',
  shareNote: 'Share delivery note',
  returnSummary: 'Not delivered: {{name}}',
  returned: 'The order has left the route.',
  returnEffect: 'The order leaves the route and returns to confirmed.',
  errors: {
    exceeds_ordered_qty: 'It is more than was ordered.',
    nothing_delivered: 'If you delivered nothing, mark it as Not delivered.',
  },
};

export const deliveries = {es, en};
