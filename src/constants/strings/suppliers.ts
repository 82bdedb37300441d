const es = {
  title: 'Proveedores',
  supplier: 'Proveedor',
  create: 'Nuevo proveedor',
  edit: 'Editar proveedor',
  emptyTitle: 'Todavía no hay proveedores',
  emptyHint: 'Se crean solos al aprobar su primera factura. También podés cargarlos a mano.',
};

const en: typeof es = {
  title: 'Suppliers',
  supplier: 'Supplier',
  create: 'New supplier',
  edit: 'Edit supplier',
  emptyTitle: 'No suppliers yet',
  emptyHint:
    'Each is created when you approve its first invoice. You can also enter them yourself.',
};

export const suppliers = {es, en};
