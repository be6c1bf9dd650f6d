import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { RouteIcon, SearchIcon } from '@/components/ui/icons';
import { PageList } from '@/components/ui/PageList';
import { useTabBarInset } from '@/components/ui/PillTabBar';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SearchField } from '@/components/ui/SearchField';
import { TabBarScrim } from '@/components/ui/TabBarScrim';
import { TabPage } from '@/components/ui/TabPage';
import { useSavedRoutes } from '@/hooks/use-saved-routes';
import { foldText } from '@/lib/text';
import type { SavedRoute } from '@/lib/tracks/saved-route';

import { RouteCard } from './RouteCard';
import { RouteMenu } from './RouteMenu';

export function RoutesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tabBarInset = useTabBarInset();
  const query = useSavedRoutes();
  const [searchText, setSearchText] = useState('');
  const [menuRoute, setMenuRoute] = useState<SavedRoute | null>(null);
  const routes = query.data;

  if (!routes?.length) {
    return (
      <TabPage title={t('routes.title')}>
        <View
          className="flex-1 justify-center"
          style={{ paddingBottom: tabBarInset }}
        >
          {routes ? (
            <EmptyState
              icon={RouteIcon}
              title={t('routes.empty')}
              detail={t('routes.emptyDetail')}
              action={{
                label: t('routes.openHistory'),
                onPress: () =>
                  navigation.navigate('Tabs', { screen: 'History' }),
              }}
            />
          ) : (
            <QueryFallback query={query} />
          )}
        </View>
      </TabPage>
    );
  }

  const foldedSearchText = foldText(searchText);
  return (
    <TabPage title={t('routes.title')}>
      <View className="px-4 pb-3">
        <SearchField
          label={t('routes.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <PageList
        data={routes.filter(route =>
          foldText(route.name).includes(foldedSearchText),
        )}
        keyExtractor={route => String(route.id)}
        renderItem={({ item }) => (
          <RouteCard
            route={item}
            onOpen={() => navigation.navigate('Route', { id: item.id })}
            onOpenMenu={() => setMenuRoute(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchIcon}
            title={t('routes.noMatch')}
            detail={t('routes.noMatchDetail')}
          />
        }
        bottomInset={tabBarInset}
      />
      <TabBarScrim color="background" />
      {menuRoute && (
        <RouteMenu route={menuRoute} onClose={() => setMenuRoute(null)} />
      )}
    </TabPage>
  );
}
