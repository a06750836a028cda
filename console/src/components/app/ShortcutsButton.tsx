import { Keyboard } from 'lucide-react';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Facts } from '@/components/ui/Facts';
import { useShortcut } from '@/hooks/useShortcut';
import { COMMON_WORDS } from '@/locales/common';
import { SHORTCUT_WORDS as WORDS } from '@/locales/shortcuts';
import { useShortcutChoice } from '@/stores/shortcuts';

function focusRow(step: number) {
  const rows = [...document.querySelectorAll<HTMLElement>('[data-row]')];
  rows[Math.max(0, rows.findIndex((row) => row === document.activeElement) + step)]?.focus();
}

/** Lists the shortcuts, and holds those that work in any list. */
export function ShortcutsButton({ className }: { className: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const { isEnabled } = useShortcutChoice();
  const close = () => setIsOpen(false);
  useShortcut('?', () => setIsOpen(true));
  useShortcut('j', () => focusRow(1));
  useShortcut('k', () => focusRow(-1));
  return (
    <>
      <button type="button" className={className} onClick={() => setIsOpen(true)}>
        <Keyboard />
        {WORDS.short}
      </button>
      {isOpen && (
        <Dialog title={WORDS.title} onClose={close}>
          <Facts facts={Object.entries(WORDS.keys)} />
          <label className="flex min-h-40 items-center gap-8 font-medium">
            <input
              type="checkbox"
              className="size-16 accent-brand"
              checked={isEnabled}
              onChange={() => useShortcutChoice.setState({ isEnabled: !isEnabled })}
            />
            {WORDS.enabled}
          </label>
          <Button label={COMMON_WORDS.close} variant="soft" onClick={close} />
        </Dialog>
      )}
    </>
  );
}
