import { bankName } from '@dental/domain/input/banks';
import { formatDate } from '@dental/domain/input/dates';
import { formatCpf, formatTaxId } from '@dental/domain/input/display';
import { formatPixKey } from '@dental/domain/input/payout';
import { formatReais } from '@dental/domain/input/money';
import { countEach } from '@dental/domain/text/countEach';
import { MEMBER_WORDS } from '@dental/domain/text/members';
import { ESTIMATE_WORDS, PIX_KEY_TYPE_NAMES } from '@dental/domain/text/requests';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import type { Review } from '@dental/domain/wire/staffRequests';
import { Link } from 'react-router';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { LANGUAGE } from '@/locales/language';
import { MEMBER_FILE_WORDS } from '@/locales/members';
import { QUEUE_WORDS } from '@/locales/queue';
import { REVIEW_WORDS as WORDS } from '@/locales/review';
import { memberPath, requestPath } from '@/utils/paths';

/** What the member declared, to hold against the receipt. */
export function ServiceCard({ review: { request, procedures } }: { review: Review }) {
  const { serviceDate, providerTaxId, priorRequestId } = request;
  return (
    <Card title={WORDS.request}>
      <Facts
        facts={[
          [QUEUE_WORDS.asked, formatReais(request.amountBRL)],
          [WORDS.serviceDate, serviceDate && formatDate(serviceDate)],
          [WORDS.dentist, request.providerName],
          ['CRO', request.providerCro],
          [WORDS.taxId, providerTaxId && formatTaxId(providerTaxId)],
          [WORDS.teeth, request.teeth.join(', ')],
        ]}
      />
      <h3 className="border-t pt-12 text-caption text-muted">{WORDS.procedures}</h3>
      <ul className="-mt-4 flex flex-col gap-8 tabular-nums">
        {countEach(procedures, ({ code }) => code).map(
          ({ item: { code, name, referenceValueBRL }, count }) => (
            <li key={code}>
              <p className="font-medium">{name}</p>
              <p className="flex flex-wrap justify-between gap-x-8">
                <span className="text-muted">{code}</span>
                <span>
                  {count > 1 && <b>{count} × </b>}
                  {referenceValueBRL === null
                    ? ESTIMATE_WORDS[LANGUAGE].toBeAssessed
                    : formatReais(referenceValueBRL)}
                </span>
              </p>
            </li>
          ),
        )}
      </ul>
      {priorRequestId && (
        <Link to={requestPath(priorRequestId)} className="link">
          {WORDS.priorRequest}
        </Link>
      )}
    </Card>
  );
}

export const BeneficiaryCard = ({ review: { member, plan } }: { review: Review }) => (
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

export const PayoutCard = ({ request: { bank, pixKey, pixKeyType } }: { request: ReimbursementRequest }) => (
  <Card title={WORDS.payout}>
    <Facts
      facts={
        pixKey && pixKeyType
          ? [[WORDS.pixKey(PIX_KEY_TYPE_NAMES[LANGUAGE][pixKeyType]), formatPixKey(pixKeyType, pixKey)]]
          : [
              [WORDS.bank, bank && [bank.code, bankName(bank.code)].filter(Boolean).join(' · ')],
              [WORDS.branch, bank?.branch],
              [WORDS.account, bank?.account],
            ]
      }
    />
  </Card>
);
