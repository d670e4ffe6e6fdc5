import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SakePhoto } from '@/components/sake/SakePhoto';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { layout } from '@/constants/layout';
import { radii } from '@/constants/theme';
import type { LabelScan } from '@/hooks/useLabelScan';
import { type ErrorCode, getErrorCode } from '@/services/api/error-code';

// Sending the same photo again would fail in the same way.
const PHOTO_ERRORS: ErrorCode[] = [
  'unreadable',
  'not_sake',
  'bad_image',
  'too_large',
  'scan_conflict',
  'not_found',
];
// The server may have charged before its response was lost.
const UNCERTAIN_ERRORS: ErrorCode[] = ['offline', 'internal', 'unexpected'];

interface ScanFailureProps {
  scan: LabelScan;
  side: 'front' | 'back';
  onEnterManually: () => void;
  children?: ReactNode;
}

export function ScanFailure({ scan, side, onEnterManually, children }: ScanFailureProps) {
  const { t } = useTranslation();
  const code = getErrorCode(scan.error);
  const messageKey =
    side === 'back' && code === 'unreadable' ? 'scan.backUnreadable' : (`errors.${code}` as const);
  return (
    <ScrollBody>
      {scan.photoId !== null && (
        <SakePhoto isUncropped photoId={scan.photoId} style={styles.photo} />
      )}
      <Section title={t(`${messageKey}.title`)}>
        <AppText variant="secondary">{t(`${messageKey}.message`)}</AppText>
        <Notice icon="checkmark-circle-outline" color="success">
          {t(UNCERTAIN_ERRORS.includes(code) ? 'scan.chargedOnce' : 'scan.notCharged')}
        </Notice>
      </Section>
      <View style={layout.column}>
        {children}
        {code === 'unauthorized' && (
          <Button label={t('account.signIn')} onPress={() => router.push('/sign-in')} />
        )}
        {PHOTO_ERRORS.includes(code) ? (
          <Button icon="camera-outline" label={t('scan.retake')} onPress={scan.retakePhoto} />
        ) : (
          <Button variant="secondary" label={t('common.retry')} onPress={scan.retryScan} />
        )}
        <Button variant="secondary" label={t('add.manual')} onPress={onEnterManually} />
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ photo: { height: 180, borderRadius: radii.panel } });
