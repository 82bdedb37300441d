import {buildWhatsAppUrl} from './contactLinks';

test.each([
  ['11 4750-2214', '5491147502214'],
  ['011 15 4750-2214', '5491147502214'],
  ['(0351) 15-415-1515', '5493514151515'],
  ['02323 15 421234', '5492323421234'],
  ['+54 9 11 4750-2214', '5491147502214'],
  ['+598 99 123 456', '59899123456'],
])('addresses %s on WhatsApp as %s', (phone, expected) => {
  expect(buildWhatsAppUrl(phone)).toBe(`https://wa.me/${expected}`);
});
