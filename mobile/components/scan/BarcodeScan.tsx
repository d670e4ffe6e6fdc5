import { barcodeSchema } from '@kikicho/domain';
import { type BarcodeSettings, CameraView } from 'expo-camera';
import { router, useNavigation } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { colors, radii } from '@/constants/theme';
import { useSession } from '@/context/services';
import { useAction } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';
import { findSakeIdByBarcode } from '@/services/api/barcode-lookup';
import { CameraPermissionGate } from './CameraPermissionGate';
import { FramingGuide } from './FramingGuide';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a'] };
const barcodeFormSchema = z.object({ barcode: barcodeSchema });

export function BarcodeScan() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { journal, api } = useSession();
  const form = useForm({ barcode: '' }, (values) => barcodeFormSchema.safeParse(values));
  // The camera reports a code on every frame, including during the exit transition.
  const hasScannedRef = useRef(false);

  const [lookUpBarcode, isLookingUp] = useAction(async (barcode: string) => {
    const sakeId = await findSakeIdByBarcode(journal, api, barcode);
    if (!navigation.isFocused()) return;
    router.replace(sakeId ? `/sake/${sakeId}` : `/sake/new?barcode=${barcode}`);
  });

  function handleScannedCode({ data }: { data: string }): void {
    const barcode = barcodeSchema.safeParse(data).data;
    if (!barcode || hasScannedRef.current) return;
    hasScannedRef.current = true;
    lookUpBarcode(barcode);
  }

  function submitTypedCode(): void {
    const result = form.validateForm();
    if (result) lookUpBarcode(result.barcode);
  }

  return (
    <FormScreen
      title={t('barcode.title')}
      failedSubmitCount={form.failedSubmitCount}
      footer={<Button label={t('barcode.lookUp')} isBusy={isLookingUp} onPress={submitTypedCode} />}
    >
      <CameraPermissionGate
        alternatives={
          <Button
            variant="secondary"
            label={t('add.manual')}
            onPress={() => router.replace('/sake/new')}
          />
        }
      >
        <View style={styles.preview}>
          <CameraView
            facing="back"
            barcodeScannerSettings={SCANNER_SETTINGS}
            onBarcodeScanned={handleScannedCode}
            style={StyleSheet.absoluteFill}
          />
          <FramingGuide />
        </View>
        <AppText variant="secondary" color="muted" align="center">
          {t('barcode.instruction')}
        </AppText>
      </CameraPermissionGate>
      <TextField
        label={t('barcode.digits')}
        inputMode="numeric"
        value={form.values.barcode}
        error={form.errors.barcode}
        onChangeText={(barcode) => form.updateValues({ barcode })}
        onSubmitEditing={submitTypedCode}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  preview: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.camera,
  },
});
