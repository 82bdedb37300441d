import {buildTextSchema, yup} from '../../utils/validation';

export const emailSchema = buildTextSchema(254).required().email();

export const newPasswordSchema = yup.string().required().min(8).max(72);

/** Accepting an invitation and resetting a password take the same fields. */
export const codeSchema = yup.object({
  email: emailSchema,
  code: buildTextSchema(100).required(),
  password: newPasswordSchema,
});

export type CodeValues = yup.InferType<typeof codeSchema>;
