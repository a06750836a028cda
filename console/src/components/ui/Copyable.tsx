import { Check, Copy } from 'lucide-react';
import { useState } from 'react';
import { COMMON_WORDS } from '@/locales/common';
import { IconButton } from './Button';

export function CopyButton({ name, value }: { name: string; value: string }) {
  const [isCopied, setIsCopied] = useState(false);
  return (
    <IconButton
      label={isCopied ? COMMON_WORDS.copied : COMMON_WORDS.copy(name)}
      icon={isCopied ? Check : Copy}
      onClick={() => navigator.clipboard.writeText(value).then(() => setIsCopied(true))}
      onBlur={() => setIsCopied(false)}
    />
  );
}

/** A code to read out or pass on. */
export const Copyable = ({ name, value }: { name: string; value: string }) => (
  <div className="flex items-center gap-8 rounded-card border bg-recessed py-8 pl-12 pr-4">
    <dl className="min-w-0 flex-1">
      <dt className="text-caption text-muted">{name}</dt>
      <dd className="select-all break-all font-mono text-body font-semibold">{value}</dd>
    </dl>
    <CopyButton name={name} value={value} />
  </div>
);
