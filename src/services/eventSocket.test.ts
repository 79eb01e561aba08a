import { openEventSocket } from './eventSocket';

function openSocket() {
  const socket = { send: jest.fn(), close: jest.fn(() => socket.onclose?.({ code: 1000 })) };
  global.WebSocket = jest.fn(() => socket);
  const options = { token: 'secret', onEvent: jest.fn(), onClose: jest.fn() };
  return { socket, ...options, close: openEventSocket('https://127.0.0.1:8500', options) };
}

test('the token goes in the first message, not in the URL', () => {
  const { socket } = openSocket();
  socket.onopen();
  expect(WebSocket).toHaveBeenCalledWith('wss://127.0.0.1:8500/events');
  expect(socket.send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('a message is passed on as an event', () => {
  const { socket, onEvent } = openSocket();
  socket.onmessage({ data: '{"type":"changed","resource":"area"}' });
  expect(onEvent).toHaveBeenCalledWith({ type: 'changed', resource: 'area' });
});

test('closing it on purpose is not reported as a lost connection', () => {
  const { socket, onClose, close } = openSocket();
  close();
  expect(socket.close).toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});
