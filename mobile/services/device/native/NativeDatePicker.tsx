import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/constants/theme';
import { getLocalDate, parseLocalDate } from '../../local-date';
import type { DatePickerProps } from '../adapters';

/** Uses the imperative API, because the component resets the open dialog on every render. */
function AndroidDatePicker({ initialDate, maxDate, onSelect, onClose }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: parseLocalDate(initialDate),
      maximumDate: parseLocalDate(maxDate),
      onValueChange: (_event, date) => onSelect(getLocalDate(date)),
      onDismiss: onClose,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker({
  title,
  initialDate,
  maxDate,
  locale,
  onSelect,
  onClose,
}: DatePickerProps) {
  const { t } = useTranslation();
  const [date, setDate] = useState(() => parseLocalDate(initialDate));
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        display="inline"
        themeVariant="light"
        accentColor={colors.accent}
        locale={locale}
        value={date}
        maximumDate={parseLocalDate(maxDate)}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.calendar}
      />
      <Button label={t('common.done')} onPress={() => onSelect(getLocalDate(date))} />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
