import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '@/constants/layout';
import { useServices } from '@/context/services';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { PickerButton } from './PickerButton';

interface DateFieldProps extends FieldProps {
  value: string | null;
  onChange: (date: string) => void;
  /** Makes the date optional. */
  onClear?: () => void;
}

export function DateField({ value, onChange, onClear, ...fieldProps }: DateFieldProps) {
  const { t } = useTranslation();
  const { locale, formatDate } = useFormatters();
  const { DatePicker } = useServices().device;
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <Field {...fieldProps}>
      <View style={layout.row}>
        <PickerButton
          {...fieldProps}
          icon="calendar-outline"
          valueText={value && formatDate(value)}
          onOpen={() => setIsOpen(true)}
        />
        {value !== null && onClear && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('common.removeItem', { item: fieldProps.label })}
            onPress={onClear}
          />
        )}
      </View>
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          initialDate={value ?? today}
          maxDate={today}
          locale={locale}
          onSelect={selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
