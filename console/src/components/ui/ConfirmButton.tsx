import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button, type ButtonProps } from './Button';
import { Dialog, DialogActions } from './Dialog';

type ConfirmButtonProps = ButtonProps & {
  question: string;
  consequence: string;
  onConfirm: () => Promise<unknown>;
};

/** A button that asks first. A failure stays in the dialog, beside the way to try again. */
export function ConfirmButton({ question, consequence, onConfirm, ...button }: ConfirmButtonProps) {
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);
  const action = useMutation({ mutationFn: () => onConfirm(), onSuccess: close });
  const ask = () => {
    action.reset();
    setIsAsking(true);
  };
  return (
    <>
      <Button {...button} onClick={ask} />
      {isAsking && (
        <Dialog title={question} onClose={close}>
          <p>{consequence}</p>
          <form
            className="contents"
            onSubmit={(event) => {
              event.preventDefault();
              action.mutate();
            }}
          >
            <DialogActions label={button.label} tone={button.tone} action={action} onClose={close} />
          </form>
        </Dialog>
      )}
    </>
  );
}
