import type { LabelDetails } from '@kikicho/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/context/services';
import { useLabelScan } from '@/hooks/useLabelScan';
import { scanBackLabel } from '@/services/scan/scan-label';
import { LabelScanner } from './LabelScanner';

interface BackLabelProps {
  frontScanId: string;
  onRead: (details: LabelDetails) => Promise<void>;
}

/** A modal and not a route, so that the form beneath it keeps its unsaved values. */
function BackLabelModal({
  frontScanId,
  onRead,
  onClose,
}: BackLabelProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const session = useSession();
  const scan = useLabelScan(async (photoId, signal) =>
    onRead(await scanBackLabel(session, frontScanId, photoId, signal)),
  );
  return (
    <FullScreenModal label={t('scan.backTitle')} onClose={onClose}>
      <Screen title={t('scan.backTitle')} onBack={onClose}>
        <LabelScanner scan={scan} side="back" onCancel={onClose} onEnterManually={onClose} />
      </Screen>
    </FullScreenModal>
  );
}

export function BackLabelOffer({
  isUsed,
  ...backLabelProps
}: BackLabelProps & { isUsed: boolean }) {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  if (isUsed)
    return (
      <Notice icon="checkmark-circle-outline" color="success">
        {t('scan.backRead')}
      </Notice>
    );
  return (
    <>
      <Button
        variant="secondary"
        icon="camera-reverse-outline"
        label={t('scan.addBackLabel')}
        onPress={() => setIsScanning(true)}
      />
      {isScanning && <BackLabelModal {...backLabelProps} onClose={() => setIsScanning(false)} />}
    </>
  );
}
