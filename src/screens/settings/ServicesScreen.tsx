import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import {
  BinocularsIcon,
  type LucideIcon,
  MapPinIcon,
  StoreIcon,
} from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { PageScrollView, StackPage } from '@/components/ui/StackPage';
import { useServerUrl } from '@/hooks/use-lookups';
import type { LookupName } from '@/lookups/lookup-client';

import { ServerForm } from './ServerForm';

function ServiceSection({
  name,
  icon,
}: {
  name: LookupName;
  icon: LucideIcon;
}) {
  const { t } = useTranslation();
  const serverUrl = useServerUrl(name);
  const [isEditing, setIsEditing] = useState(false);
  const closeDialog = () => setIsEditing(false);
  // Only the host is shown, because the query may hold a key.
  const status = serverUrl ? new URL(serverUrl).host : t('services.notSet');

  return (
    <>
      <RowGroup
        title={t(`services.${name}.title`)}
        footer={t(`services.${name}.sends`)}
      >
        <ListRow
          icon={icon}
          title={t(`services.${name}.server`)}
          details={[status]}
          hasChevron
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      {isEditing && (
        <Dialog
          kind="form"
          title={t(`services.${name}.server`)}
          onClose={closeDialog}
        >
          <ServerForm name={name} onClose={closeDialog} />
        </Dialog>
      )}
    </>
  );
}

export function ServicesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackPage title={t('services.title')} onBack={navigation.goBack}>
      <PageScrollView>
        <AppText color="muted-foreground" className="px-4">
          {t('services.introduction')}
        </AppText>
        <ServiceSection name="reverseGeocode" icon={MapPinIcon} />
        <ServiceSection name="searchNearby" icon={StoreIcon} />
        <ServiceSection name="imageryAt" icon={BinocularsIcon} />
      </PageScrollView>
    </StackPage>
  );
}
