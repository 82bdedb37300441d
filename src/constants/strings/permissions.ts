import type {Permission} from '../../api/types';

type ModuleOf<Key> = Key extends `${infer Module}.${string}` ? Module : never;
type ActionOf<Key, Module extends string> = Key extends `${Module}.${infer Action}`
  ? Action
  : never;

/** The part of a permission before its dot. */
export type PermissionModule = ModuleOf<Permission>;

type PermissionLabels = {
  [Module in PermissionModule]: Record<ActionOf<Permission, Module>, string>;
};

const es = {
  modules: {
    invoices: 'Facturas recibidas',
    suppliers: 'Proveedores',
    payment_orders: 'Órdenes de pago',
    cash: 'Cajas',
    expenses: 'Rendición de gastos',
    customers: 'Clientes',
    orders: 'Pedidos',
    deliveries: 'Entregas',
    payments: 'Cobros',
    products: 'Productos',
    production: 'Producción',
    receipts: 'Ingreso de mercadería',
    hr: 'Recursos humanos',
    reports: 'Informes',
    taxes: 'Impuestos',
    users: 'Usuarios',
    roles: 'Roles',
    companies: 'Empresas',
    channels: 'Canales',
    audit: 'Auditoría',
  } satisfies Record<PermissionModule, string>,
  labels: {
    invoices: {
      view: 'Ver todas las facturas',
      create: 'Escanear y subir facturas',
      approve: 'Aprobar, rechazar y cargar a mano',
      void: 'Anular comprobantes',
    },
    suppliers: {
      view: 'Ver proveedores y sus cuentas corrientes',
      manage: 'Crear y editar proveedores',
      adjust: 'Ajustar saldos de proveedores',
    },
    payment_orders: {
      view: 'Ver órdenes de pago',
      prepare: 'Preparar órdenes de pago',
      approve: 'Aprobar órdenes de pago',
      pay: 'Pagar órdenes aprobadas',
      void: 'Anular órdenes de pago',
    },
    cash: {
      view: 'Ver su propia caja',
      view_all: 'Ver todas las cajas',
      create: 'Registrar movimientos',
      transfer: 'Transferir entre cajas',
      void: 'Anular movimientos y transferencias',
      manage: 'Administrar cajas y categorías',
      overdraft: 'Dejar una caja en negativo',
    },
    expenses: {
      create: 'Rendir sus propios gastos',
      view_all: 'Ver los gastos de todos',
      reimburse: 'Reintegrar gastos',
      void: 'Anular gastos',
    },
    customers: {
      view: 'Ver clientes y sus cuentas corrientes',
      manage: 'Crear y editar clientes',
      adjust: 'Ajustar saldos de clientes',
    },
    orders: {
      create: 'Cargar y ver sus propios pedidos',
      view_all: 'Ver los pedidos de todos',
      dispatch: 'Despachar y asignar repartidor',
      override_price: 'Usar un precio distinto al de lista',
      void: 'Anular pedidos entregados',
    },
    deliveries: {
      deliver: 'Entregar los pedidos que le asignan',
      view_all: 'Ver las entregas de todos',
    },
    payments: {
      collect: 'Cobrar a clientes',
      view_all: 'Ver los cobros de todos',
      void: 'Anular cobros',
    },
    products: {
      view: 'Ver productos y stock',
      manage: 'Crear y editar productos',
      prices: 'Administrar listas de precios',
      adjust: 'Ajustar el stock',
    },
    production: {
      view: 'Ver recetas y órdenes de producción',
      manage: 'Administrar recetas y órdenes',
      report: 'Cargar partes diarios',
      void: 'Anular partes diarios',
    },
    receipts: {view: 'Ver ingresos', create: 'Registrar ingresos', void: 'Anular ingresos'},
    hr: {
      view: 'Ver legajos y novedades',
      manage: 'Editar legajos y cargar novedades',
      pay_stubs: 'Ver, subir y enviar recibos de sueldo',
    },
    reports: {view: 'Ver el tablero y los informes'},
    taxes: {
      view: 'Ver el Libro IVA y las retenciones',
      manage: 'Cerrar períodos y configurar retenciones',
    },
    users: {manage: 'Invitar, editar y desactivar usuarios'},
    roles: {manage: 'Editar roles y otorgar cualquier permiso o empresa'},
    companies: {manage: 'Crear y editar empresas'},
    channels: {manage: 'Conectar el correo, los chats y Mercado Libre'},
    audit: {view: 'Ver el historial de lo que puede consultar'},
  } satisfies PermissionLabels,
};

const en: typeof es = {
  modules: {
    invoices: 'Invoice inbox',
    suppliers: 'Suppliers',
    payment_orders: 'Payment orders',
    cash: 'Cash registers',
    expenses: 'Expense reports',
    customers: 'Customers',
    orders: 'Orders',
    deliveries: 'Deliveries',
    payments: 'Collections',
    products: 'Products',
    production: 'Production',
    receipts: 'Merchandise receipts',
    hr: 'Human resources',
    reports: 'Reports',
    taxes: 'Taxes',
    users: 'Users',
    roles: 'Roles',
    companies: 'Companies',
    channels: 'Channels',
    audit: 'Audit log',
  },
  labels: {
    invoices: {
      view: 'See every invoice',
      create: 'Scan and upload invoices',
      approve: 'Approve, reject and enter manually',
      void: 'Void invoices',
    },
    suppliers: {
      view: 'See suppliers and their statements',
      manage: 'Create and edit suppliers',
      adjust: 'Adjust suppliers’ balances',
    },
    payment_orders: {
      view: 'See payment orders',
      prepare: 'Prepare payment orders',
      approve: 'Approve payment orders',
      pay: 'Pay approved orders',
      void: 'Void payment orders',
    },
    cash: {
      view: 'See their own register',
      view_all: 'See every register',
      create: 'Record movements',
      transfer: 'Transfer between registers',
      void: 'Void movements and transfers',
      manage: 'Manage registers and categories',
      overdraft: 'Take a register below zero',
    },
    expenses: {
      create: 'Report their own expenses',
      view_all: 'See everyone’s expenses',
      reimburse: 'Reimburse expenses',
      void: 'Void expenses',
    },
    customers: {
      view: 'See customers and their statements',
      manage: 'Create and edit customers',
      adjust: 'Adjust customers’ balances',
    },
    orders: {
      create: 'Enter and see their own orders',
      view_all: 'See everyone’s orders',
      dispatch: 'Dispatch and assign a driver',
      override_price: 'Use a price other than the list’s',
      void: 'Void delivered orders',
    },
    deliveries: {
      deliver: 'Deliver the orders assigned to them',
      view_all: 'See everyone’s deliveries',
    },
    payments: {
      collect: 'Collect from customers',
      view_all: 'See everyone’s collections',
      void: 'Void collections',
    },
    products: {
      view: 'See products and stock',
      manage: 'Create and edit products',
      prices: 'Manage price lists',
      adjust: 'Adjust stock',
    },
    production: {
      view: 'See recipes and production orders',
      manage: 'Manage recipes and orders',
      report: 'Enter daily reports',
      void: 'Void daily reports',
    },
    receipts: {view: 'See receipts', create: 'Record receipts', void: 'Void receipts'},
    hr: {
      view: 'See employee files and notices',
      manage: 'Edit employee files and enter notices',
      pay_stubs: 'See, upload and send pay stubs',
    },
    reports: {view: 'See the dashboard and reports'},
    taxes: {
      view: 'See the VAT book and withholdings',
      manage: 'Close periods and set up withholdings',
    },
    users: {manage: 'Invite, edit and deactivate users'},
    roles: {manage: 'Edit roles and grant any permission or company'},
    companies: {manage: 'Create and edit companies'},
    channels: {manage: 'Connect email, chats and Mercado Libre'},
    audit: {view: 'See the history of what they can read'},
  },
};

export const permissions = {es, en};
