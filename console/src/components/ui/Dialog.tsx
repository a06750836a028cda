import clsx from 'clsx';
import { useId, useLayoutEffect, useRef, type ReactNode } from 'react';
import { COMMON_WORDS } from '@/locales/common';
import type { AnyTone } from '@/theme/tones';
import { FailureBanner } from './Banner';
import { Button } from './Button';

type DialogProps = { title: string; isWide?: boolean; onClose?: () => void; children: ReactNode };

/** Open for as long as it is drawn. Escape calls `onClose`, and does nothing without it. */
export function Dialog({ title, isWide, onClose, children }: DialogProps) {
  const titleId = useId();
  const ref = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    const dialog = ref.current;
    dialog?.showModal();
    // Closing before removal returns the focus to what opened it.
    return () => dialog?.close();
  }, []);
  return (
    <dialog
      ref={ref}
      aria-labelledby={titleId}
      // eslint-disable-next-line react/no-unknown-property -- A standard attribute, newer than the rule.
      closedby={onClose ? 'closerequest' : 'none'}
      onCancel={onClose ?? ((event) => event.preventDefault())}
      className={clsx(
        'max-w-[calc(100%-16px)] flex-col gap-16 rounded-overlay border bg-card p-24 text-left font-normal text-ink backdrop:bg-scrim *:shrink-0 open:flex max-sm:p-16 [&>form>*]:shrink-0',
        isWide ? 'w-[55rem]' : 'w-[28rem]',
      )}
    >
      <h2 id={titleId} className="text-heading font-semibold">
        {title}
      </h2>
      {children}
    </dialog>
  );
}

type Action = { isPending: boolean; error: Error | null };

type DialogActionsProps = { label: string; tone?: AnyTone; action: Action; onClose: () => void };

/** The foot of a dialog's form: why its action failed, a way out, and the button that sends it. */
export const DialogActions = ({ label, tone, action, onClose }: DialogActionsProps) => (
  <>
    <FailureBanner error={action.error} />
    <div className="flex flex-wrap justify-end gap-8 max-sm:*:grow">
      <Button label={COMMON_WORDS.cancel} variant="ghost" tone="neutral" onClick={onClose} />
      <Button label={label} type="submit" tone={tone} isBusy={action.isPending} />
    </div>
  </>
);
