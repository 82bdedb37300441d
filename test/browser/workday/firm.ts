import type {Schemas} from '../../../src/api/types';

/** The names are long and the amount is large, so that screenshots expose clipping. */
export const names = {
  organization: 'Grupo Alimenticio La Espiga de Oro del Litoral',
  company: 'Panificados y Confituras La Espiga de Oro del Litoral S.A.',
  product: 'Pan dulce artesanal con frutos secos y chocolate semiamargo',
  ingredient: 'Harina de trigo candeal enriquecida tipo 0000',
  priceList: 'Mayoristas y distribuidores del interior',
  supplier: 'Maquinarias y Hornos Industriales del Río de la Plata S.R.L.',
  customer: 'Cooperativa Obrera de Consumo y Vivienda de Bahía Blanca Ltda.',
  bankRegister: 'Banco de la Provincia de Buenos Aires, cuenta corriente',
  driverRegister: 'Caja de reparto de la zona norte del conurbano',
};

export const fullNames: Record<Schemas['RoleKey'], string> = {
  administrator: 'María de los Ángeles Etchegoyen Larrañaga',
  accountant: 'Maximiliano Bartolomé Santamarina Iturralde',
  cashier: 'Guillermina Esperanza Rodríguez Zubizarreta',
  seller: 'Juan Bautista Fernández de la Colina',
  operator: 'Hermenegildo Ceferino Villanueva Echeverría',
  driver: 'Estanislao Florencio Goicoechea Domínguez',
  hr_officer: 'Margarita Inmaculada Bustamante Olazábal',
  employee: 'Buenaventura Nicolás Arrizabalaga Montenegro',
};

export const LARGE_AMOUNT = '123456789';
export const LARGE_AMOUNT_PATTERN = /123[.,]456[.,]789[.,]00/;
