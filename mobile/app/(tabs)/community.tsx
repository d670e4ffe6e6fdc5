import { useTranslation } from 'react-i18next';
import { LatestReviews } from '@/components/community/LatestReviews';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';

export default function CommunityRoute() {
  const { t } = useTranslation();
  return (
    <Screen isRoot title={t('community.title')}>
      <ScrollBody>
        <LatestReviews />
      </ScrollBody>
    </Screen>
  );
}
