import { formatInstant } from '@dental/domain/input/dates';
import { displayName } from '@dental/domain/rules/card';
import type { Member } from '@dental/domain/wire/members';
import { KeyRound } from 'lucide-react';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Copyable } from '@/components/ui/Copyable';
import { useAccessCode, useSignInsEnd } from '@/hooks/members';
import { MEMBER_FILE_WORDS as WORDS } from '@/locales/members';

export function AccessCard({ member }: { member: Member }) {
  const code = useAccessCode(member.id);
  const ending = useSignInsEnd(member.id);
  return (
    <Card title={WORDS.access}>
      <p className="text-muted">{WORDS.accessHint}</p>
      <FailureBanner error={code.error} />
      {code.data && (
        <div role="status" className="flex flex-col gap-4">
          <Copyable name={WORDS.code} value={code.data.code} />
          <p className="text-caption text-muted">{WORDS.codeHint(formatInstant(code.data.expiresAt))}</p>
        </div>
      )}
      {ending.isSuccess && <Banner tone="success">{WORDS.ended}</Banner>}
      <div className="mt-auto flex flex-col gap-8">
        <Button
          label={WORDS.issueCode}
          icon={KeyRound}
          isBusy={code.isPending}
          onClick={() => code.mutate()}
        />
        <ConfirmButton
          label={WORDS.endSignIns}
          variant="ghost"
          tone="alert"
          question={WORDS.endQuestion}
          consequence={WORDS.endConsequence(displayName(member))}
          onConfirm={ending.mutateAsync}
        />
      </div>
    </Card>
  );
}
