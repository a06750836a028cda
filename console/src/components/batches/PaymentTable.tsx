import { formatCpf } from '@dental/domain/input/display';
import { formatReais } from '@dental/domain/input/money';
import { leavingOut, type Payment } from '@dental/domain/wire/staffRequests';
import { TriangleAlert } from 'lucide-react';
import { Link } from 'react-router';
import { payoutFacts } from '@/components/requests/RequestFacts';
import { ReturnButton } from '@/components/requests/ReturnButton';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Table } from '@/components/ui/Table';
import { actionsOnBatch } from '@/hooks/batches';
import { BATCH_WORDS as WORDS } from '@/locales/batches';
import { COMMON_WORDS } from '@/locales/common';
import { REVIEW_WORDS } from '@/locales/review';
import { requestPath } from '@/utils/paths';
import { PaymentChip } from './BatchStatus';

const payeeOf = ({ requestId, protocol, payee, payeeCpf }: Payment) => (
  <div>
    <p className="font-semibold">{payee}</p>
    <p className="flex flex-wrap gap-x-8 text-caption font-normal text-muted">
      {formatCpf(payeeCpf)}
      <Link to={requestPath(requestId)} className="link">
        {protocol}
      </Link>
    </p>
  </div>
);

const payoutOf = (payment: Payment) => (
  <div className="[overflow-wrap:anywhere]">
    {payoutFacts(payment).map(([label, value]) => (
      <span key={label} className="inline-block pr-8">
        <span className="text-muted">{label}</span> {value}
      </span>
    ))}
    {payment.marks.map((mark) => (
      <p key={mark} className="text-caption font-semibold text-warning">
        <TriangleAlert className="inline align-text-bottom" /> {REVIEW_WORDS.flags[mark]}
      </p>
    ))}
  </div>
);

const stateOf = ({ state, reason }: Payment) => (
  <div>
    <PaymentChip state={state} />
    {reason && <p className="pt-2 text-caption text-muted">{reason}</p>}
  </div>
);

export function PaymentTable({ number, payments }: { number: number; payments: Payment[] }) {
  const { leaveOut, markReturned } = actionsOnBatch(number);
  const actionsOf = (payment: Payment) =>
    (payment.state === 'batched' || payment.state === 'paid') && (
      <div className="flex grow justify-end max-xl:flex-wrap max-sm:[&>button]:grow xl:[&>button]:whitespace-nowrap">
        {payment.state === 'batched' && (
          <ConfirmButton
            label={WORDS.leaveOut}
            variant="ghost"
            question={WORDS.leaveOutQuestion(formatReais(payment.amountBRL), payment.payee)}
            consequence={WORDS.leaveOutConsequence}
            prompt={{ label: WORDS.leaveOutReason, schema: leavingOut.shape.reason }}
            onConfirm={(reason) => leaveOut(payment, reason)}
          />
        )}
        <ReturnButton
          variant="ghost"
          amountBRL={payment.amountBRL}
          payee={payment.payee}
          onConfirm={(reason) => markReturned(payment, reason)}
        />
      </div>
    );
  return (
    <Table
      label={WORDS.refunds}
      rows={payments}
      keyOf={({ id }) => id}
      columns={[
        {
          title: REVIEW_WORDS.payee,
          cell: (payment) => (
            <div className="grid items-center gap-x-16 gap-y-4 py-4 font-normal xl:grid-cols-[2fr_3fr]">
              {payeeOf(payment)}
              {payoutOf(payment)}
            </div>
          ),
        },
        { title: WORDS.amount, isEnd: true, cell: ({ amountBRL }) => formatReais(amountBRL) },
        { title: COMMON_WORDS.status, cell: stateOf },
        { title: COMMON_WORDS.actions, isEnd: true, cell: actionsOf },
      ]}
    />
  );
}
