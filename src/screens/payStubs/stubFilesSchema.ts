import type {LocalFile} from '../../services/types';
import {shiftDate} from '../../utils/dates';
import {buildTextSchema, yup} from '../../utils/validation';

const MAX_FILE_COUNT = 500;

/** The fields of both forms that take pay stub files. */
export const stubFilesSchema = yup.object({
  period: buildTextSchema().required(),
  title: buildTextSchema(60),
  files: yup
    .array(yup.mixed<LocalFile>().required())
    .required()
    .min(1)
    .max(MAX_FILE_COUNT, 'upload_too_large'),
});

export type StubFilesValues = yup.InferType<typeof stubFilesSchema>;

/** Payroll for a month is usually run from its last days until the middle of the next. */
const PAYROLL_DELAY_DAY_COUNT = 20;

export function buildStubFilesDefaults(today: string): StubFilesValues {
  return {period: shiftDate(today, -PAYROLL_DELAY_DAY_COUNT).slice(0, 7), title: '', files: []};
}
