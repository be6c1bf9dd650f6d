import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { TagIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RowGroup } from '@/components/ui/RowGroup';
import { PageScrollView, StackPage } from '@/components/ui/StackPage';
import { useNamedPlaces } from '@/hooks/use-named-places';
import { useSetting } from '@/hooks/use-settings';
import { formatRadius } from '@/i18n/format';
import type { NamedPlace } from '@/lib/stays/named-place';
import { NamePlaceDialog } from '@/screens/shared/NamePlaceDialog';

export function NamedPlacesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useSetting('units');
  const query = useNamedPlaces();
  const [editedPlace, setEditedPlace] = useState<NamedPlace | null>(null);
  const places = query.data;

  return (
    <StackPage title={t('namedPlaces.title')} onBack={navigation.goBack}>
      <PageScrollView>
        {!places && <QueryFallback query={query} />}
        {places?.length === 0 && (
          <EmptyState
            icon={TagIcon}
            title={t('namedPlaces.empty')}
            detail={t('namedPlaces.instruction')}
          />
        )}
        {places && places.length > 0 && (
          <RowGroup footer={t('namedPlaces.instruction')}>
            {places.map(place => (
              <ListRow
                key={place.id}
                icon={TagIcon}
                tone="stay"
                title={place.name}
                value={formatRadius(place.radiusM, units)}
                hasChevron
                onPress={() => setEditedPlace(place)}
              />
            ))}
          </RowGroup>
        )}
      </PageScrollView>
      {editedPlace && (
        <NamePlaceDialog
          place={editedPlace}
          onClose={() => setEditedPlace(null)}
        />
      )}
    </StackPage>
  );
}
