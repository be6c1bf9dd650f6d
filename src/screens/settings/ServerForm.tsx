import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { DialogActions } from '@/components/ui/DialogActions';
import { StatusText } from '@/components/ui/StatusText';
import { TrashIcon } from '@/components/ui/icons';
import { LinkButton } from '@/components/ui/LinkButton';
import { TextField } from '@/components/ui/TextField';
import { useServerTest, useServerUrl } from '@/hooks/use-lookups';
import { useUpdateSettings } from '@/hooks/use-settings';
import { type LookupName, SERVER_URL_SETTINGS } from '@/lookups/lookup-client';
import {
  normalizeServerUrl,
  validateServerUrl,
} from '@/services/http/server-url';

export function ServerForm({
  name,
  onClose,
}: {
  name: LookupName;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const savedUrl = useServerUrl(name);
  const updateSettings = useUpdateSettings();
  const test = useServerTest(name);
  const [text, setText] = useState(savedUrl ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const serverUrl = normalizeServerUrl(text);
  const urlError = validateServerUrl(serverUrl);

  function changeText(newText: string) {
    setText(newText);
    test.reset();
  }

  function saveUrl(url: string | null) {
    void updateSettings({ [SERVER_URL_SETTINGS[name]]: url });
    onClose();
  }

  function submitUrl(handleValidUrl: (url: string) => void) {
    setWasSubmitted(true);
    if (!urlError) {
      handleValidUrl(serverUrl);
    }
  }

  return (
    <>
      <TextField
        label={t('services.url')}
        placeholder="https://"
        value={text}
        onChangeText={changeText}
        error={
          wasSubmitted && urlError ? t(`services.urlErrors.${urlError}`) : null
        }
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <AppText variant="secondary">{t('services.urlHint')}</AppText>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <ActionButton
          variant="secondary"
          label={t('services.test')}
          isBusy={test.isPending}
          onPress={() => submitUrl(test.mutate)}
        />
        {savedUrl !== null && (
          <LinkButton
            color="destructive"
            icon={TrashIcon}
            label={t('services.remove')}
            onPress={() => saveUrl(null)}
          />
        )}
      </View>
      {test.isSuccess && (
        <StatusText tone="success" message={t('services.testPassed')} />
      )}
      <StatusText
        tone="error"
        message={
          test.error &&
          t(`services.testErrors.${test.error.reason}`, {
            status: test.error.status,
          })
        }
      />
      <DialogActions
        confirmLabel={t('common.save')}
        onConfirm={() => submitUrl(saveUrl)}
        onCancel={onClose}
      />
    </>
  );
}
