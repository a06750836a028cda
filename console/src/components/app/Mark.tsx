import { MARK } from '@dental/domain/look/mark';
import { TEAL } from '@dental/domain/look/palette';

export const Mark = ({ size }: { size: number }) => (
  <svg aria-hidden viewBox={MARK.viewBox} width={size} height={size} className="shrink-0">
    <path d={MARK.tooth} fill={TEAL} />
    <path
      d={MARK.smile}
      fill="none"
      className="stroke-page"
      strokeWidth={MARK.smileWidth}
      strokeLinecap="round"
    />
  </svg>
);
