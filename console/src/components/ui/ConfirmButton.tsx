import { problemText } from '@dental/domain/text/problems';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { z } from 'zod';
import { COMMON_WORDS } from '@/locales/common';
import { LANGUAGE } from '@/locales/language';
import { Button, type ButtonProps } from './Button';
import { Chip, Chips } from './Chips';
import { Dialog, DialogActions } from './Dialog';
import { Field, TextArea } from './Field';

/** Words that the action needs. With `rows` they may run over several lines. */
type Prompt = {
  label: string;
  hint?: string;
  schema: z.ZodType;
  initial?: string;
  suggestions?: string[];
  rows?: number;
};

type Question = {
  question: string;
  consequence: string;
  prompt?: Prompt;
  /** The button's own label, unless given. */
  confirmLabel?: string;
  onConfirm: (text: string) => Promise<unknown>;
};

type AskingProps = Question & Pick<ButtonProps, 'label' | 'tone'> & { onClose: () => void };

function Asking({ question, consequence, prompt, label, tone, onConfirm, onClose }: AskingProps) {
  const [text, setText] = useState(prompt?.initial ?? '');
  const [isChecked, setIsChecked] = useState(false);
  const action = useMutation({ mutationFn: () => onConfirm(text), onSuccess: onClose });
  const problem = prompt?.schema.safeParse(text).error?.issues[0]?.message;
  const Input = prompt?.rows ? TextArea : Field;
  return (
    <Dialog title={question} onClose={onClose}>
      <p>{consequence}</p>
      <form
        className="contents"
        onSubmit={(event) => {
          event.preventDefault();
          setIsChecked(true);
          if (!problem) action.mutate();
        }}
      >
        {prompt && (
          <Input
            label={prompt.label}
            hint={prompt.hint}
            rows={prompt.rows}
            error={isChecked && problem ? problemText(problem, LANGUAGE) : undefined}
            autoComplete="off"
            value={text}
            onChange={({ target }: { target: { value: string } }) => setText(target.value)}
          />
        )}
        {prompt?.suggestions && (
          <Chips label={COMMON_WORDS.suggestions}>
            {prompt.suggestions.map((each) => (
              <Chip key={each} isOn={each === text} onClick={() => setText(each)}>
                {each}
              </Chip>
            ))}
          </Chips>
        )}
        <DialogActions label={label} tone={tone} action={action} onClose={onClose} />
      </form>
    </Dialog>
  );
}

/** A button that asks first. A failure stays in the dialog, beside the way to try again. */
export function ConfirmButton(props: ButtonProps & Question) {
  const { question, consequence, prompt, confirmLabel = props.label, onConfirm, ...button } = props;
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button {...button} onClick={() => setIsAsking(true)} />
      {isAsking && <Asking {...props} label={confirmLabel} onClose={() => setIsAsking(false)} />}
    </>
  );
}
