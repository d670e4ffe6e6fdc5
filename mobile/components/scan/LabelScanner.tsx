import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SakePhoto } from '@/components/sake/SakePhoto';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { layout } from '@/constants/layout';
import { colors, radii } from '@/constants/theme';
import type { LabelScan } from '@/hooks/useLabelScan';
import { pickLibraryPhoto } from '@/services/scan/import-photo';
import { CameraPermissionGate } from './CameraPermissionGate';
import { LabelCamera } from './LabelCamera';
import { ScanFailure } from './ScanFailure';

interface LabelScannerProps {
  scan: LabelScan;
  side: 'front' | 'back';
  privacyNotice?: string;
  onCancel: () => void;
  onEnterManually: () => void;
  /** Further ways forward, shown after a failure. */
  children?: ReactNode;
}

/** Shows the camera, the progress or the failure of `scan`. */
export function LabelScanner({
  scan,
  side,
  privacyNotice,
  onCancel,
  onEnterManually,
  children,
}: LabelScannerProps) {
  const { t } = useTranslation();

  if (scan.error)
    return (
      <ScanFailure scan={scan} side={side} onEnterManually={onEnterManually}>
        {children}
      </ScanFailure>
    );
  if (scan.photoId) {
    return (
      <ScrollBody>
        <SakePhoto isUncropped photoId={scan.photoId} style={styles.photo} />
        <ActivityIndicator
          accessibilityLabel={t('common.loading')}
          size="large"
          color={colors.accent}
        />
        <AppText aria-live="polite" variant="heading" align="center">
          {t('scan.reading')}
        </AppText>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
      </ScrollBody>
    );
  }

  const alternatives = (
    <ScrollBody>
      <View style={layout.column}>
        <Button label={t('add.manual')} onPress={onEnterManually} />
        <Button
          variant="secondary"
          label={t('camera.choosePhoto')}
          onPress={() => scan.scanPhoto(pickLibraryPhoto)}
        />
        {privacyNotice ? (
          <AppText variant="caption" color="muted" align="center">
            {privacyNotice}
          </AppText>
        ) : null}
      </View>
    </ScrollBody>
  );
  return (
    <CameraPermissionGate alternatives={alternatives}>
      <LabelCamera
        instruction={t(`scan.${side}Instruction`)}
        privacyNotice={privacyNotice}
        isBusy={scan.isImporting}
        onCapture={scan.scanPhoto}
      />
    </CameraPermissionGate>
  );
}

const styles = StyleSheet.create({
  photo: { flexGrow: 1, minHeight: 160, borderRadius: radii.panel },
});
