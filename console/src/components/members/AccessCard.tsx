import { formatInstant } from '@dental/domain/input/dates';
import { displayName } from '@dental/domain/rules/card';
import type { MemberFile } from '@dental/domain/wire/staff';
import { KeyRound } from 'lucide-react';
import { useState } from 'react';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Copyable } from '@/components/ui/Copyable';
import { Facts } from '@/components/ui/Facts';
import { useAccessCode, useSignInsEnd } from '@/hooks/members';
import { CONTACT_WORDS } from '@/locales/contact';
import { MEMBER_FILE_WORDS as WORDS } from '@/locales/members';
import { CodeAddressDialog } from './ContactDialogs';

export function AccessCard({ file }: { file: MemberFile }) {
  const { member, codeEmail } = file;
  const [isChanging, setIsChanging] = useState(false);
  const code = useAccessCode(member.id);
  const ending = useSignInsEnd(member.id);
  return (
    <Card title={WORDS.access}>
      <Facts facts={[[CONTACT_WORDS.fields.codeEmail, codeEmail ?? CONTACT_WORDS.none]]} />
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
        <Button label={CONTACT_WORDS.changeCodeEmail} variant="outline" onClick={() => setIsChanging(true)} />
        <ConfirmButton
          label={WORDS.endSignIns}
          variant="ghost"
          tone="alert"
          question={WORDS.endQuestion}
          consequence={WORDS.endConsequence(displayName(member))}
          onConfirm={() => ending.mutateAsync().then(code.reset)}
        />
      </div>
      {isChanging && <CodeAddressDialog file={file} onClose={() => setIsChanging(false)} />}
    </Card>
  );
}
