import type { PhotoAdapter } from '@/adapters/types';

/** Hands over the chosen file as it is, so that the preview also shows the server's refusals. */
export const browserPhoto: PhotoAdapter = {
  pickPhoto: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
      });
      input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
      input.click();
    }),
};
