import type {OrderStatus} from '../../api/orders';

export function isAwaitingDelivery(status: OrderStatus): boolean {
  return status === 'confirmed' || status === 'out_for_delivery';
}

export function isUndelivered(status: OrderStatus): boolean {
  return status === 'draft' || isAwaitingDelivery(status);
}

export function isDelivered(status: OrderStatus): boolean {
  return status === 'delivered' || status === 'collected';
}

/** Reports whether the order has been confirmed, and neither cancelled nor voided. */
export function isActive(status: OrderStatus): boolean {
  return isAwaitingDelivery(status) || isDelivered(status);
}
