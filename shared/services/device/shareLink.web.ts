export const canShare = 'share' in navigator;

export const shareLink = (text: string, url: string) =>
  navigator.share({ text, url }).catch((error: DOMException) => {
    // Closing the browser's share sheet is no failure.
    if (error.name !== 'AbortError') throw error;
  });
