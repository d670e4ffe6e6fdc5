import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ShopFinder } from '@/components/places/ShopFinder';
import { Screen } from '@/components/ui/Screen';

export default function SakeShopsRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('shops.whereToBuy')}>
      <ShopFinder initialSakeId={id} />
    </Screen>
  );
}
