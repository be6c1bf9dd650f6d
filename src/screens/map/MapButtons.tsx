import { useTranslation } from 'react-i18next';

import { LayersIcon, LocateFixedIcon } from '@/components/ui/icons';
import { Overlay } from '@/components/ui/Overlay';
import { RoundButton } from '@/components/ui/RoundButton';
import { showToastMessage } from '@/hooks/toasts';
import { useRuntime } from '@/hooks/use-runtime';
import { useSetting, useUpdateSettings } from '@/hooks/use-settings';
import type { Coordinates } from '@/lib/geo/coordinates';
import { measureDistanceM } from '@/lib/geo/distance';

/** A fresh position closer than this to the known one does not move the camera again. */
const RECENTER_DISTANCE_M = 100;

export function MapButtons({
  onCenter,
}: {
  onCenter(position: Coordinates): void;
}) {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const isSatellite = useSetting('mapLayer') === 'satellite';
  const updateSettings = useUpdateSettings();

  async function centerOnOwner() {
    const knownPosition = recorder.state.getState().position;
    if (knownPosition) {
      onCenter(knownPosition);
    }
    const position = await recorder.requestPosition();
    if (!position && !knownPosition) {
      showToastMessage('error', t('map.noPosition'));
    } else if (
      position &&
      (!knownPosition ||
        measureDistanceM(knownPosition, position) > RECENTER_DISTANCE_M)
    ) {
      onCenter(position);
    }
  }

  return (
    <Overlay className="items-end gap-2">
      <RoundButton
        icon={LayersIcon}
        label={t('map.satellite')}
        isChecked={isSatellite}
        onPress={() =>
          updateSettings({ mapLayer: isSatellite ? 'standard' : 'satellite' })
        }
      />
      <RoundButton
        icon={LocateFixedIcon}
        label={t('map.center')}
        onPress={centerOnOwner}
      />
    </Overlay>
  );
}
