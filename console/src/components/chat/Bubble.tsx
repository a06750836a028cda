import { formatInstant } from '@dental/domain/input/dates';
import type { ChatMessage } from '@dental/domain/wire/chat';
import clsx from 'clsx';
import { Paperclip } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'react-router';
import { FileViewer } from '@/components/files/FileViewer';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { searchQueue } from '@/hooks/queue';
import { CHAT_WORDS as WORDS } from '@/locales/chat';
import { COMMON_WORDS } from '@/locales/common';
import { FILE_WORDS } from '@/locales/files';

function Attachment({ url }: { url: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <Button
        label={WORDS.openAttachment}
        icon={Paperclip}
        variant="outline"
        tone="neutral"
        className="my-4"
        onClick={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={FILE_WORDS.attachment} isWide onClose={close}>
          <FileViewer urls={[url]} className="h-[70dvh]" />
          <Button label={COMMON_WORDS.close} variant="soft" className="self-end" onClick={close} />
        </Dialog>
      )}
    </>
  );
}

/** A protocol in a message leads to its request. */
const withProtocolLinks = (text: string) =>
  text.split(/\b(\d{20})\b/).map((part, index) =>
    index % 2 ? (
      <Link key={index} to="/requests" className="link" onClick={() => searchQueue(part)}>
        {part}
      </Link>
    ) : (
      part
    ),
  );

export function Bubble({ message: { sender, text, attachmentUrl, sentAt, read } }: { message: ChatMessage }) {
  const isOurs = sender === 'agent';
  return (
    <li
      className={clsx(
        'relative flex max-w-[min(90%,35rem)] flex-col gap-2',
        isOurs ? 'items-end self-end' : 'items-start self-start',
      )}
    >
      <div
        className={clsx('max-w-full rounded-overlay px-12 py-8', isOurs ? 'bg-brand-tint' : 'border bg-card')}
      >
        <span className="sr-only">{WORDS.sender[sender]}: </span>
        {text && <p className="whitespace-pre-wrap">{withProtocolLinks(text)}</p>}
        {attachmentUrl && <Attachment url={attachmentUrl} />}
      </div>
      <p className="text-caption tabular-nums text-muted">
        {formatInstant(sentAt)}
        {isOurs && ` · ${read ? WORDS.read : WORDS.sent}`}
      </p>
    </li>
  );
}
