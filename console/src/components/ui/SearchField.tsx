import clsx from 'clsx';
import { Search } from 'lucide-react';
import { useEffect, useRef } from 'react';
import { useShortcut } from '@/hooks/useShortcut';
import { COMMON_WORDS } from '@/locales/common';
import { Button } from './Button';
import { CONTROL_LOOK } from './Field';

const PAUSE_MS = 250;
const MAX_SEARCH_LENGTH = 100;

type SearchFieldProps = {
  label: string;
  value: string;
  onSearch: (text: string) => void;
  /** Searches on Enter or on its button alone, where each search is audited. */
  isDeliberate?: boolean;
};

export function SearchField({ label, value, onSearch, isDeliberate }: SearchFieldProps) {
  const input = useRef<HTMLInputElement>(null);
  const pause = useRef<number>(undefined);
  useShortcut('/', () => input.current?.select());
  useEffect(() => () => clearTimeout(pause.current), []);

  function search() {
    clearTimeout(pause.current);
    onSearch(input.current?.value.trim() ?? '');
  }

  function onType(typed: string) {
    clearTimeout(pause.current);
    if (!typed || !isDeliberate) pause.current = window.setTimeout(search, PAUSE_MS);
  }

  return (
    <form
      role="search"
      className="relative flex w-full max-w-[480px] gap-8"
      onSubmit={(event) => {
        event.preventDefault();
        search();
      }}
    >
      <Search
        size={18}
        className="pointer-events-none absolute left-12 top-[50%] translate-y-[-50%] text-muted"
      />
      <input
        ref={input}
        type="search"
        aria-label={label}
        placeholder={label}
        defaultValue={value}
        maxLength={MAX_SEARCH_LENGTH}
        autoComplete="off"
        autoFocus={isDeliberate && !value}
        className={clsx(CONTROL_LOOK, 'pl-40')}
        onChange={({ target }) => onType(target.value)}
      />
      {isDeliberate && <Button label={COMMON_WORDS.search} type="submit" className="shrink-0" />}
    </form>
  );
}
