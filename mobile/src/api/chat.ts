import type { ChatMessage } from '@dental/domain/wire/chat';
import type { Page } from '@dental/domain/wire/common';
import { read } from './client';

export const getMessages = (cursor?: string) => read<Page<ChatMessage>>('/chat/messages', { cursor });
