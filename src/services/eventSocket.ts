import type { ServerEvent } from '@/api';

import type { EventSocketOptions, Unsubscribe } from './types';

export function openEventSocket(
  apiUrl: string,
  { token, onEvent, onClose }: EventSocketOptions,
): Unsubscribe {
  const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
  // The token goes in the first message, because a URL ends up in access logs.
  socket.onopen = () => socket.send(JSON.stringify({ token }));
  socket.onmessage = ({ data }) => onEvent(JSON.parse(data) as ServerEvent);
  socket.onclose = ({ code }) => onClose(code);

  return () => {
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
