// Opens a WebSocket that exchanges text frames.
import type { OpenSocket } from './types';

export const openSocket: OpenSocket = (url, subprotocols, { onText, onClose }) => {
  const socket = new WebSocket(url, subprotocols);
  socket.onmessage = (event) => onText(String(event.data));
  socket.onclose = () => onClose();
  return {
    send(text) {
      if (socket.readyState === WebSocket.OPEN) socket.send(text);
    },
    close() {
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
};
