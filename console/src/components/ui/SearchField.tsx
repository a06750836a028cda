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
      className="flex w-full max-w-[30rem] flex-wrap gap-8"
      onSubmit={(event) => {
        event.preventDefault();
        search();
      }}
    >
      <div className="relative flex flex-[9_1_10rem] items-center">
        <Search className="pointer-events-none absolute left-12 text-muted" />
        <input
          ref={input}
          type="search"
          aria-label={label}
          placeholder={label}
          defaultValue={value}
          maxLength={MAX_SEARCH_LENGTH}
          autoComplete="off"
          autoFocus={isDeliberate && !value}
          className={clsx(CONTROL_LOOK, 'pl-[calc(1.25rem+20px)]')}
          onChange={({ target }) => onType(target.value)}
        />
      </div>
      {isDeliberate && <Button label={COMMON_WORDS.search} type="submit" className="grow" />}
    </form>
  );
}
