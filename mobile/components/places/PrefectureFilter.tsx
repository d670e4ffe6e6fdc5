import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useFormatters } from '@/hooks/useFormatters';

interface PrefectureFilterProps {
  value: number | undefined;
  onChange: (prefectureCode: number | undefined) => void;
}

export function PrefectureFilter({ value, onChange }: PrefectureFilterProps) {
  const { t } = useTranslation();
  const { formatPrefecture, prefectureOptions } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const allJapanLabel = t('places.allJapan');
  return (
    <>
      <Chip
        icon="chevron-down"
        isSelected={value !== undefined}
        label={value ? formatPrefecture(value) : allJapanLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={t('sake.prefectureCode')}
          options={[{ value: undefined, label: allJapanLabel }, ...prefectureOptions]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
