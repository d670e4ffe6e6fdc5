import {
  ApiError,
  buildSakeForm,
  fillBlankFields,
  fillFormIdentity,
  type LabelIdentity,
} from '@kikicho/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EarnOptions } from '@/components/quota/EarnOptions';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useServices, useSession } from '@/context/services';
import { useDeviceSetting } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useLabelScan } from '@/hooks/useLabelScan';
import { useQuota } from '@/hooks/useQuota';
import { getErrorCode } from '@/services/api/error-code';
import { playSuccessHaptic } from '@/services/device/haptics';
import { goBack } from '@/services/navigation';
import { scanFrontLabel } from '@/services/scan/scan-label';
import { type Draft, saveDraft } from '@/services/store/drafts';
import { saveDeviceSettings } from '@/services/store/settings';
import { CandidateList } from './CandidateList';
import { LabelScanner } from './LabelScanner';

export function FrontLabelScan({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { database, sync } = useServices();
  const session = useSession();
  const quota = useQuota();
  const hasSeenNotice = useDeviceSetting('hasSeenScanNotice');
  const openSakeForm = () => router.replace(`/sake/new?draftId=${draft.id}`);

  const scan = useLabelScan(async (photoId, signal) => {
    await saveDeviceSettings(database, { hasSeenScanNotice: true });
    await scanFrontLabel(session, sync, { ...draft, photoId }, signal);
    if (signal.aborted) return;
    playSuccessHaptic();
    openSakeForm();
  }, draft.photoId);
  const errorCode = getErrorCode(scan.error);
  const partialReading = scan.error instanceof ApiError ? scan.error.reading : undefined;

  const [enterManually] = useAction(async (candidate?: LabelIdentity) => {
    if (!scan.photoId && !draft.photoId) return router.replace('/sake/new');
    let sakeForm = buildSakeForm(null);
    if (partialReading) sakeForm = fillBlankFields(sakeForm, partialReading);
    if (candidate) sakeForm = fillFormIdentity(sakeForm, candidate);
    await saveDraft(session.journal, {
      ...draft,
      photoId: scan.photoId ?? draft.photoId,
      sakeForm,
    });
    openSakeForm();
  });

  return (
    <Screen title={t('scan.title')}>
      <LabelScanner
        scan={scan}
        side="front"
        privacyNotice={hasSeenNotice ? undefined : t('scan.privacyNotice')}
        onCancel={goBack}
        onEnterManually={enterManually}
      >
        <CandidateList
          title={t('scan.candidates')}
          candidates={partialReading?.candidates ?? []}
          onSelect={enterManually}
        />
        {errorCode === 'offline' && (
          <Button
            icon="star"
            label={t('scan.rateNow')}
            onPress={() => router.replace(`/tasting/edit?draftId=${draft.id}`)}
          />
        )}
        {errorCode === 'quota_exhausted' && quota && <EarnOptions quota={quota} />}
      </LabelScanner>
    </Screen>
  );
}
