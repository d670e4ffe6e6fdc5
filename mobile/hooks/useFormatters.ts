import type { Locale } from '@kikicho/domain';
import { useTranslation } from 'react-i18next';
import { FORMATTERS } from '@/i18n/formatters';

export function useFormatters() {
  return FORMATTERS[useTranslation().i18n.language as Locale];
}
