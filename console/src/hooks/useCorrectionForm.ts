import { toCentavos } from '@dental/domain/input/money';
import { awardProblems } from '@dental/domain/rules/decision';
import { correction, type Review } from '@dental/domain/wire/staffRequests';
import type { Amendment } from '@/api/requests';
import type { AwardDraft } from '@/stores/work';
import { awardDraftOf, awardField, readAward } from './awardDraft';
import type { Acting } from './review';
import { useAwardForm } from './useAwardForm';

const schema = correction.omit({ version: true });

const centavosOf = ({ approvedBRL }: { approvedBRL: number | null }) =>
  approvedBRL && toCentavos(approvedBRL);

export const useCorrectionForm = (review: Review, acting: Acting, onSaved: () => void) =>
  useAwardForm<AwardDraft, Amendment>(
    awardDraftOf(centavosOf(review.request), review.request.lines.map(centavosOf)),
    {
      bodyOf: (draft) => ({ ...readAward(draft, review).award, reason: draft.reason }),
      schema,
      problemsOf: (body) => awardProblems(body, review),
      fieldFor: awardField,
    },
    (body) => acting.mutateAsync({ route: 'correction', body }).then(onSaved),
  );
