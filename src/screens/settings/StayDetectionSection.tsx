import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { DialogActions } from '@/components/ui/DialogActions';
import { IntegerField } from '@/components/ui/IntegerField';
import { ListRow } from '@/components/ui/ListRow';
import { RadiusField } from '@/components/ui/RadiusField';
import { RowGroup } from '@/components/ui/RowGroup';
import { useChangeStayThresholds } from '@/hooks/use-jobs';
import { useNamedPlaces } from '@/hooks/use-named-places';
import { useSetting } from '@/hooks/use-settings';
import { formatRadius } from '@/i18n/format';
import { STAY_MINUTES_RANGE, STAY_RADIUS_RANGE_M } from '@/stores/settings';

const MINUTE_PRESETS = [5, 10, 20, 30];

type Threshold = 'stayRadiusM' | 'stayMinMinutes';

function ThresholdDialog({
  threshold,
  onClose,
}: {
  threshold: Threshold;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const units = useSetting('units');
  const savedValue = useSetting(threshold);
  const [value, setValue] = useState<number | null>(savedValue);
  const changeThresholds = useChangeStayThresholds();

  function saveValue() {
    changeThresholds({ [threshold]: value });
    onClose();
  }

  return (
    <Dialog
      kind="form"
      title={t(`preferences.${threshold}.title`)}
      onClose={onClose}
    >
      <AppText color="muted-foreground">
        {t(`preferences.${threshold}.detail`)}
      </AppText>
      {threshold === 'stayRadiusM' ? (
        <RadiusField
          initialRadiusM={savedValue}
          rangeM={STAY_RADIUS_RANGE_M}
          units={units}
          onChange={setValue}
        />
      ) : (
        <IntegerField
          label={t('common.minutes')}
          initialValue={savedValue}
          range={STAY_MINUTES_RANGE}
          presets={MINUTE_PRESETS}
          formatPreset={minutes => t('units.minutes', { value: minutes })}
          onChange={setValue}
        />
      )}
      <DialogActions
        confirmLabel={t('common.save')}
        isDisabled={value === null}
        onConfirm={saveValue}
        onCancel={onClose}
      />
    </Dialog>
  );
}

export function StayDetectionSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useSetting('units');
  const radiusM = useSetting('stayRadiusM');
  const minMinutes = useSetting('stayMinMinutes');
  const places = useNamedPlaces().data;
  const [editedThreshold, setEditedThreshold] = useState<Threshold | null>(
    null,
  );

  return (
    <>
      <RowGroup title={t('stays.title')} footer={t('preferences.staysFooter')}>
        <ListRow
          title={t('preferences.stayRadiusM.title')}
          value={formatRadius(radiusM, units)}
          hasChevron
          onPress={() => setEditedThreshold('stayRadiusM')}
        />
        <ListRow
          title={t('preferences.stayMinMinutes.title')}
          value={t('units.minutes', { value: minMinutes })}
          hasChevron
          onPress={() => setEditedThreshold('stayMinMinutes')}
        />
        <ListRow
          title={t('namedPlaces.title')}
          value={places && String(places.length)}
          hasChevron
          onPress={() => navigation.navigate('NamedPlaces')}
        />
      </RowGroup>
      {editedThreshold && (
        <ThresholdDialog
          threshold={editedThreshold}
          onClose={() => setEditedThreshold(null)}
        />
      )}
    </>
  );
}
