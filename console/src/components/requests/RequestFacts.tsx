import { bankName } from '@dental/domain/input/banks';
import { formatDate } from '@dental/domain/input/dates';
import { formatCpf, formatTaxId } from '@dental/domain/input/display';
import { formatReais } from '@dental/domain/input/money';
import { formatPixKey } from '@dental/domain/input/payout';
import { MEMBER_WORDS } from '@dental/domain/text/members';
import { ACCOUNT_TYPE_NAMES, PIX_KEY_TYPE_NAMES } from '@dental/domain/text/requests';
import type { Payout } from '@dental/domain/wire/payout';
import { providerChange, type Review } from '@dental/domain/wire/staffRequests';
import { Pencil } from 'lucide-react';
import { Link } from 'react-router';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Facts } from '@/components/ui/Facts';
import { useActing } from '@/hooks/review';
import { COMMON_WORDS } from '@/locales/common';
import { LANGUAGE } from '@/locales/language';
import { MEMBER_FILE_WORDS } from '@/locales/members';
import { QUEUE_WORDS } from '@/locales/queue';
import { REVIEW_WORDS as WORDS } from '@/locales/review';
import { memberPath } from '@/utils/paths';
import { Lines } from './Lines';

type ReviewProps = { review: Review };

function TaxId({ review: { request, receipt } }: ReviewProps) {
  const acting = useActing(request);
  const shown = request.providerTaxId && formatTaxId(request.providerTaxId);
  const read = !shown && receipt.providerTaxId ? formatTaxId(receipt.providerTaxId) : undefined;
  const label = shown ? WORDS.changeTaxId : WORDS.fillTaxId;
  return (
    <div className="flex items-center">
      {shown ?? '—'}
      <ConfirmButton
        label={label}
        icon={Pencil}
        isLabelHidden
        variant="ghost"
        className="-my-12 -mr-12"
        question={label}
        consequence={WORDS.taxIdHint}
        prompt={{
          label: WORDS.taxId,
          schema: providerChange.shape.providerTaxId,
          initial: shown ?? read,
          hint: read && WORDS.taxIdRead,
        }}
        confirmLabel={COMMON_WORDS.save}
        onConfirm={(providerTaxId) => acting.mutateAsync({ route: 'provider', body: { providerTaxId } })}
      />
    </div>
  );
}

/** What the member declared, to hold against the receipt. */
export function ServiceCard({ review }: ReviewProps) {
  const { amountBRL, serviceDate, providerName, providerCro, teeth, lines } = review.request;
  return (
    <Card title={WORDS.request}>
      <Facts
        facts={[
          [QUEUE_WORDS.asked, formatReais(amountBRL)],
          [WORDS.serviceDate, serviceDate && formatDate(serviceDate)],
          [WORDS.dentist, providerName],
          ['CRO', providerCro],
          [WORDS.taxId, <TaxId key="taxId" review={review} />],
          // Teeth that came as a list of their own, and could not be paired with a procedure.
          [WORDS.teeth, teeth.filter((tooth) => !lines.some((line) => line.tooth === tooth)).join(', ')],
        ]}
      />
      {review.receipt.isReading && <p className="text-caption text-muted">{WORDS.reading}</p>}
      <Lines review={review} />
    </Card>
  );
}

export const BeneficiaryCard = ({ review: { member, plan } }: ReviewProps) => (
  <Card title={MEMBER_FILE_WORDS.member}>
    <Facts
      facts={[
        [MEMBER_FILE_WORDS.legalName, member.socialName && member.name],
        ['CPF', formatCpf(member.cpf)],
        [MEMBER_FILE_WORDS.role, MEMBER_WORDS[LANGUAGE].role[member.role]],
        [MEMBER_FILE_WORDS.holder, member.holderId && member.holderName],
        [MEMBER_FILE_WORDS.plan, plan.name],
      ]}
    />
    <Link to={memberPath(member.id)} className="link self-start">
      {WORDS.memberFile}
    </Link>
  </Card>
);

export function payoutFacts({ bank, pixKey, pixKeyType }: Payout): [label: string, value: string][] {
  if (pixKey && pixKeyType)
    return [[WORDS.pixKey(PIX_KEY_TYPE_NAMES[LANGUAGE][pixKeyType]), formatPixKey(pixKeyType, pixKey)]];
  if (!bank) return [];
  return [
    [WORDS.bank, [bank.code, bankName(bank.code)].filter(Boolean).join(' · ')],
    [WORDS.branch, bank.branch],
    [bank.accountType ? ACCOUNT_TYPE_NAMES[LANGUAGE][bank.accountType] : WORDS.account, bank.account],
  ];
}

export const PayoutCard = ({ review: { request, filer } }: ReviewProps) => (
  <Card title={WORDS.payout}>
    <Facts facts={[[WORDS.payee, filer.name], ['CPF', formatCpf(filer.cpf)], ...payoutFacts(request)]} />
  </Card>
);
