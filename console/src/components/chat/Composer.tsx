import { MEDIA_TYPES } from '@dental/domain/rules/attachments';
import { MAX_MESSAGE_LENGTH } from '@dental/domain/rules/limits';
import clsx from 'clsx';
import { Paperclip, SendHorizontal, X } from 'lucide-react';
import { useRef } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { CONTROL_LOOK } from '@/components/ui/Field';
import { useReply } from '@/hooks/useReply';
import { CHAT_WORDS as WORDS } from '@/locales/chat';

export function Composer({ memberId, onSend }: { memberId: string; onSend: () => void }) {
  const { text, type, file, fileProblem, attach, detach, canSend, send } = useReply(memberId, onSend);
  const picker = useRef<HTMLInputElement>(null);
  return (
    <div className="flex flex-col gap-8 border-t p-8">
      {fileProblem && <Banner tone="alert">{fileProblem}</Banner>}
      {file && (
        <p className="flex max-w-full items-center gap-8 self-start rounded-control border pl-12">
          <span className="truncate">{file.name}</span>
          <IconButton label={WORDS.remove} icon={X} onClick={detach} />
        </p>
      )}
      <div className="flex items-end justify-between gap-4 max-xs:flex-wrap">
        <input
          ref={picker}
          type="file"
          hidden
          accept={Object.values(MEDIA_TYPES).join()}
          onChange={({ target }) => {
            if (target.files?.[0]) attach(target.files[0]);
            target.value = '';
          }}
        />
        <IconButton label={WORDS.attach} icon={Paperclip} onClick={() => picker.current?.click()} />
        <textarea
          aria-label={WORDS.message}
          placeholder={WORDS.message}
          autoFocus
          rows={1}
          maxLength={MAX_MESSAGE_LENGTH}
          value={text}
          className={clsx(CONTROL_LOOK, 'max-h-[10rem] resize-none max-xs:order-first')}
          onChange={({ target }) => type(target.value)}
          onKeyDown={(event) => {
            if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
            event.preventDefault();
            send();
          }}
        />
        <Button label={WORDS.send} icon={SendHorizontal} isLabelHidden disabled={!canSend} onClick={send} />
      </div>
    </div>
  );
}
