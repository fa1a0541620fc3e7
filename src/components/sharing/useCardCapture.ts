import { useRef, useState, type RefObject } from 'react';
import type { HostInstance, LayoutChangeEvent } from 'react-native';
import type { FileContent } from '../../services/FileStore';
import { useServices } from '../../services/useServices';

/**
 * In points. Both platforms rasterize a view at its layout size and resample the result, so the
 * layout is large enough that a screen with a pixel ratio of 2 needs no upscaling.
 */
export const CARD_WIDTH = 540;
export const MIN_CARD_HEIGHT = 675;
const PIXELS_PER_POINT = 2;

export interface CardCapture {
  cardRef: RefObject<HostInstance | null>;
  minHeight: number;
  cardHeight: number;
  onCardLayout: (event: LayoutChangeEvent) => void;
  /** Resolves to a PNG that is 1080 pixels wide, and 1350 high for a card of 675 points. */
  captureImage: (fileName: string) => Promise<FileContent>;
}

/** Captures the card in the CaptureFrame that receives the result as its `capture` prop. */
export function useCardCapture({ minHeight = MIN_CARD_HEIGHT } = {}): CardCapture {
  const { viewCapture } = useServices();
  const cardRef = useRef<HostInstance>(null);
  const [cardHeight, setCardHeight] = useState(minHeight);

  function onCardLayout({ nativeEvent }: LayoutChangeEvent): void {
    setCardHeight(Math.max(minHeight, Math.floor(nativeEvent.layout.height)));
  }

  async function captureImage(fileName: string): Promise<FileContent> {
    if (!cardRef.current) {
      throw new Error('captureImage requires a mounted CaptureFrame');
    }
    const bytes = await viewCapture.capturePng(cardRef.current, {
      width: CARD_WIDTH * PIXELS_PER_POINT,
      height: cardHeight * PIXELS_PER_POINT,
    });
    return { name: fileName, mimeType: 'image/png', bytes };
  }
  return { cardRef, minHeight, cardHeight, onCardLayout, captureImage };
}
