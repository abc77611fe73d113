import type { SharedFile } from '@lodgepole/mobile/lib/platform/sharing';

/** The browser's stand-in for the share sheet. */
export async function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
