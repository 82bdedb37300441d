import type {HrNotice, HrNoticeKind} from '../../api/hr';
import type {Schemas} from '../../api/types';
import {buildChoiceSchema, buildMoneySchema, buildTextSchema, yup} from '../../utils/validation';
import type {RegisterChoice} from '../treasury/pickers';
import type {EmployeeChoice} from './useEmployeePicker';

export const noticeKinds: HrNoticeKind[] = ['deadline', 'absence', 'advance', 'update'];

export const noticeSchema = yup.object({
  employee: yup.mixed<EmployeeChoice>().required(),
  kind: buildChoiceSchema<HrNoticeKind>(),
  date: buildTextSchema().required(),
  end_date: buildTextSchema().test(
    'order',
    'end_before_start',
    (endDate, {parent}) => parent.kind !== 'absence' || !endDate || endDate >= parent.date,
  ),
  amount: buildTextSchema().when('kind', {
    is: 'advance',
    then: () => buildMoneySchema().required(),
  }),
  register: yup.mixed<RegisterChoice>().nullable(),
  text: buildTextSchema(2000).when('kind', {is: 'advance', otherwise: schema => schema.required()}),
});

export type NoticeValues = yup.InferType<typeof noticeSchema>;

export function buildNoticeValues(notice: HrNotice): NoticeValues {
  return {
    employee: {
      id: notice.employee_id,
      company_id: notice.company_id,
      full_name: notice.employee_name,
    },
    kind: notice.kind,
    date: notice.date,
    end_date: notice.end_date ?? '',
    amount: notice.amount ?? '',
    register: null,
    text: notice.text,
  };
}

/** Leaves out what was typed for another kind before the user changed it. */
export function buildNoticeCreation({
  employee,
  kind,
  date,
  end_date,
  amount,
  register,
  text,
}: NoticeValues): Schemas['HrNoticeCreation'] {
  return {
    employee_id: employee.id,
    kind,
    date,
    text,
    ...(kind === 'absence' && {end_date: end_date || undefined}),
    ...(kind === 'advance' && {amount, register_id: register?.id}),
  };
}
