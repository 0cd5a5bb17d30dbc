import type { MessagePhrase } from '@/shared/message-wording';
import { phrase } from './fields';
import { storedFormat } from './format';

export const storedMessage = storedFormat('a message', phrase<MessagePhrase>());
