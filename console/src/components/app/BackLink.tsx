import { ChevronLeft } from 'lucide-react';
import { Link } from 'react-router';

/** A detail page's eyebrow: the way back to its list. */
export const BackLink = ({ to, label }: { to: string; label: string }) => (
  <Link to={to} className="-my-12 -ml-4 inline-flex items-center py-12 pr-12 align-top hover:underline">
    <ChevronLeft />
    {label}
  </Link>
);
