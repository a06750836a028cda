import clsx from 'clsx';
import { useId, type ComponentProps, type ReactNode } from 'react';

export const CONTROL_LOOK = clsx(
  'block min-h-48 w-full min-w-0 rounded-control border border-field-line bg-card px-12 py-8 text-body md:min-h-40 md:text-label',
  'text-ellipsis placeholder:text-muted focus-visible:-outline-offset-1 aria-[invalid=true]:border-alert aria-[invalid=true]:outline-alert',
);

type Labelled = { label: string; hint?: string; error?: string; className?: string };
type Wiring = { id: string; className: string; 'aria-invalid': boolean; 'aria-describedby'?: string };

/** A label above a control, and its error in place of the hint. */
function Frame({
  label,
  hint,
  error,
  className,
  control,
}: Labelled & { control: (wiring: Wiring) => ReactNode }) {
  const id = useId();
  const note = error ?? hint;
  const noteId = note && `${id}-note`;
  return (
    <div className={clsx('flex min-w-0 flex-col gap-4', className)}>
      <label htmlFor={id} className="font-medium">
        {label}
      </label>
      {control({ id, className: CONTROL_LOOK, 'aria-invalid': Boolean(error), 'aria-describedby': noteId })}
      {note && (
        <p
          id={noteId}
          role={error && 'alert'}
          className={clsx('text-caption', error ? 'text-alert' : 'text-muted')}
        >
          {note}
        </p>
      )}
    </div>
  );
}

export const Field = ({ label, hint, error, className, ...input }: Labelled & ComponentProps<'input'>) => (
  <Frame {...{ label, hint, error, className }} control={(wiring) => <input {...wiring} {...input} />} />
);

/** Starts `rows` high, and grows with its text. */
export const TextArea = ({
  label,
  hint,
  error,
  className,
  rows = 2,
  ...area
}: Labelled & ComponentProps<'textarea'>) => (
  <Frame
    {...{ label, hint, error, className }}
    control={(wiring) => (
      <textarea rows={rows} style={{ minHeight: `max(40px, ${rows}lh + 18px)` }} {...wiring} {...area} />
    )}
  />
);

export const Select = ({ label, hint, error, className, ...select }: Labelled & ComponentProps<'select'>) => (
  <Frame {...{ label, hint, error, className }} control={(wiring) => <select {...wiring} {...select} />} />
);
