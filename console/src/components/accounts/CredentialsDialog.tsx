import type { StaffCredentials } from '@dental/domain/wire/staff';
import { QRCodeSVG } from 'qrcode.react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Copyable } from '@/components/ui/Copyable';
import { Dialog } from '@/components/ui/Dialog';
import { ACCOUNT_WORDS as WORDS } from '@/locales/accounts';
import { SESSION_WORDS } from '@/locales/session';

type CredentialsDialogProps = StaffCredentials & { title: string; onClose: () => void };

// They are shown once, so Escape does not close this.
export const CredentialsDialog = ({ title, password, totpUri, onClose }: CredentialsDialogProps) => (
  <Dialog title={title}>
    <Banner tone="warning">{WORDS.shownOnce}</Banner>
    <Copyable name={SESSION_WORDS.password} value={password} />
    <figure className="flex flex-col items-center gap-4">
      <QRCodeSVG value={totpUri} size={200} marginSize={4} aria-label={WORDS.scan} className="rounded-card" />
      <figcaption className="text-center text-muted">{WORDS.scan}</figcaption>
    </figure>
    <Copyable name={WORDS.secret} value={new URL(totpUri).searchParams.get('secret') ?? totpUri} />
    <Button label={WORDS.handedOver} onClick={onClose} />
  </Dialog>
);
