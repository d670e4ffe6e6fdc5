import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EarnOptions } from '@/components/quota/EarnOptions';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { useOverlays } from '@/context/OverlayProvider';
import { useServices } from '@/context/services';
import { useDrafts } from '@/hooks/useEntries';
import { useQuota } from '@/hooks/useQuota';
import { getDraftRoute } from '@/services/navigation';

function AddSakeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const quota = useQuota();
  const unfinishedScan = useDrafts().find((draft) => draft.photoId);
  const isExhausted = quota?.remaining === 0;

  function openRoute(route: string): void {
    onClose();
    router.push(route);
  }

  if (!quota) return null;
  return (
    <Sheet title={t('add.title')} onClose={onClose}>
      <MenuGroup>
        <MenuRow
          icon="camera-outline"
          label={t('scan.title')}
          detail={
            isExhausted
              ? t('errors.quota_exhausted.title')
              : t('add.scanDetail', { total: quota.remaining })
          }
          isDisabled={isExhausted}
          onPress={() => openRoute('/scan')}
        />
        <MenuRow
          icon="barcode-outline"
          label={t('barcode.title')}
          detail={t('add.alwaysFree')}
          onPress={() => openRoute('/barcode')}
        />
        <MenuRow
          icon="create-outline"
          label={t('add.manual')}
          detail={t('add.manualDetail')}
          onPress={() => openRoute('/sake/new')}
        />
        {unfinishedScan && (
          <MenuRow
            icon="time-outline"
            label={t('add.resumeScan')}
            detail={t('add.resumeDetail')}
            onPress={() => openRoute(getDraftRoute(unfinishedScan))}
          />
        )}
      </MenuGroup>
      {isExhausted && <EarnOptions quota={quota} onNavigate={onClose} />}
    </Sheet>
  );
}

/** Returns a function that opens the sheet. */
export function useAddSakeSheet(): () => void {
  const { showSheet } = useOverlays();
  const { sync } = useServices();
  return () => {
    // Refreshes the quota, which another device or a cancelled scan may have changed.
    sync.requestRecordSync();
    showSheet((closeSheet) => <AddSakeSheet onClose={closeSheet} />);
  };
}
