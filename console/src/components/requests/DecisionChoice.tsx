import clsx from 'clsx';
import { useRef } from 'react';
import type { UseFormRegisterReturn } from 'react-hook-form';
import { useShortcut } from '@/hooks/useShortcut';
import { DECISION_WORDS as WORDS } from '@/locales/decision';
import type { DecisionDraft } from '@/stores/work';
import { TONE_CLASSES } from '@/theme/tones';

export const DECISION_TONES = { approved: 'brand', pending_docs: 'warning', denied: 'alert' } as const;

type DecisionChoiceProps = { choices: DecisionDraft['status'][]; field: UseFormRegisterReturn };

/** Radio buttons, drawn as one segmented control. */
export function DecisionChoice({ choices, field }: DecisionChoiceProps) {
  const group = useRef<HTMLDivElement>(null);
  useShortcut('d', () => group.current?.querySelector<HTMLElement>(':checked')?.focus());
  return (
    <div
      ref={group}
      role="radiogroup"
      aria-label={WORDS.decision}
      className="flex rounded-control border border-field-line p-2 max-xs:flex-col"
    >
      {choices.map((choice) => (
        <label
          key={choice}
          className={clsx(
            'relative flex min-h-48 flex-auto items-center justify-center rounded-control px-4 text-center font-medium md:min-h-32',
            'outline-2 outline-brand hover:bg-line has-[:focus-visible]:outline',
            'has-[:checked]:!bg-[--tint] has-[:checked]:font-semibold has-[:checked]:text-[--tone]',
            TONE_CLASSES[DECISION_TONES[choice]],
          )}
        >
          <input
            type="radio"
            value={choice}
            className="absolute inset-0 size-full cursor-pointer opacity-0"
            {...field}
          />
          {WORDS.choice[choice]}
        </label>
      ))}
    </div>
  );
}
