import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { useLanguageChange } from '@/hooks/useAccount';
import { LANGUAGE_OPTIONS } from '@/i18n';

export function LanguageMenu() {
  const { t, i18n } = useTranslation();
  const changeLanguage = useLanguageChange();
  return (
    <MenuGroup title={t('settings.language')}>
      {LANGUAGE_OPTIONS.map(({ value, label }) => (
        <MenuRow
          key={value}
          label={label}
          isSelected={value === i18n.language}
          onPress={() => changeLanguage(value)}
        />
      ))}
    </MenuGroup>
  );
}
