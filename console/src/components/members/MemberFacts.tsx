import { formatDate } from '@dental/domain/input/dates';
import { formatCardNumber, formatCep, formatCns, formatCpf, formatPhone } from '@dental/domain/input/display';
import { formatReais } from '@dental/domain/input/money';
import { MEMBER_WORDS } from '@dental/domain/text/members';
import type { Address, Member } from '@dental/domain/wire/members';
import type { MemberFile } from '@dental/domain/wire/staff';
import { useState } from 'react';
import { Link } from 'react-router';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { COMMON_WORDS } from '@/locales/common';
import { CONTACT_WORDS } from '@/locales/contact';
import { LANGUAGE } from '@/locales/language';
import { MEMBER_FILE_WORDS as WORDS } from '@/locales/members';
import { memberPath } from '@/utils/paths';
import { ContactDialog } from './ContactDialogs';

const addressLine = ({ street, number, complement, district, city, uf, cep }: Address) =>
  [street, number, complement, district, city, uf, cep && formatCep(cep)].filter(Boolean).join(', ');

export function PersonalCard({ member }: { member: Member }) {
  const [isCorrecting, setIsCorrecting] = useState(false);
  return (
    <Card title={WORDS.personal}>
      <Facts
        facts={[
          [WORDS.legalName, member.socialName && member.name],
          ['CPF', formatCpf(member.cpf)],
          ['CNS', member.cns && formatCns(member.cns)],
          [WORDS.birthDate, formatDate(member.birthDate)],
          [
            WORDS.holder,
            member.holderId && (
              <Link to={memberPath(member.holderId)} className="link">
                {member.holderName}
              </Link>
            ),
          ],
          [CONTACT_WORDS.fields.email, member.email],
          [CONTACT_WORDS.fields.mobile, member.mobile && formatPhone(member.mobile)],
          [WORDS.address, addressLine(member)],
        ]}
      />
      <Button
        label={CONTACT_WORDS.correct}
        variant="outline"
        className="mt-auto"
        onClick={() => setIsCorrecting(true)}
      />
      {isCorrecting && <ContactDialog member={member} onClose={() => setIsCorrecting(false)} />}
    </Card>
  );
}

export function PlanCard({ file: { member, contract, plan } }: { file: MemberFile }) {
  const { segment, contractStatus } = MEMBER_WORDS[LANGUAGE];
  return (
    <Card title={plan.name}>
      <Facts
        facts={[
          [WORDS.card, formatCardNumber(member.cardNumber)],
          [WORDS.contract, [segment[contract.segment], contract.number].filter(Boolean).join(' · ')],
          [COMMON_WORDS.status, contractStatus[contract.status]],
          [WORDS.company, contract.companyName],
          [WORDS.coverageStart, member.coverageStart && formatDate(member.coverageStart)],
          [WORDS.validUntil, formatDate(member.validUntil)],
          [WORDS.endedOn, member.endedOn && formatDate(member.endedOn)],
          [WORDS.reimbursement, plan.reimbursementCovered ? WORDS.included : WORDS.notIncluded],
          [WORDS.cap, plan.reimbursementCapBRL !== null && formatReais(plan.reimbursementCapBRL)],
        ]}
      />
    </Card>
  );
}
