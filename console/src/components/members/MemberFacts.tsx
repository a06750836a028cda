import { formatDate } from '@dental/domain/input/dates';
import { formatCardNumber, formatCep, formatCns, formatCpf, formatPhone } from '@dental/domain/input/display';
import { formatReais } from '@dental/domain/input/money';
import { MEMBER_WORDS } from '@dental/domain/text/members';
import type { Address, Member } from '@dental/domain/wire/members';
import type { MemberFile } from '@dental/domain/wire/staff';
import { Link } from 'react-router';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { COMMON_WORDS } from '@/locales/common';
import { LANGUAGE } from '@/locales/language';
import { MEMBER_FILE_WORDS as WORDS } from '@/locales/members';
import { memberPath } from '@/utils/paths';

const addressLine = ({ street, number, complement, district, city, uf, cep }: Address) =>
  [street, number, complement, district, city, uf, cep && formatCep(cep)].filter(Boolean).join(', ');

export const PersonalCard = ({ member }: { member: Member }) => (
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
        [WORDS.email, member.email],
        [WORDS.mobile, member.mobile && formatPhone(member.mobile)],
        [WORDS.address, addressLine(member)],
      ]}
    />
  </Card>
);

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
          [WORDS.reimbursement, plan.reimbursementCovered ? WORDS.included : WORDS.notIncluded],
          [WORDS.cap, plan.reimbursementCapBRL !== null && formatReais(plan.reimbursementCapBRL)],
        ]}
      />
    </Card>
  );
}
