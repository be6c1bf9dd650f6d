import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  LockIcon,
  MapIcon,
  NavigationIcon,
  ServerIcon,
  ShareIcon,
} from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { PageScrollView, StackPage } from '@/components/ui/StackPage';

const OUTGOING_TOPICS = [
  { name: 'map', icon: MapIcon },
  { name: 'lookups', icon: ServerIcon },
  { name: 'navigation', icon: NavigationIcon },
  { name: 'exports', icon: ShareIcon },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackPage title={t('privacy.title')} onBack={navigation.goBack}>
      <PageScrollView>
        <RowGroup title={t('privacy.local')}>
          <ListRow
            icon={LockIcon}
            title={t('privacy.history.title')}
            details={[t('privacy.history.detail')]}
          />
        </RowGroup>
        <RowGroup title={t('privacy.outgoing')}>
          {OUTGOING_TOPICS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`privacy.${name}.title`)}
              details={[t(`privacy.${name}.detail`)]}
            />
          ))}
        </RowGroup>
      </PageScrollView>
    </StackPage>
  );
}
