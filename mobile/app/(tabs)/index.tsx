import { useTranslation } from 'react-i18next';
import { HomePicks } from '@/components/home/HomePicks';
import { QuotaCounter } from '@/components/quota/QuotaCounter';
import { useAddSakeSheet } from '@/components/sake/AddSakeSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';

export default function HomeRoute() {
  const { t } = useTranslation();
  const openAddSakeSheet = useAddSakeSheet();
  return (
    <Screen isRoot title={t('app.name')}>
      <ScrollBody>
        <Card>
          <QuotaCounter />
          <Button icon="camera" label={t('add.title')} onPress={openAddSakeSheet} />
        </Card>
        <HomePicks />
      </ScrollBody>
    </Screen>
  );
}
