import { getNextMonthStart, MAX_EARNED_SCANS_PER_MONTH, type Quota } from '@kikicho/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { StatCard } from '@/components/ui/StatCard';
import { layout } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { EarnOptions } from './EarnOptions';

export function QuotaSheet({ quota, onClose }: { quota: Quota; onClose: () => void }) {
  const { t } = useTranslation();
  const date = useFormatters().formatDate(getNextMonthStart(quota.month));
  return (
    <Sheet title={t('quota.title')} onClose={onClose}>
      <View style={[layout.wrappingRow, layout.stretch]}>
        <StatCard figure={String(quota.used)} caption={t('quota.spent')} />
        <StatCard
          figure={`${quota.earned}/${MAX_EARNED_SCANS_PER_MONTH}`}
          caption={t('quota.earned')}
        />
      </View>
      <AppText variant="secondary" color="muted">
        {t('quota.explanation', { date })}
      </AppText>
      <EarnOptions quota={quota} onNavigate={onClose} />
    </Sheet>
  );
}
