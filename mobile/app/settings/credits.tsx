import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';

const CREDIT_TOPICS = ['reader', 'catalog', 'fonts', 'map'] as const;

export default function CreditsRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t('credits.title')}>
      <ScrollBody>
        {CREDIT_TOPICS.map((topic) => (
          <Section key={topic} isPanel title={t(`credits.${topic}.title`)}>
            <AppText variant="secondary">{t(`credits.${topic}.text`)}</AppText>
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}
