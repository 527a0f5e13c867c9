import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

/** Holds a search field's state. `term` is the trimmed `text`, once typing has paused. */
export function useSearch() {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const [term, setTerm] = useState('');

  useEffect(() => {
    if (text.trim() === term) return undefined;
    const timer = setTimeout(() => setTerm(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, term]);

  function close() {
    setIsOpen(false);
    setText('');
    setTerm('');
  }

  return { isOpen, text, term, setText, open: () => setIsOpen(true), close };
}
