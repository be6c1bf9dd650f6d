import { useTranslation } from 'react-i18next';

import { PositionMarker } from '@/components/map/PositionMarker';
import { useRecorderState } from '@/hooks/use-recorder';

export function OwnPositionMarker() {
  const { t } = useTranslation();
  const position = useRecorderState('position');
  return (
    position && (
      <PositionMarker position={position} label={t('map.ownPosition')} />
    )
  );
}
