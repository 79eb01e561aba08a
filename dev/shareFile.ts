import type { ShareFile } from '@/services/shareFile';

/** The browser preview's stand-in for the share sheet. */
export const downloadFile: ShareFile = async ({ name, mimeType, text }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
};
