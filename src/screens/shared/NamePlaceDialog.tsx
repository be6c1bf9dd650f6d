import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { TrashIcon } from '@/components/ui/icons';
import { LinkButton } from '@/components/ui/LinkButton';
import { NameForm } from '@/components/ui/NameForm';
import { RadiusField } from '@/components/ui/RadiusField';
import {
  useDeleteNamedPlace,
  useSaveNamedPlace,
} from '@/hooks/use-named-places';
import { useSetting } from '@/hooks/use-settings';
import type { NamedPlace } from '@/lib/stays/named-place';
import { AREA_RADIUS_RANGE_M } from '@/lib/stays/stay-filter';

type Props = {
  /** Has no id until it is saved. */
  place: Omit<NamedPlace, 'id'> & { id?: number };
  onClose(): void;
};

export function NamePlaceDialog({ place, onClose }: Props) {
  const { t } = useTranslation();
  const [radiusM, setRadiusM] = useState<number | null>(place.radiusM);
  const units = useSetting('units');
  const save = useSaveNamedPlace(onClose);
  const deletion = useDeleteNamedPlace(onClose);
  const { id } = place;

  function savePlace(name: string) {
    if (radiusM !== null) {
      save.run({ ...place, name, radiusM });
    }
  }

  return (
    <Dialog
      kind="form"
      title={t(id === undefined ? 'namedPlaces.add' : 'namedPlaces.edit')}
      onClose={onClose}
    >
      <NameForm
        initialName={place.name}
        placeholder={t('namedPlaces.placeholder')}
        isBusy={save.isPending}
        onSubmit={savePlace}
        onCancel={onClose}
      >
        <RadiusField
          initialRadiusM={place.radiusM}
          rangeM={AREA_RADIUS_RANGE_M}
          units={units}
          onChange={setRadiusM}
        />
        {id !== undefined && (
          <LinkButton
            color="destructive"
            icon={TrashIcon}
            label={t('namedPlaces.remove')}
            onPress={() => deletion.run(id)}
          />
        )}
      </NameForm>
    </Dialog>
  );
}
