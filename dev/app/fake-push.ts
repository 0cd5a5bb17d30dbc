import { messageHandlers, type PushChannel, type PushMessage } from '@/lib/push/channel';

const EVENTS = {
  approval: { title: 'A request waits for you', body: 'Overtime, 2 hours' },
  announcement: { title: 'New announcement', body: 'The office closes early on Friday.' },
};

/** A channel whose events are made by hand. It also passes on those of `beside`. */
export function fakePushChannel(beside?: PushChannel) {
  const { emit, onMessage } = messageHandlers();
  let registered = false;
  beside?.onMessage(emit);
  return {
    onMessage,
    register() {
      registered = true;
      const unregister = beside?.register();
      return () => {
        registered = false;
        unregister?.();
      };
    },
    emit(kind: keyof typeof EVENTS, changes: Partial<PushMessage> = {}) {
      if (registered) emit({ kind, subjectId: null, ...EVENTS[kind], ...changes });
    },
  };
}
export type FakePushChannel = ReturnType<typeof fakePushChannel>;
