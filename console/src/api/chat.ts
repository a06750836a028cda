import type { ChatSummary, MemberChat } from '@dental/domain/wire/chat';
import type { Page } from '@dental/domain/wire/common';
import { chatPath } from '@/utils/paths';
import { FILE_TIMEOUT_MS, get, staffApi } from './client';

export const readInbox = (cursor?: string) => get<Page<ChatSummary>>('/chats', { cursor });

export const readMessages = (memberId: string, cursor?: string) =>
  get<MemberChat>(`${chatPath(memberId)}/messages`, { cursor });

export const uploadFile = async (file: File) =>
  (await staffApi.postForm<{ url: string }>('/uploads', { file }, { timeout: FILE_TIMEOUT_MS })).data.url;
