import { cardFault, displayName } from '@dental/domain/rules/card';
import { MEMBER_WORDS } from '@dental/domain/text/members';
import type { MemberFile } from '@dental/domain/wire/staff';
import { Link } from 'react-router';
import { BackLink } from '@/components/app/BackLink';
import { Page } from '@/components/app/Page';
import { RecordPage } from '@/components/app/RecordPage';
import { AccessCard } from '@/components/members/AccessCard';
import { PersonalCard, PlanCard } from '@/components/members/MemberFacts';
import { Treatments } from '@/components/treatments/Treatments';
import { Banner } from '@/components/ui/Banner';
import { buttonLook } from '@/components/ui/Button';
import { useMemberFile } from '@/hooks/members';
import { searchQueue } from '@/hooks/queue';
import { useRecordId } from '@/hooks/useRecordId';
import { useToday } from '@/hooks/useToday';
import { LANGUAGE } from '@/locales/language';
import { MEMBER_FILE_WORDS as WORDS } from '@/locales/members';
import { REVIEW_WORDS } from '@/locales/review';
import { SECTION_NAMES } from '@/locales/sections';
import { chatPath } from '@/utils/paths';

const BACK = <BackLink to="/members" label={SECTION_NAMES.members} />;
const LINK_LOOK = buttonLook({ variant: 'outline' });

function OpenFile({ file }: { file: MemberFile }) {
  const { member, contract } = file;
  const fault = cardFault(member, contract, useToday());
  const links = (
    <>
      <Link to="/requests" className={LINK_LOOK} onClick={() => searchQueue(member.cpf)}>
        {WORDS.requests}
      </Link>
      <Link to={chatPath(member.id)} className={LINK_LOOK}>
        {WORDS.chat}
      </Link>
    </>
  );
  return (
    <Page
      eyebrow={BACK}
      title={displayName(member)}
      tabTitle={WORDS.member}
      subtitle={MEMBER_WORDS[LANGUAGE].role[member.role]}
      actions={links}
    >
      {fault && <Banner tone="warning">{REVIEW_WORDS.cardFault[fault]}</Banner>}
      <div className="grid gap-16 lg:grid-cols-3">
        <PersonalCard member={member} />
        <PlanCard file={file} />
        <AccessCard file={file} />
      </div>
      <Treatments memberId={member.id} />
    </Page>
  );
}

export function MemberPage() {
  const id = useRecordId();
  return (
    <RecordPage query={useMemberFile(id)} eyebrow={BACK} title={WORDS.member}>
      {(file) => <OpenFile key={id} file={file} />}
    </RecordPage>
  );
}
