import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH, validateName } from '@/lib/text';

import { DialogActions } from './DialogActions';
import { TextField } from './TextField';

type Props = {
  initialName?: string;
  placeholder: string;
  isBusy: boolean;
  onSubmit(name: string): void;
  onCancel(): void;
  /** Further fields, between the name and the buttons. */
  children?: ReactNode;
};

export function NameForm({
  initialName = '',
  placeholder,
  isBusy,
  onSubmit,
  onCancel,
  children,
}: Props) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const error = validateName(name);
  const visibleError = wasSubmitted || error === 'tooLong' ? error : null;

  function submitName() {
    setWasSubmitted(true);
    if (!error) {
      onSubmit(name);
    }
  }

  return (
    <>
      <TextField
        label={t('common.name')}
        placeholder={placeholder}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        error={
          visibleError &&
          t(`common.nameErrors.${visibleError}`, { max: MAX_NAME_LENGTH })
        }
        enterKeyHint="done"
        autoFocus
      />
      {children}
      <DialogActions
        confirmLabel={t('common.save')}
        onConfirm={submitName}
        onCancel={onCancel}
        isBusy={isBusy}
      />
    </>
  );
}
