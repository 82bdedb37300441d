export function buildCallUrl(phone: string): string {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
}

/** WhatsApp addresses an Argentine number as 549, the area code without its 0, and the number without its 15. */
export function buildWhatsAppUrl(phone: string): string {
  const digits = phone.replace(/\D/g, '').replace(/^00/, '');
  if (/^\s*(\+|00)/.test(phone) && !digits.startsWith('54')) {
    return `https://wa.me/${digits}`;
  }
  const national = digits.replace(/^(549?)?0?/, '');
  const hasMobilePrefix = national.length === 12;
  const subscriber = hasMobilePrefix ? national.replace(/^(11|\d{3,4}?)15/, '$1') : national;
  return `https://wa.me/549${subscriber}`;
}
