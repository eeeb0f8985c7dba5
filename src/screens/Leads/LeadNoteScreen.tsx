import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormField } from '@/components/FormField';
import { FormScreen } from '@/components/FormScreen';
import { IconButton } from '@/components/IconButton';
import { longTextSchema } from '@/lib/forms';
import type { ScreenProps } from '@/navigation/types';
import { useDeleteNote, useSaveNote } from '@/queries/leadTimeline';

import { useCloseOnSuccess } from './hooks/useCloseOnSuccess';

const noteSchema = z.object({ text: longTextSchema });

export function LeadNoteScreen({ route }: ScreenProps<'LeadNote'>): ReactNode {
  const { t } = useTranslation();
  const { leadId, note } = route.params;
  const [noteId] = useState(() => note?.id ?? randomUUID());
  const [isDeleting, setIsDeleting] = useState(false);
  const saveNote = useSaveNote(leadId, noteId);
  const deleteNote = useDeleteNote(leadId, noteId);
  const form = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { text: note?.text ?? '' },
  });
  const isClosing = saveNote.isSuccess || deleteNote.isSuccess;
  useCloseOnSuccess(isClosing, saveNote.isSuccess ? t('leadNote.saved') : t('leadNote.deleted'));

  const deleteButton = note && (
    <IconButton icon={Trash} label={t('leadNote.delete')} onPress={() => setIsDeleting(true)} />
  );
  const submitForm = form.handleSubmit(({ text }) => saveNote.mutate(text));

  return (
    <FormScreen
      title={t(note ? 'leadNote.edit' : 'leadNote.add')}
      headerAction={deleteButton}
      submitAction={{ label: t('common.save'), onPress: submitForm }}
      mutation={saveNote}
      hasChanges={form.formState.isDirty && !isClosing}
    >
      <FormField
        form={form}
        name="text"
        label={t('leadNote.label')}
        placeholder={t('leadNote.placeholder')}
        hint={t('leadNote.hint')}
        multiline
        autoFocus
      />
      {isDeleting && !isClosing && (
        <ConfirmSheet
          title={t('leadNote.deleteTitle')}
          message={t('leadNote.deleteMessage')}
          confirmLabel={t('leadNote.delete')}
          isDestructive
          mutation={deleteNote}
          onConfirm={deleteNote.mutate}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
}
