import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/constants/theme';
import { getLocalDate, parseLocalDate } from '../../local-date';
import type { DatePickerProps } from '../adapters';

export function NativeDatePicker({
  title,
  initialDate,
  maxDate,
  locale,
  onSelect,
  onClose,
}: DatePickerProps) {
  const { t } = useTranslation();
  const [date, setDate] = useState(() => parseLocalDate(initialDate));
  const maximumDate = parseLocalDate(maxDate);

  // On Android the component is a system dialog that opens when it mounts.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        value={date}
        maximumDate={maximumDate}
        onValueChange={(_event, selectedDate) => onSelect(getLocalDate(selectedDate))}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        display="inline"
        themeVariant="light"
        accentColor={colors.accent}
        locale={locale}
        value={date}
        maximumDate={maximumDate}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.calendar}
      />
      <Button label={t('common.done')} onPress={() => onSelect(getLocalDate(date))} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
