import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { colors, radii, sansStyles, spacing } from '@/constants/theme';
import type { DatePickerProps } from '@/services/device/adapters';

const INPUT_STYLE = {
  padding: spacing.md,
  border: `1px solid ${colors.controlBorder}`,
  borderRadius: radii.md,
  background: colors.input,
  font: `${sansStyles.body.fontSize}px sans-serif`,
};

export function BrowserDatePicker({
  title,
  initialDate,
  maxDate,
  onSelect,
  onClose,
}: DatePickerProps) {
  const { t } = useTranslation();
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet title={title} onClose={onClose}>
      <input
        type="date"
        aria-label={title}
        value={date}
        max={maxDate}
        onChange={(event) => setDate(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button label={t('common.done')} onPress={() => (date ? onSelect(date) : onClose())} />
    </Sheet>
  );
}
