import { canCancel } from '@dental/domain/rules/requestActions';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { View } from 'react-native';
import { failureMessage } from '@/api/failure';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useMembership } from '@/hooks/members';
import { useCancelRequest } from '@/hooks/requests/queries';
import { TRACKING_WORDS } from '@/locales/requests/tracking';
import { saveRequestPdf } from '@/services/files';
import { RepeatButton } from '../RepeatButton';

export function OtherActions({ request }: { request: ReimbursementRequest }) {
  const viewer = useMembership().member.id;
  const [isAsking, setIsAsking] = useState(false);
  const saving = useMutation({ mutationFn: () => saveRequestPdf(request) });
  const cancelling = useCancelRequest(request.id);
  // A cancellation whose reply was lost has still worked.
  const error = saving.error ?? (request.status !== 'cancelled' && cancelling.error);

  return (
    <View className="gap-8">
      {error && <Banner tone="alert" message={failureMessage(error)} />}
      <RepeatButton request={request} />
      <Button
        label={TRACKING_WORDS.savePdf}
        icon={Download}
        variant="outline"
        isBusy={saving.isPending}
        onPress={() => saving.mutate()}
      />
      {canCancel(request, viewer) && (
        <Button
          label={TRACKING_WORDS.cancel}
          variant="ghost"
          tone="alert"
          onPress={() => setIsAsking(true)}
        />
      )}
      <ConfirmDialog
        isOpen={isAsking}
        title={TRACKING_WORDS.cancelTitle}
        message={TRACKING_WORDS.cancelHint}
        confirmLabel={TRACKING_WORDS.cancelConfirm}
        cancelLabel={TRACKING_WORDS.keep}
        tone="alert"
        isBusy={cancelling.isPending}
        onConfirm={() => cancelling.mutate(undefined, { onSettled: () => setIsAsking(false) })}
        onCancel={() => setIsAsking(false)}
      />
    </View>
  );
}
