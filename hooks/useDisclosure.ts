// The open state of one sheet. `isOpen` and `onClose` are the props that every sheet takes.
import { useState } from 'react';

export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  return { open: () => setIsOpen(true), sheetProps: { isOpen, onClose: () => setIsOpen(false) } };
}
