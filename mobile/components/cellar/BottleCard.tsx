import type { Bottle, BottleStatus, Sake } from '@kikicho/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactGrid } from '@/components/ui/FactGrid';
import type { CardAction } from '@/components/ui/SwipeCard';
import { layout } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { ReadinessVerdict } from './ReadinessVerdict';

const STATUS_COLORS = { unopened: 'accent', opened: 'success', finished: 'muted' } as const;

export function StatusBadge({ status }: { status: BottleStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`cellar.statuses.${status}`)} color={STATUS_COLORS[status]} />;
}

export function useBottleActions({ id, sakeId }: Bottle): CardAction[] {
  const { t } = useTranslation();
  return [
    {
      label: t('cellar.tasteBottle'),
      icon: 'star-outline',
      onPress: () => router.push(`/tasting/edit?sakeId=${sakeId}&bottleId=${id}`),
    },
    {
      label: t('common.edit'),
      icon: 'pencil',
      onPress: () => router.push(`/bottle/edit?bottleId=${id}`),
    },
  ];
}

export function BottleCard({ bottle, sake }: { bottle: Bottle; sake: Sake }) {
  const { t } = useTranslation();
  const { formatDate, formatYen } = useFormatters();
  const actions = useBottleActions(bottle);
  const { status, bottlingDate, purchasedAt, purchasePrice } = bottle;
  return (
    <Card>
      <StatusBadge status={status} />
      {status !== 'finished' && <ReadinessVerdict bottle={bottle} sake={sake} />}
      <FactGrid
        facts={[
          { label: t('sake.bottlingDate'), value: bottlingDate && formatDate(bottlingDate) },
          { label: t('cellar.purchasedAt'), value: purchasedAt && formatDate(purchasedAt) },
          {
            label: t('cellar.price'),
            value: purchasePrice === null ? null : formatYen(purchasePrice),
          },
        ]}
      />
      <View style={layout.wrappingRow}>
        {actions.map(({ label, onPress }) => (
          <Button
            key={label}
            variant="secondary"
            label={label}
            onPress={onPress}
            style={layout.grow}
          />
        ))}
      </View>
    </Card>
  );
}
