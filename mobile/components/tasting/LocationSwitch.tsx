import type { TastingFields } from '@kikicho/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { SwitchField } from '@/components/ui/SwitchField';
import { requestCurrentLocation } from '@/services/device/location';

const NO_LOCATION = { lat: null, lng: null };

interface LocationSwitchProps {
  hasLocation: boolean;
  onChange: (location: Pick<TastingFields, 'lat' | 'lng'>) => void;
}

export function LocationSwitch({ hasLocation, onChange }: LocationSwitchProps) {
  const { t } = useTranslation();
  const request = useMutation({
    mutationFn: requestCurrentLocation,
    onSuccess: (location) => onChange(location ?? NO_LOCATION),
  });
  return (
    <View>
      <SwitchField
        label={t('tasting.saveLocation')}
        value={hasLocation || request.isPending}
        isDisabled={request.isPending}
        onChange={(isOn) => (isOn ? request.mutate() : onChange(NO_LOCATION))}
      />
      {request.data === null && (
        <Notice icon="location-outline" color="caution">
          {t('tasting.locationDenied')}
        </Notice>
      )}
      {request.isError && (
        <Notice icon="location-outline" color="caution">
          {t('places.locationUnavailable')}
        </Notice>
      )}
    </View>
  );
}
