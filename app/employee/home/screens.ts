import { MessagesScreen } from './messages';
import { OutboxScreen } from './outbox';

export const homeScreens = {
  Messages: { screen: MessagesScreen, linking: 'me/messages' },
  Outbox: { screen: OutboxScreen, linking: 'me/waiting' },
};
