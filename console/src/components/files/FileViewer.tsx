import { isPdf } from '@dental/domain/rules/attachments';
import clsx from 'clsx';
import { Download, FileText, Image, Maximize } from 'lucide-react';
import { useRef, useState } from 'react';
import { buttonLook, IconButton } from '@/components/ui/Button';
import { SURFACE } from '@/components/ui/Card';
import { Chip, Chips } from '@/components/ui/Chips';
import { Loaded } from '@/components/ui/States';
import { useFileAddress } from '@/hooks/files';
import { useShortcut } from '@/hooks/useShortcut';
import { FILE_WORDS as WORDS } from '@/locales/files';
import { ZoomableImage } from './ZoomableImage';

const MAX_NAMED_FILES = 2;

/** Chromium's password prompt is 512 points wide, so a narrower screen shows a wide frame scaled down. */
const PDF_FRAME =
  'size-full origin-top-left [@media(width<560px)]:size-[200%] [@media(width<560px)]:scale-50';

export const fileName = (url: string, index: number) => (isPdf(url) ? WORDS.pdf : WORDS.image)(index + 1);

type FileViewerProps = { urls: string[]; newUrls?: string[]; className: string };

/** One upload at a time, from the first new one. Only a file that is looked at is fetched, and so audited. */
export function FileViewer({ urls, newUrls = [], className }: FileViewerProps) {
  const [shown, setShown] = useState(
    Math.max(
      0,
      urls.findIndex((each) => newUrls.includes(each)),
    ),
  );
  const frame = useRef<HTMLElement>(null);
  const url = urls[shown] ?? '';
  const name = fileName(url, shown);
  const address = useFileAddress(url);
  useShortcut('f', () => setShown((shown + 1) % urls.length));

  return (
    <section
      ref={frame}
      aria-label={WORDS.files}
      className={clsx(SURFACE, 'flex flex-col overflow-hidden', className)}
    >
      <div className="flex min-h-[57px] items-center border-b p-8 max-xs:flex-wrap">
        <Chips label={WORDS.files}>
          {urls.map((each, index) => (
            <Chip
              key={each}
              aria-label={fileName(each, index) + (newUrls.includes(each) ? ` ${WORDS.isNew}` : '')}
              isOn={index === shown}
              onClick={() => setShown(index)}
            >
              {isPdf(each) ? <FileText /> : <Image />}
              {urls.length > MAX_NAMED_FILES ? index + 1 : fileName(each, index)}
              {newUrls.includes(each) && <b className="text-caption uppercase">{WORDS.isNew}</b>}
            </Chip>
          ))}
        </Chips>
        <IconButton
          label={WORDS.fullScreen}
          icon={Maximize}
          className="ml-auto touch:hidden"
          onClick={() =>
            document.fullscreenElement ? document.exitFullscreen() : frame.current?.requestFullscreen()
          }
        />
        {address.data && (
          <a
            href={address.data}
            download={url.split('/').at(-1)}
            aria-label={WORDS.download}
            title={WORDS.download}
            className={buttonLook({ variant: 'ghost', tone: 'neutral' }, 'shrink-0 touch:ml-auto')}
          >
            <Download />
          </a>
        )}
      </div>
      <div key={url} className="min-h-0 flex-1 overflow-clip bg-recessed">
        <Loaded query={address}>
          {(src) =>
            isPdf(url) ? (
              <iframe title={name} src={`${src}#navpanes=0&view=FitH`} className={PDF_FRAME} />
            ) : (
              <ZoomableImage src={src} name={name} />
            )
          }
        </Loaded>
      </div>
    </section>
  );
}
