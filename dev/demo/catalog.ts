import type {Demo} from './organizations';

/** Prices are those from before the raises below. The bakery's stock comes from receipts and production. */
const bakeryProducts = `Código;Nombre;Unidad;IVA;Stock mínimo;Presentación;Factor;Precio Mayorista;Precio Minorista
HAR;Harina 000;kg;10,5;500;Bolsa 25 kg;25
AZU;Azúcar;kg;21;100;Bolsa 50 kg;50
MAN;Manteca;kg;21;120;Caja 10 kg;10
LEC;Leche entera;l;21;100;Bidón 20 l;20
HUE;Huevos;u;21;720;Cajón x 360;360
BOL;Bolsas impresas;u;21;2000;Paquete x 1000;1000
PAN-01;Pan lactal;u;21;300;Unidad;1;1850;2450
PAN-01;Pan lactal;;;;Caja x 12;12;21000;27900
PAN-02;Pan de hamburguesa x 4;u;21;200;Unidad;1;1250;1690
PAN-02;Pan de hamburguesa x 4;;;;Caja x 20;20;23800;32000
FAC-01;Medialunas de manteca;u;21;600;Docena;12;4300;5900
BUD-01;Budín de vainilla;u;21;150;Unidad;1;1600;2200
BUD-01;Budín de vainilla;;;;Caja x 10;10;15200;20900`;

const distributorProducts = `Código;Nombre;Unidad;Stock;Presentación;Factor;Precio Comercios
DUL-01;Dulce de leche 400 g;u;480;Caja x 12;12;24600
MER-01;Mermelada de durazno 454 g;u;288;Caja x 12;12;19800
YER-01;Yerba mate 1 kg;u;350;Fardo x 10;10;36500`;

const monthlyRaises = ['2.8', '3.5', '2.4'];

export async function seedCatalog({group, bakeryId, distributorId}: Demo): Promise<void> {
  const {api} = group.admin;
  for (const [companyId, content] of [
    [bakeryId, bakeryProducts],
    [distributorId, distributorProducts],
  ]) {
    const form = new FormData();
    form.append('file', new Blob([content]), 'productos.csv');
    const {file_key} = await api.uploadFile(form);
    await api.post('/spreadsheet-imports', {
      body: {company_id: companyId, kind: 'products', file_key},
    });
  }

  for (const {id} of (await api.get('/price-lists', {})).items) {
    for (const percent of monthlyRaises) {
      await api.post('/price-lists/{id}/reprice', {
        path: {id},
        body: {percent, rounding_step: '10'},
      });
    }
  }
}
