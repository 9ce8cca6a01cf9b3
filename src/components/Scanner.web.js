import { useEffect, useEffectEvent, useRef } from 'react';
import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

const LOOK_EVERY_MS = 120;
const CAMERA = { video: { facingMode: 'environment', width: { ideal: 1920 } } };

/** Loaded at the first scan, with the reader's WebAssembly from our own server. */
async function loadDetector() {
  const { BarcodeDetector, prepareZXingModule } = await import('barcode-detector/ponyfill');
  prepareZXingModule({ overrides: OVERRIDES });
  return new BarcodeDetector({ formats: ['qr_code', 'code_128', 'itf'] });
}
const OVERRIDES = { locateFile: () => readerUrl };

/** @param {import('./Scanner').ScannerProps} props */
export function Scanner({ onCode, onFailure }) {
  const video = useRef(/** @type {HTMLVideoElement | null} */ (null));
  const report = useEffectEvent(onCode);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    let isOpen = true;
    async function scan() {
      const stream = await navigator.mediaDevices.getUserMedia(CAMERA);
      try {
        const [view, detector] = [video.current, await loadDetector()];
        if (!view) return;
        view.srcObject = stream;
        await view.play();
        while (isOpen) {
          for (const { rawValue } of await detector.detect(view)) if (isOpen) report(rawValue);
          await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
        }
      } finally {
        stream.getTracks().forEach((track) => track.stop());
      }
    }
    scan().catch(() => isOpen && fail());
    return () => void (isOpen = false);
  }, []);

  return (
    <video
      ref={video}
      muted
      playsInline
      aria-hidden
      style={{ width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
