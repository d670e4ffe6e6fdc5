import type { LabelIdentity, LocalizedText } from '@kikicho/domain';
import { MenuRow } from '@/components/ui/MenuRow';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';

interface SakeOptionProps {
  name: LocalizedText;
  origin: Pick<LabelIdentity, 'brewery' | 'prefectureCode'>;
  onPress: () => void;
}

/** Shows the Japanese name too, so that it can be compared with the bottle. */
export function SakeOption({ name, origin, onPress }: SakeOptionProps) {
  const { formatText, formatOriginalName, formatOrigin } = useFormatters();
  return (
    <MenuRow
      label={formatText(name)}
      detail={joinDetails([formatOriginalName(name), formatOrigin(origin)])}
      onPress={onPress}
    />
  );
}
