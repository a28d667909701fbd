/** expo-camera reads codes with the browser's BarcodeDetector, and where there is none fetches one from a CDN. */
export async function prepareDecoder() {
  if ('BarcodeDetector' in globalThis) return;
  const { default: findQrCode } = await import('jsqr');

  class BarcodeDetector {
    async detect(frame: ImageBitmap) {
      const { width, height } = frame;
      const canvas = new OffscreenCanvas(width, height).getContext('2d')!;
      canvas.drawImage(frame, 0, 0);
      const code = findQrCode(canvas.getImageData(0, 0, width, height).data, width, height);
      return code?.data ? [{ format: 'qr_code', rawValue: code.data, boundingBox: new DOMRect() }] : [];
    }
  }
  Object.assign(globalThis, { BarcodeDetector });
}
