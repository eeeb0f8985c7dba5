import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useMember } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useSetPushOptIn } from '@/queries/push';

import { PushTopicList } from './PushTopicList';

/** Explains push notifications before the system dialog, once per member and phone. */
export function PushPrompt(): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const optInMutation = useSetPushOptIn();
  const storageKey = `pushPrompt.isAnswered.${useMember().id}`;
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    void AsyncStorage.getItem(storageKey).then((isAnswered) => setIsOpen(!isAnswered));
  }, [storageKey]);

  function closePrompt(): void {
    setIsOpen(false);
    void AsyncStorage.setItem(storageKey, 'true');
  }

  function enablePush(): void {
    optInMutation.mutate(true, {
      onSuccess(isEnabled) {
        closePrompt();
        if (isEnabled) showSuccess(t('push.enabled'));
      },
    });
  }

  if (!isOpen) return null;
  return (
    <ConfirmSheet
      title={t('push.promptTitle')}
      message={t('push.promptMessage')}
      confirmLabel={t('push.allow')}
      mutation={optInMutation}
      onConfirm={enablePush}
      onClose={closePrompt}
    >
      <PushTopicList />
    </ConfirmSheet>
  );
}
