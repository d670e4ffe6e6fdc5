import { collectFieldErrors, type FieldErrors } from '@kikicho/domain';
import { useState } from 'react';
import type { z } from 'zod';

export interface FormFields<Values> {
  values: Values;
  errors: FieldErrors;
  updateValues: (changes: Partial<Values>) => void;
}

/** Errors appear after the first failed submit, and then follow each keystroke. */
export function useForm<Values extends object, Result>(
  initialValues: Values,
  parseValues: (values: Values) => z.ZodSafeParseResult<Result>,
) {
  const [values, setValues] = useState(initialValues);
  const [failedSubmitCount, setFailedSubmitCount] = useState(0);
  const error = failedSubmitCount > 0 ? parseValues(values).error : undefined;

  function validateForm(): Result | undefined {
    const result = parseValues(values);
    if (!result.success) setFailedSubmitCount((count) => count + 1);
    return result.data;
  }

  return {
    values,
    errors: error ? collectFieldErrors(error) : {},
    updateValues: (changes: Partial<Values>) =>
      setValues((current) => ({ ...current, ...changes })),
    isChanged: JSON.stringify(values) !== JSON.stringify(initialValues),
    failedSubmitCount,
    validateForm,
  };
}
