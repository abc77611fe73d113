import { useState } from 'react';

import { normalizeName } from './name';

export interface NameDraft {
  /** Exactly what the field shows. */
  text: string;
  /** What is stored. A blank field keeps the name that it opened with. */
  name: string;
  setText: (text: string) => void;
}

/** Stores the name after every keystroke, so that leaving or killing the app loses no text. */
export function useNameDraft(storedName: string, storeName: (name: string) => void): NameDraft {
  const [initialName] = useState(storedName);
  const [text, setText] = useState(storedName);

  function toName(fieldText: string): string {
    return normalizeName(fieldText) || initialName;
  }

  return {
    text,
    name: toName(text),
    setText(nextText) {
      setText(nextText);
      storeName(toName(nextText));
    },
  };
}
