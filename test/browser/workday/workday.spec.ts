import {expect} from '@playwright/test';

import {test} from '../Phone';
import {fullNames, LARGE_AMOUNT, LARGE_AMOUNT_PATTERN, names} from './firm';
import {applyFontScale, language, locale, t} from './settings';
import {
  acceptInvitation,
  confirmAction,
  createEmptyOrganization,
  inviteUser,
  pickItem,
  pressExactButton,
  saveScreenshot,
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
  await saveScreenshot(phone, 'users');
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
    await saveScreenshot(phone, 'product-form');
    await pressExactButton(phone, t('common.save'));
    await phone.expectText(t('catalog.history'));
    await pressExactButton(phone, t('common.back'));
  }

  await phone.pressButton(names.product);
  await phone.pressButton(t('prices.create'));
  await phone.fillField(t('common.name'), names.priceList);
  await pressExactButton(phone, t('common.save'));
  await pickItem(phone, t('prices.addPrice'), names.product);
  await phone.fillField(t('prices.price'), LARGE_AMOUNT);
  await pressExactButton(phone, t('common.save'));

  await phone.expectText(LARGE_AMOUNT_PATTERN);
  await saveScreenshot(phone, 'price-list');
});

test('the cashier opens the registers', async ({phone}) => {
  await acceptInvitation(phone, 'cashier');
  await phone.openModule(t('treasury.title'));
  await phone.pressButton(t('treasury.createRegister'));
  await phone.fillField(t('common.name'), names.bankRegister);
  await phone.page.getByRole('radio', {name: t('treasury.kinds.bank')}).click();
  await saveScreenshot(phone, 'register-form');
  await phone.fillField(t('common.amount'), LARGE_AMOUNT);
  await pressExactButton(phone, t('common.save'));
  await phone.expectText(LARGE_AMOUNT_PATTERN);
  await saveScreenshot(phone, 'register');
  await pressExactButton(phone, t('common.back'));

  await pickItem(phone, t('common.moreActions'), t('treasury.createRegister'));
  await phone.fillField(t('common.name'), names.driverRegister);
  await pickItem(phone, t('treasury.assignedUser'), fullNames.driver);
  await pressExactButton(phone, t('common.save'));

  await phone.expectText(t('treasury.noMovementsTitle'));
  await saveScreenshot(phone, 'register-empty');
});

test('the accountant approves a scanned invoice and pays it', async ({phone}) => {
  await acceptInvitation(phone, 'accountant');
  await phone.openModule(t('invoices.inboxTitle'));
  await pickItem(phone, t('invoices.scan'), t('files.takePhoto'));
  await phone.pressButton('factura-molinos.jpg');
  await expect(phone.getField(t('invoices.fields.total'))).toHaveValue(/^1.508.916.00$/, {
    timeout: 30_000,
  });
  await saveScreenshot(phone, 'review');
  await confirmAction(phone, t('invoices.approve'));
  await expect(phone.getField(t('invoices.fields.total'))).toHaveCount(0);

  await switchModule(phone, t('payables.title'));
  await pickItem(phone, t('payables.dueTitle'), 'Molinos del Salado');
  await saveScreenshot(phone, 'payment-order-form');
  await pickItem(phone, t('payables.payFrom'), names.bankRegister);
  await phone.pressButton(t('payables.saveDraft'));
  await confirmAction(phone, t('payables.actions.approve'));
  await phone.expectText(t('payables.paymentDate'));
  await saveScreenshot(phone, 'payment-order');
  await confirmAction(phone, t('payables.actions.pay'));

  await phone.expectText(t('payables.paid'));
  await saveScreenshot(phone, 'payment-order-paid');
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
  await saveScreenshot(phone, 'invoice-form');
  await phone.fillField(t('invoices.fields.cae'), '74123456789012');
  await confirmAction(phone, t('invoices.approve'));
  await expect(phone.getField(t('invoices.fields.total'))).toHaveCount(0);
  await saveScreenshot(phone, 'invoice');

  await switchModule(phone, t('suppliers.title'));
  await phone.pressButton(names.supplier);
  await phone.pressButton(t('parties.statement'));

  await phone.expectText('00003-00000481');
  await saveScreenshot(phone, 'supplier-statement');
});

test('the operator receives an ingredient and reports production', async ({phone}) => {
  await acceptInvitation(phone, 'operator');
  await phone.openModule(t('receipts.title'));
  await phone.pressButton(t('receipts.create'));
  await pickItem(phone, t('suppliers.supplier'), 'Molinos del Salado');
  await pickItem(phone, t('receipts.addLine'), names.ingredient);
  await phone.fillField(t('common.quantity'), '1');
  await phone.fillField(t('receipts.unitCost'), LARGE_AMOUNT);
  await saveScreenshot(phone, 'receipt-form');
  await phone.pressButton(t('receipts.submit'));
  await phone.expectText(t('receipts.saved'));
  await saveScreenshot(phone, 'receipt');

  await switchModule(phone, t('production.title'));
  await phone.pressButton(t('production.recipes'));
  await phone.pressButton(t('production.createRecipe'));
  await pickItem(phone, t('production.output'), names.product);
  await phone.fillField(t('production.yield'), '10');
  await pickItem(phone, t('production.addIngredient'), names.ingredient);
  await phone.fillField(names.ingredient, '1');
  await pressExactButton(phone, t('common.save'));
  await phone.expectText(LARGE_AMOUNT_PATTERN);
  await saveScreenshot(phone, 'recipe');
  await phone.pressButton(t('production.createOrder'));
  await phone.fillField(t('production.targetQty'), '20');
  await pressExactButton(phone, t('common.save'));
  await phone.pressButton(t('production.createReport'));
  await phone.fillField(t('production.producedQty'), '10');
  await saveScreenshot(phone, 'production-report-form');
  await pressExactButton(phone, t('common.save'));

  await phone.expectText(t('production.progress', {produced: 10, target: 20}));
  await saveScreenshot(phone, 'production-order');
});

test('the seller takes an order from a new customer and files an expense', async ({phone}) => {
  await acceptInvitation(phone, 'seller');
  await phone.openModule(t('customers.title'));
  await phone.pressButton(t('customers.create'));
  await phone.fillField(t('common.name'), names.customer);
  await pressExactButton(phone, t('common.save'));
  await phone.expectText(t('parties.statement'));
  await saveScreenshot(phone, 'customer');

  await switchModule(phone, t('orders.title'));
  await pickItem(phone, t('orders.create'), names.customer);
  await phone.pressButton(t('orders.increase', {name: names.product}));
  await saveScreenshot(phone, 'order-entry');
  await phone.pressButton(t('orders.actions.confirm'));
  await phone.expectText(t('orders.confirmed'));
  await saveScreenshot(phone, 'order-saved');

  await switchModule(phone, t('expenses.title'));
  await phone.pressButton(t('expenses.create'));
  await pickItem(phone, t('treasury.category'), 'Comidas y viáticos');
  await phone.fillField(t('common.amount'), LARGE_AMOUNT);
  await saveScreenshot(phone, 'expense-form');
  await pressExactButton(phone, t('common.save'));

  await phone.expectText(t('expenses.saved'));
  await saveScreenshot(phone, 'expenses');
});

test('the administrator dispatches the order', async ({phone}) => {
  await signIn(phone, 'administrator');
  await phone.openModule(t('orders.title'));
  await saveScreenshot(phone, 'orders');
  await pressExactButton(phone, t('orders.dispatch'));
  await phone.page.getByRole('checkbox', {name: names.customer}).click();
  await saveScreenshot(phone, 'order-dispatch');
  await pickItem(phone, t('orders.assignDriver'), fullNames.driver);

  await phone.expectText(t('orders.dispatched', {count: 1, name: fullNames.driver}));
});

test('the driver delivers the order and collects it', async ({phone}) => {
  await acceptInvitation(phone, 'driver');
  await phone.openModule(t('deliveries.title'));
  await saveScreenshot(phone, 'deliveries');
  await pressExactButton(phone, `${t('orders.actions.deliver')}: ${names.customer}`);
  await saveScreenshot(phone, 'delivery-form');
  await phone.pressButton(t('deliveries.confirm'));
  await phone.expectText(t('deliveries.saved'));
  await saveScreenshot(phone, 'delivery-saved');
  await phone.pressButton(LARGE_AMOUNT_PATTERN);
  await phone.expectText(names.driverRegister);
  await saveScreenshot(phone, 'collection-form');
  await phone.pressButton(t('payments.confirm'));

  await phone.expectText(t('payments.saved'));
  await saveScreenshot(phone, 'collection-saved');
});

test('the cashier takes in the collected cash and reimburses the expense', async ({phone}) => {
  await signIn(phone, 'cashier');
  await phone.openModule(t('treasury.title'));
  await saveScreenshot(phone, 'registers');
  await phone.pressButton(names.driverRegister);
  await saveScreenshot(phone, 'driver-register');
  await phone.pressButton(t('treasury.takeInCash'));
  await pickItem(phone, t('treasury.destinationRegister'), names.bankRegister);
  await saveScreenshot(phone, 'transfer-form');
  await confirmAction(phone, t('common.save'), t('treasury.transferAction'));
  await phone.expectText(t('treasury.transferSaved'));
  await saveScreenshot(phone, 'transfer');

  await switchModule(phone, t('expenses.title'));
  await phone.pressButton('Comidas y viáticos');
  await saveScreenshot(phone, 'expense');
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
  await saveScreenshot(phone, 'employee');

  await phone.page.getByRole('tab', {name: t('employees.sections.notices')}).click();
  await phone.pressButton(t('hrNotices.create'));
  await pickItem(phone, t('hrNotices.kind'), t('hrNotices.kinds.advance'));
  await phone.fillField(t('common.amount'), LARGE_AMOUNT);
  await saveScreenshot(phone, 'hr-notice-form');
  await pressExactButton(phone, t('common.save'));
  await phone.expectText(LARGE_AMOUNT_PATTERN);
  await saveScreenshot(phone, 'hr-notice');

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
  await saveScreenshot(phone, 'pay-stub-board');
});

test('the employee signs the pay stub', async ({phone, page}) => {
  await acceptInvitation(phone, 'employee');
  await phone.openModule(t('payStubs.mine'));
  await saveScreenshot(phone, 'my-pay-stubs');
  await phone.pressButton(t('payStubs.states.unsigned'));
  await pressExactButton(phone, t('payStubs.signature.sign'));
  const signaturePad = page.getByTestId('signature-pad');
  await signaturePad.hover({position: {x: 40, y: 60}});
  await page.mouse.down();
  for (const x of [80, 120, 160, 200, 240]) {
    await signaturePad.hover({position: {x, y: 20 + (x % 80)}});
  }
  await page.mouse.up();
  await saveScreenshot(phone, 'signature');
  await phone.pressButton(t('payStubs.signature.submit.agree'));

  await phone.expectText(t('payStubs.signature.viewSigned'));
});

test('the administrator finds the sale on the dashboard', async ({phone, page}) => {
  await signIn(phone, 'administrator');
  await phone.openModule(t('dashboard.title'));

  await phone.expectText(names.customer);
  await saveScreenshot(phone, 'dashboard');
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
    await saveScreenshot(phone, `dashboard-${key}`);
  }
});

test('the administrator finds the day in the audit log', async ({phone}) => {
  await signIn(phone, 'administrator');
  await phone.openModule(t('admin.title'));
  await phone.pressButton(t('audit.title'));
  await saveScreenshot(phone, 'audit-log');
  await phone.pressButton(fullNames.cashier);

  await phone.expectText(t('audit.event'));
  await saveScreenshot(phone, 'audit-event');
});
