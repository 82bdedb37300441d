import {expect} from '@playwright/test';

import {test} from '../Phone';
import {fullNames, LARGE_AMOUNT, LARGE_AMOUNT_PATTERN, names} from './firm';
import {applyFontScale, language, locale, t} from './settings';
import {
  acceptInvitation,
  checkLayout,
  confirmAction,
  createEmptyOrganization,
  inviteUser,
  pickItem,
  pressExactButton,
  signIn,
  switchModule,
} from './steps';

// The first day of an empty organization. Each test uses the records that the earlier ones created.
test.describe.configure({mode: 'serial'});
test.use({language, locale, viewport: {width: 360, height: 640}});
test.beforeAll(createEmptyOrganization);
test.beforeEach(({phone}) => applyFontScale(phone.page));

test('the administrator invites a user for each job', async ({phone}) => {
  await acceptInvitation(phone, 'administrator');
  await phone.getField(t('admin.title')).scrollIntoViewIfNeeded();
  await checkLayout(phone, 'home-last-tiles');
  await phone.pressButton(t('admin.firstSteps.steps.user'));
  for (const roleKey of [
    'accountant',
    'cashier',
    'seller',
    'operator',
    'driver',
    'hr_officer',
    'employee',
  ] as const) {
    await inviteUser(phone, roleKey);
  }

  await expect(phone.page.getByText(t('admin.users.statuses.invited'))).toHaveCount(7);
  await checkLayout(phone, 'users');
});

test('the administrator enters the products and a price', async ({phone}) => {
  await signIn(phone, 'administrator');
  await phone.pressButton(t('admin.firstSteps.steps.product'));
  for (const [sku, name] of [
    ['HAR-0000', names.ingredient],
    ['PAN-DULCE', names.product],
  ]) {
    await phone.pressButton(t('catalog.create'));
    await phone.fillField(t('common.name'), name);
    await phone.fillField(t('catalog.sku'), sku);
    await checkLayout(phone, 'product-form');
    await pressExactButton(phone, t('common.save'));
    await phone.expectText(t('catalog.history'));
    await pressExactButton(phone, t('common.back'));
  }

  await pressExactButton(phone, t('common.back'));
  await checkLayout(phone, 'first-steps');
  await phone.pressButton(t('admin.firstSteps.steps.price_list'));
  await phone.fillField(t('common.name'), names.priceList);
  await pressExactButton(phone, t('common.save'));
  await pickItem(phone, t('prices.addPrice'), names.product);
  await phone.fillField(t('prices.price'), LARGE_AMOUNT);
  await pressExactButton(phone, t('common.save'));

  await phone.expectText(LARGE_AMOUNT_PATTERN);
  await checkLayout(phone, 'price-list');
});

test('the cashier opens the registers', async ({phone}) => {
  await acceptInvitation(phone, 'cashier');
  await phone.openModule(t('treasury.title'));
  await phone.pressButton(t('treasury.createRegister'));
  await phone.fillField(t('common.name'), names.bankRegister);
  await phone.page.getByRole('radio', {name: t('treasury.kinds.bank')}).click();
  await checkLayout(phone, 'register-form');
  await phone.fillField(t('common.amount'), LARGE_AMOUNT);
  await pressExactButton(phone, t('common.save'));
  await phone.expectText(LARGE_AMOUNT_PATTERN);
  await checkLayout(phone, 'register');
  await pressExactButton(phone, t('common.back'));

  await pickItem(phone, t('common.moreActions'), t('treasury.createRegister'));
  await phone.fillField(t('common.name'), names.driverRegister);
  await pickItem(phone, t('treasury.assignedUser'), fullNames.driver);
  await pressExactButton(phone, t('common.save'));

  await phone.expectText(t('treasury.noMovementsTitle'));
  await checkLayout(phone, 'register-empty');
});

test('the accountant approves a scanned invoice and pays it', async ({phone}) => {
  await acceptInvitation(phone, 'accountant');
  await phone.openModule(t('invoices.inboxTitle'));
  await pickItem(phone, t('invoices.scan'), t('files.takePhoto'));
  await phone.pressButton('factura-molinos.jpg');
  await expect(phone.getField(t('invoices.fields.total'))).toHaveValue(/^1.508.916.00$/, {
    timeout: 30_000,
  });
  await checkLayout(phone, 'review');
  await confirmAction(phone, t('invoices.approve'));
  await expect(phone.getField(t('invoices.fields.total'))).toHaveCount(0);

  await switchModule(phone, t('payables.title'));
  await pickItem(phone, t('payables.dueTitle'), 'Molinos del Salado');
  await checkLayout(phone, 'payment-order-form');
  await pickItem(phone, t('payables.payFrom'), names.bankRegister);
  await phone.pressButton(t('payables.saveDraft'));
  await confirmAction(phone, t('payables.actions.approve'));
  await phone.expectText(t('payables.paymentDate'));
  await checkLayout(phone, 'payment-order');
  await confirmAction(phone, t('payables.actions.pay'));

  await phone.expectText(t('payables.paid'));
  await checkLayout(phone, 'payment-order-paid');
});

test('the accountant enters an invoice and finds it on the statement', async ({phone}) => {
  await signIn(phone, 'accountant');
  await phone.openModule(t('invoices.inboxTitle'));
  await phone.pressButton(t('invoices.enterManually'));
  await phone.fillField(t('invoices.fields.supplier_name'), names.supplier);
  await phone.fillField(t('invoices.fields.supplier_tax_id'), '30708765437');
  await phone.fillField(t('invoices.fields.point_of_sale'), '3');
  await phone.fillField(t('invoices.fields.number'), '481');
  await phone.fillField(t('invoices.fields.net'), '0');
  await phone.fillField(t('invoices.fields.exempt'), LARGE_AMOUNT);
  await phone.fillField(t('invoices.fields.total'), LARGE_AMOUNT);
  await checkLayout(phone, 'invoice-form');
  await phone.fillField(t('invoices.fields.cae'), '74123456789012');
  await confirmAction(phone, t('invoices.approve'));
  await expect(phone.getField(t('invoices.fields.total'))).toHaveCount(0);
  await checkLayout(phone, 'invoice');

  await switchModule(phone, t('suppliers.title'));
  await phone.pressButton(names.supplier);
  await phone.pressButton(t('parties.statement'));

  await phone.expectText('00003-00000481');
  await checkLayout(phone, 'supplier-statement');
});

test('the operator receives an ingredient and reports production', async ({phone}) => {
  await acceptInvitation(phone, 'operator');
  await phone.openModule(t('receipts.title'));
  await phone.pressButton(t('receipts.create'));
  await pickItem(phone, t('suppliers.supplier'), 'Molinos del Salado');
  await pickItem(phone, t('receipts.addLine'), names.ingredient);
  await phone.fillField(t('common.quantity'), '1');
  await phone.fillField(t('receipts.unitCost'), LARGE_AMOUNT);
  await checkLayout(phone, 'receipt-form');
  await phone.pressButton(t('receipts.submit'));
  await phone.expectText(t('receipts.saved'));
  await checkLayout(phone, 'receipt');

  await switchModule(phone, t('production.title'));
  await phone.pressButton(t('production.recipes'));
  await phone.pressButton(t('production.createRecipe'));
  await pickItem(phone, t('production.output'), names.product);
  await phone.fillField(t('production.yield'), '10');
  await pickItem(phone, t('production.addIngredient'), names.ingredient);
  await phone.fillField(names.ingredient, '1');
  await pressExactButton(phone, t('common.save'));
  await phone.expectText(LARGE_AMOUNT_PATTERN);
  await checkLayout(phone, 'recipe');
  await phone.pressButton(t('production.createOrder'));
  await phone.fillField(t('production.targetQty'), '20');
  await pressExactButton(phone, t('common.save'));
  await phone.pressButton(t('production.createReport'));
  await phone.fillField(t('production.producedQty'), '10');
  await checkLayout(phone, 'production-report-form');
  await pressExactButton(phone, t('common.save'));

  await phone.expectText(t('production.progress', {produced: 10, target: 20}));
  await checkLayout(phone, 'production-order');
});

test('the seller takes an order from a new customer and files an expense', async ({phone}) => {
  await acceptInvitation(phone, 'seller');
  await phone.openModule(t('customers.title'));
  await phone.pressButton(t('customers.create'));
  await phone.fillField(t('common.name'), names.customer);
  await pressExactButton(phone, t('common.save'));
  await phone.expectText(t('parties.statement'));
  await checkLayout(phone, 'customer');

  await switchModule(phone, t('orders.title'));
  await pickItem(phone, t('orders.create'), names.customer);
  await phone.pressButton(t('orders.increase', {name: names.product}));
  await checkLayout(phone, 'order-entry');
  await phone.pressButton(t('orders.actions.confirm'));
  await phone.expectText(t('orders.confirmed'));
  await checkLayout(phone, 'order-saved');

  await switchModule(phone, t('expenses.title'));
  await phone.pressButton(t('expenses.create'));
  await pickItem(phone, t('treasury.category'), 'Comidas y viáticos');
  await phone.fillField(t('common.amount'), LARGE_AMOUNT);
  await checkLayout(phone, 'expense-form');
  await pressExactButton(phone, t('common.save'));

  await phone.expectText(t('expenses.saved'));
  await checkLayout(phone, 'expenses');
});

test('the administrator dispatches the order', async ({phone}) => {
  await signIn(phone, 'administrator');
  await phone.openModule(t('orders.title'));
  await checkLayout(phone, 'orders');
  await pressExactButton(phone, t('orders.dispatch'));
  await phone.page.getByRole('checkbox', {name: names.customer}).click();
  await checkLayout(phone, 'order-dispatch');
  await pickItem(phone, t('orders.assignDriver'), fullNames.driver);

  await phone.expectText(t('orders.dispatched', {count: 1, name: fullNames.driver}));
});

test('the driver delivers the order and collects it', async ({phone}) => {
  await acceptInvitation(phone, 'driver');
  await phone.openModule(t('deliveries.title'));
  await checkLayout(phone, 'deliveries');
  await pressExactButton(phone, `${t('orders.actions.deliver')}: ${names.customer}`);
  await checkLayout(phone, 'delivery-form');
  await phone.pressButton(t('deliveries.confirm'));
  await phone.expectText(t('deliveries.saved'));
  await checkLayout(phone, 'delivery-saved');
  await phone.pressButton(LARGE_AMOUNT_PATTERN);
  await phone.expectText(names.driverRegister);
  await checkLayout(phone, 'collection-form');
  await phone.pressButton(t('payments.confirm'));

  await phone.expectText(t('payments.saved'));
  await checkLayout(phone, 'collection-saved');
});

test('the cashier takes in the collected cash and reimburses the expense', async ({phone}) => {
  await signIn(phone, 'cashier');
  await phone.openModule(t('treasury.title'));
  await checkLayout(phone, 'registers');
  await phone.pressButton(names.driverRegister);
  await checkLayout(phone, 'driver-register');
  await phone.pressButton(t('treasury.takeInCash'));
  await pickItem(phone, t('treasury.destinationRegister'), names.bankRegister);
  await checkLayout(phone, 'transfer-form');
  await confirmAction(phone, t('common.save'), t('treasury.transferAction'));
  await phone.expectText(t('treasury.transferSaved'));
  await checkLayout(phone, 'transfer');

  await switchModule(phone, t('expenses.title'));
  await phone.pressButton('Comidas y viáticos');
  await checkLayout(phone, 'expense');
  await pickItem(phone, t('expenses.reimburse'), names.bankRegister);
  await phone.expectText(t('common.cancel'));
  await pressExactButton(phone, t('expenses.reimburse'));

  await phone.expectText(t('expenses.reimbursedOn'));
});

test('the HR officer opens a file, records an advance and sends a pay stub', async ({phone}) => {
  await acceptInvitation(phone, 'hr_officer');
  await phone.openModule(t('employees.title'));
  await phone.pressButton(t('employees.create'));
  await phone.fillField(t('employees.fullName'), fullNames.employee);
  // The DNI on the sample pay stub.
  await phone.fillField(t('employees.docNumber'), '30123456');
  await pressExactButton(phone, t('common.save'));
  await pickItem(phone, t('employees.access.linkUser'), fullNames.employee);
  await pressExactButton(phone, t('employees.access.link'));
  await phone.expectText(t('employees.access.unlink'));
  await checkLayout(phone, 'employee');

  await phone.page.getByRole('tab', {name: t('employees.sections.notices')}).click();
  await phone.pressButton(t('hrNotices.create'));
  await pickItem(phone, t('hrNotices.kind'), t('hrNotices.kinds.advance'));
  await phone.fillField(t('common.amount'), LARGE_AMOUNT);
  await checkLayout(phone, 'hr-notice-form');
  await pressExactButton(phone, t('common.save'));
  await phone.expectText(LARGE_AMOUNT_PATTERN);
  await checkLayout(phone, 'hr-notice');

  await switchModule(phone, t('payStubs.title'));
  await phone.pressButton(t('payStubUploads.title'));
  await pickItem(phone, t('payStubUploads.pickFiles'), 'recibo-villalba.pdf');
  await phone.getField(t('common.clearField', {label: 'recibo-villalba.pdf'})).waitFor();
  await phone.pressButton(t('payStubUploads.submit'));
  await phone.pressButton(t('payStubUploads.confirm', {count: 1}));
  await confirmAction(
    phone,
    t('payStubs.batches.send.label', {count: 1}),
    t('payStubs.actions.send'),
  );

  await phone.expectText(t('payStubs.batches.send.result', {count: 1}));
  await checkLayout(phone, 'pay-stub-board');
});

test('the employee signs the pay stub', async ({phone, page}) => {
  await acceptInvitation(phone, 'employee');
  await phone.openModule(t('payStubs.mine'));
  await checkLayout(phone, 'my-pay-stubs');
  await phone.pressButton(t('payStubs.states.unsigned'));
  await pressExactButton(phone, t('payStubs.signature.sign'));
  const signaturePad = page.getByTestId('signature-pad');
  await signaturePad.hover({position: {x: 40, y: 60}});
  await page.mouse.down();
  for (const x of [80, 120, 160, 200, 240]) {
    await signaturePad.hover({position: {x, y: 20 + (x % 80)}});
  }
  await page.mouse.up();
  await checkLayout(phone, 'signature');
  await phone.pressButton(t('payStubs.signature.submit.agree'));

  await phone.expectText(t('payStubs.signature.viewSigned'));
});

test('the administrator finds the sale on the dashboard', async ({phone, page}) => {
  await signIn(phone, 'administrator');
  await phone.openModule(t('dashboard.title'));

  await phone.expectText(names.customer);
  await checkLayout(phone, 'dashboard');
  for (const key of [
    'salesByMonth',
    'salesRanking',
    'cashFlow',
    'payables.byAge',
    'production',
  ] as const) {
    await page
      .getByText(t(`dashboard.${key}`), {exact: true})
      .last()
      .evaluate(title => title.scrollIntoView());
    await checkLayout(phone, `dashboard-${key}`);
  }
});

test('the administrator finds the day in the audit log', async ({phone}) => {
  await signIn(phone, 'administrator');
  await phone.openModule(t('admin.title'));
  await phone.pressButton(t('audit.title'));
  await checkLayout(phone, 'audit-log');
  await phone.pressButton(fullNames.cashier);

  await phone.expectText(t('audit.event'));
  await checkLayout(phone, 'audit-event');
});
