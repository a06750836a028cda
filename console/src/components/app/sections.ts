import { Banknote, Inbox, MessageCircle, ScrollText, Upload, UserCog, Users } from 'lucide-react';
import { SECTION_NAMES } from '@/locales/sections';

export const AGENT_SECTIONS = [
  { path: '/requests', name: SECTION_NAMES.requests, icon: Inbox },
  { path: '/batches', name: SECTION_NAMES.batches, icon: Banknote },
  { path: '/chats', name: SECTION_NAMES.chats, icon: MessageCircle },
  { path: '/members', name: SECTION_NAMES.members, icon: Users },
];

export const ADMIN_SECTIONS = [
  { path: '/imports', name: SECTION_NAMES.imports, icon: Upload },
  { path: '/accounts', name: SECTION_NAMES.accounts, icon: UserCog },
  { path: '/audit', name: SECTION_NAMES.audit, icon: ScrollText },
];
