import { formatInstant } from '@dental/domain/input/dates';
import type { ChatMessage } from '@dental/domain/wire/chat';
import clsx from 'clsx';
import { Paperclip } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { FileViewer } from '@/components/files/FileViewer';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { searchQueue } from '@/hooks/queue';
import { CHAT_WORDS as WORDS } from '@/locales/chat';
import { COMMON_WORDS } from '@/locales/common';
import { FILE_WORDS } from '@/locales/files';
import { deliver, takeBack } from '@/services/replies';
import { useConnection } from '@/services/socket';
import type { Outgoing } from '@/stores/replies';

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

type FrameProps = Pick<ChatMessage, 'sender' | 'text'> & { attachment: ReactNode; children: ReactNode };

/** Its children stand under the bubble. */
function Frame({ sender, text, attachment, children }: FrameProps) {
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
        {attachment}
      </div>
      {children}
    </li>
  );
}

export function Bubble({ message, hasReader }: { message: ChatMessage; hasReader: boolean }) {
  const { sender, text, attachmentUrl, sentAt, read } = message;
  const unread = hasReader ? WORDS.sent : WORDS.undelivered;
  return (
    <Frame sender={sender} text={text} attachment={attachmentUrl && <Attachment url={attachmentUrl} />}>
      <p className="text-caption tabular-nums text-muted">
        {formatInstant(sentAt)}
        {sender === 'agent' && ` · ${read ? WORDS.read : unread}`}
      </p>
    </Frame>
  );
}

export function OutgoingBubble({ memberId, message }: { memberId: string; message: Outgoing }) {
  const { text, file, problem } = message;
  const isConnected = useConnection() === 'open';
  return (
    <Frame
      sender="agent"
      text={text}
      attachment={file && <p className="truncate font-medium">{file.name}</p>}
    >
      {problem ? (
        <>
          <p role="alert" className="py-2 text-right text-caption text-alert">
            {problem}
          </p>
          <div className="flex flex-wrap justify-end gap-8">
            <Button label={WORDS.edit} variant="ghost" onClick={() => takeBack(memberId, message)} />
            <Button
              label={WORDS.resend}
              variant="outline"
              disabled={!isConnected}
              onClick={() => deliver(memberId, message)}
            />
          </div>
        </>
      ) : (
        <p className="text-caption text-muted">{WORDS.sending}</p>
      )}
    </Frame>
  );
}
