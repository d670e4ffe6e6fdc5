import type { LabelIdentity, LabelReading, LocalizedText } from '@kikicho/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SakePhoto } from '@/components/sake/SakePhoto';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { MediaRow } from '@/components/ui/MediaRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useQuota } from '@/hooks/useQuota';
import { CandidateList } from './CandidateList';

interface ScanResultProps {
  photoId: string;
  /** Undefined when the scan failed and the form is filled in manually. */
  reading?: LabelReading;
  name: LocalizedText;
  onSelectCandidate: (candidate: LabelIdentity) => void;
  children: ReactNode;
}

export function ScanResult({
  photoId,
  reading,
  name,
  onSelectCandidate,
  children,
}: ScanResultProps) {
  const { t } = useTranslation();
  const { formatText, formatOriginalName } = useFormatters();
  const quota = useQuota();
  const [areCandidatesShown, setAreCandidatesShown] = useState(false);
  const candidates = reading?.candidates ?? [];
  const hasAlternatives = candidates.some(
    (candidate) => candidate.name !== reading?.name || candidate.brewery !== reading.brewery,
  );
  const originalName = formatOriginalName(name);

  function selectCandidate(candidate: LabelIdentity): void {
    setAreCandidatesShown(false);
    onSelectCandidate(candidate);
  }

  return (
    <Card>
      <MediaRow picture={<SakePhoto photoId={photoId} style={styles.photo} />}>
        <AppText role="heading" variant="heading" color="accent">
          {formatText(name) || t('scan.enterName')}
        </AppText>
        {originalName ? (
          <AppText variant="name" color="muted">
            {originalName}
          </AppText>
        ) : null}
        <Notice icon="checkmark-circle-outline" color="success">
          {reading ? t('scan.charged', { total: quota?.remaining ?? '' }) : t('scan.photoKept')}
        </Notice>
      </MediaRow>
      {children}
      {hasAlternatives && !areCandidatesShown && (
        <Button
          variant="plain"
          label={t('scan.showCandidates')}
          onPress={() => setAreCandidatesShown(true)}
        />
      )}
      {areCandidatesShown && (
        <CandidateList
          title={t('scan.candidates')}
          candidates={candidates}
          onSelect={selectCandidate}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { width: 84, height: 112 } });
