import type { z } from 'zod';
import { createPastDateSchema } from './fields';
import { parseYenInput } from './number-input';
import { type BottleFields, bottleFieldsSchema } from './records';

export type BottleFormValues = Omit<BottleFields, 'purchasePrice'> & { purchasePrice: string };

export function buildBottleForm(bottle: Partial<BottleFields>): BottleFormValues {
  return {
    status: bottle.status ?? 'unopened',
    bottlingDate: bottle.bottlingDate ?? null,
    purchasedAt: bottle.purchasedAt ?? null,
    purchasePrice: String(bottle.purchasePrice ?? ''),
  };
}

export function parseBottleForm(
  form: BottleFormValues,
  today: string,
): z.ZodSafeParseResult<BottleFields> {
  const dateSchema = createPastDateSchema(today).nullable();
  return bottleFieldsSchema
    .extend({ bottlingDate: dateSchema, purchasedAt: dateSchema })
    .safeParse({ ...form, purchasePrice: parseYenInput(form.purchasePrice) });
}
