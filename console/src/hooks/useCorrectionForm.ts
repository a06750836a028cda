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

/** What was decided line by line is corrected so, or its lines would lose their reasons. */
function asApproved({ request }: Review): AwardDraft {
  const draft = awardDraftOf(centavosOf(request), request.lines.map(centavosOf));
  const lines = draft.lines.map((line, at) => ({ ...line, reason: request.lines[at]?.reason ?? '' }));
  return { ...draft, lines, isByLine: lines.some(({ reason }) => reason) };
}

export const useCorrectionForm = (review: Review, acting: Acting, onSaved: () => void) =>
  useAwardForm<AwardDraft, Amendment>(
    asApproved(review),
    {
      bodyOf: (draft) => ({ ...readAward(draft, review).award, reason: draft.reason }),
      schema,
      problemsOf: (body) => awardProblems(body, review),
      fieldFor: awardField,
    },
    (body) => acting.mutateAsync({ route: 'correction', body }).then(onSaved),
  );
