import { useEffect, useState } from 'react';

import { useServices } from '../services';

export function useIsKeyboardVisible(): boolean {
  const { system } = useServices();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => system.watchKeyboard(setIsVisible), [system]);
  return isVisible;
}
