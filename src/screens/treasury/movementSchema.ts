import {addHours} from 'date-fns';

import type {Category} from '../../api/treasury';
import type {Schemas} from '../../api/types';
import {getBusinessDate} from '../../utils/dates';
import {buildChoiceSchema, buildMoneySchema, buildTextSchema, yup} from '../../utils/validation';
import type {RegisterChoice} from './pickers';

export const movementSchema = yup.object({
  direction: buildChoiceSchema<Schemas['CashDirection']>(),
  register: yup.mixed<RegisterChoice>().required(),
  category: yup.mixed<Category>().required(),
  amount: buildMoneySchema().required(),
  date: buildTextSchema().required(),
  note: buildTextSchema(2000),
});

export type MovementValues = yup.InferType<typeof movementSchema>;

/**
 * Returns an instant that falls on businessDate in timeZone: now, if that is today. A queued movement
 * always carries one, so that it keeps its day however late it is sent.
 */
export function getMovementInstant(
  businessDate: string,
  timeZone: string,
  now = new Date(),
): string {
  if (getBusinessDate(now, timeZone) === businessDate) {
    return now.toISOString();
  }
  // Noon in Argentina. From UTC+9 eastward that is already the next day.
  const noon = new Date(`${businessDate}T15:00:00Z`);
  return (
    getBusinessDate(noon, timeZone) === businessDate ? noon : addHours(noon, -12)
  ).toISOString();
}
