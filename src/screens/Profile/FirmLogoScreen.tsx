import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { PhotoSourceSheet } from '@/components/PhotoSourceSheet';
import { SectionHeader } from '@/components/SectionHeader';
import { UploadProgress } from '@/components/UploadProgress';
import { useMember } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { getErrorMessage } from '@/lib/errors';
import { useUploadLogo } from '@/queries/profile';
import type { PickedPhoto } from '@/services/photoPicker';

import { QuoteHeaderPreview } from './components/QuoteHeaderPreview';
import { RemoveLogoButton } from './components/RemoveLogoButton';
import { SettingsLayout } from './components/SettingsLayout';

export function FirmLogoScreen(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const member = useMember();
  const upload = useUploadLogo();
  const [isPicking, setIsPicking] = useState(false);
  const title = t('profile.routes.FirmLogo');

  function uploadLogo(photo: PickedPhoto): void {
    upload.mutate({ photo }, { onSuccess: () => toast.showSuccess(t('firmLogo.saved')) });
  }

  const footer = (
    <>
      {upload.isPending && <UploadProgress fraction={upload.uploadedFraction} />}
      <Button
        label={t(member.logoUrl ? 'firmLogo.replace' : 'firmLogo.add')}
        icon={ImagePlus}
        isLoading={upload.isPending}
        onPress={() => setIsPicking(true)}
      />
      {member.logoUrl !== null && !upload.isPending && <RemoveLogoButton />}
    </>
  );

  return (
    <SettingsLayout title={title} footer={footer}>
      {upload.isError && (
        <Notice tone="danger" title={t('firmLogo.failed')} message={getErrorMessage(upload.error)}>
          <Button
            label={t('common.tryAgain')}
            variant="outline"
            size="compact"
            onPress={() => uploadLogo(upload.variables.photo)}
          />
        </Notice>
      )}
      <SectionHeader title={t('firmLogo.headline')} />
      <AppText color="secondary">{t('firmLogo.message')}</AppText>
      <QuoteHeaderPreview member={member} />
      <Notice message={t('firmLogo.hint')} />
      {isPicking && (
        <PhotoSourceSheet
          title={title}
          kind="logo"
          onPick={uploadLogo}
          onClose={() => setIsPicking(false)}
        />
      )}
    </SettingsLayout>
  );
}
