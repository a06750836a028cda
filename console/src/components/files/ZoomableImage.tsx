import clsx from 'clsx';
import { RotateCw, ZoomIn, ZoomOut } from 'lucide-react';
import { useRef, useState, type MouseEvent, type PointerEvent } from 'react';
import { flushSync } from 'react-dom';
import { IconButton } from '@/components/ui/Button';
import { FILE_WORDS as WORDS } from '@/locales/files';

const ZOOM_STEP = 1.5;
const MAX_ZOOM = ZOOM_STEP ** 5;

/** Fits its frame at first. A double click zooms in on a spot, and dragging pans. */
export function ZoomableImage({ src, name }: { src: string; name: string }) {
  const frame = useRef<HTMLDivElement>(null);
  const [zoom, setZoom] = useState(1);
  const [turns, setTurns] = useState(0);

  function zoomTo(wanted: number, click?: MouseEvent) {
    if (!frame.current) return;
    const { scrollLeft, scrollTop } = frame.current;
    const box = frame.current.getBoundingClientRect();
    const x = click ? click.clientX - box.left : box.width / 2;
    const y = click ? click.clientY - box.top : box.height / 2;
    const next = Math.min(MAX_ZOOM, Math.max(1, wanted));
    flushSync(() => setZoom(next));
    frame.current.scrollTo(((scrollLeft + x) * next) / zoom - x, ((scrollTop + y) * next) / zoom - y);
  }

  function pan({ pointerType, buttons, movementX, movementY }: PointerEvent) {
    if (pointerType === 'mouse' && buttons === 1) frame.current?.scrollBy(-movementX, -movementY);
  }

  const sides = [`${zoom * 100}cqw`, `${zoom * 100}cqh`];
  const [width, height] = turns % 2 ? sides.toReversed() : sides;
  return (
    <div className="relative h-full">
      <div
        ref={frame}
        role="group"
        aria-label={name}
        tabIndex={0}
        className={clsx(
          'h-full select-none overflow-auto [container-type:size] focus-visible:-outline-offset-2',
          zoom > 1 ? 'cursor-grab' : 'cursor-zoom-in',
        )}
        onPointerMove={pan}
        onDoubleClick={(click) => zoomTo(zoom > 1 ? 1 : ZOOM_STEP ** 2, click)}
      >
        <div className="relative overflow-hidden" style={{ width: sides[0], height: sides[1] }}>
          <img
            src={src}
            alt={name}
            draggable={false}
            className="absolute left-[50%] top-[50%] max-w-none object-contain"
            style={{ width, height, transform: `translate(-50%, -50%) rotate(${turns / 4}turn)` }}
          />
        </div>
      </div>
      <div className="absolute bottom-16 right-16 flex rounded-card border bg-card">
        <IconButton label={WORDS.zoomOut} icon={ZoomOut} onClick={() => zoomTo(zoom / ZOOM_STEP)} />
        <IconButton label={WORDS.zoomIn} icon={ZoomIn} onClick={() => zoomTo(zoom * ZOOM_STEP)} />
        <IconButton label={WORDS.rotate} icon={RotateCw} onClick={() => setTurns(turns + 1)} />
      </div>
    </div>
  );
}
