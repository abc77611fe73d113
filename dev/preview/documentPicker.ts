import type { PickedDocument } from '@lodgepole/mobile/lib/platform/documentPicker';

export function openFileInput(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** The browser's stand-in for the phone's document picker. */
export async function pickBrowserDocument(): Promise<PickedDocument | null> {
  const file = await openFileInput();
  if (!file) return null;
  return {
    fileName: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
