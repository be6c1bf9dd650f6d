import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WelcomeArt } from '@/components/onboarding/WelcomeArt';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { DownloadIcon, FootprintsIcon, LockIcon } from '@/components/ui/icons';
import { LinkButton } from '@/components/ui/LinkButton';
import { useAction } from '@/hooks/use-action';
import { useRuntime } from '@/hooks/use-runtime';
import type { PermissionLevel } from '@/services/position-source';

const STEP_ICONS = { foreground: LockIcon, background: FootprintsIcon };

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { recorder, settings } = useRuntime();
  const [level, setLevel] = useState<PermissionLevel>('foreground');

  const answer = useAction(async (isAllowed: boolean) => {
    if (isAllowed) {
      await recorder.requestPermission(level);
      if (
        level === 'foreground' &&
        recorder.state.getState().permission === 'foreground'
      ) {
        setLevel('background');
        return;
      }
    }
    await recorder.setRecording(isAllowed || level === 'background');
    await settings.updateState({ isOnboardingDone: true });
  });

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView tabIndex={0} contentContainerClassName="grow px-5 pt-2">
        <View className="flex-row flex-wrap items-center justify-between">
          <AppText variant="heading" color="primary">
            {t('common.appName')}
          </AppText>
          <LinkButton
            icon={DownloadIcon}
            label={t('importing.title')}
            onPress={() => navigation.navigate('Import')}
          />
        </View>
        <View className="grow justify-center gap-2 py-2">
          <WelcomeArt icon={STEP_ICONS[level]} />
          <AppText variant="caption" className="mt-4">
            {t(`welcome.${level}.step`)}
          </AppText>
          <AppText variant="title" role="heading">
            {t(`welcome.${level}.title`)}
          </AppText>
          <AppText color="muted-foreground">
            {t(`welcome.${level}.detail`)}
          </AppText>
        </View>
      </ScrollView>
      <View className="gap-1 px-5 py-3">
        <ActionButton
          label={t('welcome.allow')}
          className="min-h-[52px]"
          onPress={() => answer.run(true)}
        />
        <ActionButton
          variant="plain"
          label={t('welcome.notNow')}
          onPress={() => answer.run(false)}
        />
      </View>
    </View>
  );
}
