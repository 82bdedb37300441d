import type {Schemas} from '../../src/api/types';
import {shiftMonth} from '../../src/screens/hr/months';
import {type Member, uploadSample} from '../server/accounts';
import {waitUntil} from '../server/waitUntil';
import {type Demo, getPastDate} from './organizations';
import {findRegisterId} from './treasury';

interface DemoEmployee extends Omit<Schemas['EmployeeCreation'], 'company_id'> {
  roleKey?: Schemas['RoleKey'];
}

// The sample payrolls (server/dev/sample_payrolls.go) print the CUILs of these DNIs.
const bakeryStaff: DemoEmployee[] = [
  {
    full_name: 'Ramón Villalba',
    doc_number: '30123456',
    hire_date: '2016-03-14',
    job_title: 'Oficial panadero',
    phone: '11 5555-0142',
    address: 'Urquiza 4720, Caseros',
    roleKey: 'employee',
  },
  {
    full_name: 'Rosa Ledesma',
    doc_number: '28765432',
    hire_date: '2018-06-04',
    job_title: 'Operaria de producción',
    roleKey: 'operator',
  },
  {
    full_name: 'Hernán Paz',
    doc_number: '27890345',
    hire_date: '2014-09-01',
    job_title: 'Tesorero',
    roleKey: 'cashier',
  },
  {
    full_name: 'Carla Domínguez',
    doc_number: '38456120',
    hire_date: '2023-02-13',
    job_title: 'Ayudante de pastelería',
  },
  {
    full_name: 'Néstor Maidana',
    doc_number: '24567018',
    hire_date: '2011-05-02',
    job_title: 'Maestro facturero',
  },
];
const distributorStaff: DemoEmployee[] = [
  {
    full_name: 'Gustavo Ferreyra',
    doc_number: '33210987',
    hire_date: '2021-08-17',
    job_title: 'Chofer',
  },
  {
    full_name: 'Mariela Ojeda',
    doc_number: '36540219',
    hire_date: '2022-04-04',
    job_title: 'Encargada de depósito',
  },
];

export async function seedHr(demo: Demo): Promise<void> {
  const bakeryIds = await createEmployees(demo, demo.bakeryId, bakeryStaff);
  const distributorIds = await createEmployees(demo, demo.distributorId, distributorStaff);
  await seedFiles(demo, [...bakeryIds, ...distributorIds]);

  const {employee, operator, cashier} = demo.members;
  for (const monthCount of [3, 2, 1]) {
    const period = shiftMonth(getPastDate(0), -monthCount);
    const {api} = demo.members.hr_officer;
    await Promise.all([
      uploadPayroll(api, demo.bakeryId, period, 'sueldos-panificados.pdf'),
      uploadPayroll(api, demo.distributorId, period, 'sueldos-distribuidora.pdf'),
    ]);
    await api.post('/pay-stub-batches/send', {body: {period}});
    await Promise.all(
      monthCount > 1
        ? [employee, operator, cashier].map(member => signLatestStub(member))
        : [
            signLatestStub(cashier),
            signLatestStub(operator, 'Faltan las 6 horas extra del feriado.'),
          ],
    );
  }
}

/** Signs member's latest stub, in disagreement when there is an objection. */
export async function signLatestStub({api}: Member, objection?: string): Promise<void> {
  const {items} = await api.get('/pay-stubs', {query: {mine: true}});
  await api.post('/pay-stubs/{id}/sign', {
    path: {id: items[0].id},
    body: {
      signature_key: await uploadSample(api, 'firma.png'),
      in_agreement: !objection,
      comment: objection,
    },
  });
}

function createEmployees(
  {members}: Demo,
  company_id: string,
  staff: DemoEmployee[],
): Promise<string[]> {
  return Promise.all(
    staff.map(async ({roleKey, ...fields}) => {
      const body = {...fields, company_id, user_id: roleKey && members[roleKey].id};
      return (await members.hr_officer.api.post('/employees', {body})).id;
    }),
  );
}

async function seedFiles({members, bakeryId}: Demo, employeeIds: string[]): Promise<void> {
  const {api} = members.hr_officer;
  const [ramon, rosa, , carla, nestor, gustavo, mariela] = employeeIds;

  for (const document of [
    {employee_id: ramon, title: 'Contrato de trabajo'},
    {employee_id: ramon, title: 'Carnet de manipulador de alimentos', expires_on: getPastDate(-12)},
    {employee_id: rosa, title: 'Carnet de manipulador de alimentos', expires_on: getPastDate(-410)},
    {employee_id: gustavo, title: 'Licencia de conducir', expires_on: getPastDate(-4)},
  ]) {
    await api.post('/employee-documents', {
      body: {...document, file_key: await uploadSample(api, 'certificado.pdf')},
    });
  }

  const register_id = await findRegisterId(members.cashier.api, bakeryId, 'Caja principal');
  const notices: Schemas['HrNoticeCreation'][] = [
    {employee_id: carla, kind: 'update', date: getPastDate(98), text: 'Pasa a jornada completa.'},
    {
      employee_id: nestor,
      kind: 'absence',
      date: getPastDate(74),
      end_date: getPastDate(61),
      text: 'Vacaciones.',
    },
    {employee_id: mariela, kind: 'update', date: getPastDate(40), text: 'Cambió de obra social.'},
    {
      employee_id: ramon,
      kind: 'advance',
      date: getPastDate(9),
      amount: '60000',
      register_id,
      text: 'Se descuenta del próximo sueldo.',
    },
    {
      employee_id: rosa,
      kind: 'absence',
      date: getPastDate(6),
      end_date: getPastDate(4),
      text: 'Gripe, con certificado médico.',
    },
    {employee_id: mariela, kind: 'absence', date: getPastDate(2), text: 'Licencia por examen.'},
    {
      employee_id: carla,
      kind: 'advance',
      date: getPastDate(1),
      amount: '80000',
      text: 'Para la mudanza.',
    },
  ];
  for (const body of notices) {
    await api.post('/hr-notices', {body});
  }
}

/** Uploads a sample payroll, excludes its unmatched pages and confirms it. */
async function uploadPayroll(
  api: Member['api'],
  company_id: string,
  period: string,
  fileName: string,
): Promise<void> {
  const {id} = await api.post('/pay-stub-uploads', {
    body: {company_id, period, file_keys: [await uploadSample(api, fileName)]},
  });
  const path = {id};

  await waitUntil(`${fileName} is split`, async () => {
    const {status} = await api.get('/pay-stub-uploads/{id}', {path});
    return status !== 'processing';
  });

  const pages = await api.get('/pay-stub-uploads/{id}/pages', {
    path,
    query: {filter: 'unassigned'},
  });
  for (const page of pages.items) {
    await api.post('/pay-stub-uploads/{id}/assign', {path, body: {page_id: page.id}});
  }
  await api.post('/pay-stub-uploads/{id}/confirm', {path, body: {}});
}
