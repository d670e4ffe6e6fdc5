import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';
import { getErrorCode } from '@/services/api/error-code';

interface SingleFieldFormProps {
  title: string;
  heading: string;
  explanation: string;
  field: ComponentProps<typeof TextField>;
  initialValue?: string;
  schema: z.ZodString;
  submitLabel: string;
  onSubmit: (value: string) => Promise<void>;
  children?: ReactNode;
}

/** A screen that sends one text value to the server. */
export function SingleFieldForm({
  title,
  heading,
  explanation,
  field,
  initialValue = '',
  schema,
  submitLabel,
  onSubmit,
  children,
}: SingleFieldFormProps) {
  const { t } = useTranslation();
  const form = useForm({ text: initialValue }, (values) =>
    z.object({ text: schema }).safeParse(values),
  );
  const { mutate, isPending, error } = useMutation({
    mutationFn: (text: string) => onSubmit(text),
  });
  const errorCode = error && getErrorCode(error);

  function submitForm(): void {
    const result = form.validateForm();
    if (result && !isPending) mutate(result.text);
  }

  return (
    <FormScreen
      title={title}
      failedSubmitCount={form.failedSubmitCount}
      footer={<Button label={submitLabel} isBusy={isPending} onPress={submitForm} />}
    >
      <Section isPanel title={heading}>
        <AppText variant="secondary" color="muted">
          {explanation}
        </AppText>
        <TextField
          autoFocus
          {...field}
          value={form.values.text}
          error={form.errors.text}
          onChangeText={(text) => form.updateValues({ text })}
          onSubmitEditing={submitForm}
        />
        {errorCode && (
          <Notice
            icon="alert-circle"
            color="danger"
          >{`${t(`errors.${errorCode}.title`)}\n${t(`errors.${errorCode}.message`)}`}</Notice>
        )}
      </Section>
      {children}
    </FormScreen>
  );
}
