import type { Bottle, Sake } from '@kikicho/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { layout } from '@/constants/layout';
import { useReadiness } from '@/hooks/useDiscovery';
import { useFormatters } from '@/hooks/useFormatters';

const VERDICT_COLORS = {
  ready: 'success',
  wait: 'accent',
  past_peak: 'caution',
  unknown: 'muted',
} as const;

export function ReadinessVerdict({ bottle, sake }: { bottle: Bottle; sake: Sake }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const query = useReadiness(bottle, sake);
  if (query.isPending) return <QueryFallback query={query} />;

  const readiness = query.data;
  const verdict = readiness?.verdict ?? 'unknown';
  return (
    <View style={layout.tightColumn}>
      <AppText variant="name" color={VERDICT_COLORS[verdict]}>
        {t(`readiness.verdicts.${verdict}`)}
      </AppText>
      <AppText variant="secondary">
        {readiness?.reason ??
          t(bottle.bottlingDate ? 'readiness.unavailable' : 'readiness.needsDate')}
      </AppText>
      {readiness && (
        <>
          <Notice
            icon={readiness.chill === 'chill' ? 'snow-outline' : 'thermometer-outline'}
            color="accent"
          >
            {t(`readiness.chill.${readiness.chill}`)}
          </Notice>
          <AppText variant="caption" color="muted">
            {t(`readiness.sources.${readiness.source}`, { date: formatDate(readiness.computedOn) })}
          </AppText>
        </>
      )}
    </View>
  );
}
