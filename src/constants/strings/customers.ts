const es = {
  title: 'Clientes',
  customer: 'Cliente',
  create: 'Nuevo cliente',
  edit: 'Editar cliente',
  emptyTitle: 'Todavía no hay clientes',
  emptyHint: 'Cargá el primero para tomarle pedidos y llevar su cuenta corriente.',
  call: 'Llamar',
  whatsApp: 'WhatsApp',
  priceList: 'Lista de precios',
  noPriceList: 'Sin lista habitual',
  discount: 'Descuento',
  creditLimit: 'Límite de crédito',
  creditLimitHint: 'Al tomar un pedido se avisa si la deuda lo supera. En cero no se avisa.',
  viewOrders: 'Ver sus pedidos',
};

const en: typeof es = {
  title: 'Customers',
  customer: 'Customer',
  create: 'New customer',
  edit: 'Edit customer',
  emptyTitle: 'No customers yet',
  emptyHint: 'Add the first one to take their orders and keep their account.',
  call: 'Call',
  whatsApp: 'WhatsApp',
  priceList: 'Price list',
  noPriceList: 'No default list',
  discount: 'Discount',
  creditLimit: 'Credit limit',
  creditLimitHint: 'Order entry warns when the debt exceeds it. Zero gives no warning.',
  viewOrders: 'View their orders',
};

export const customers = {es, en};
