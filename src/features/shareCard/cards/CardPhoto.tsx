import {
  createContext,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Photo, type PhotoProps } from '../../../components/photos/Photo';
import { useRequiredContext } from '../../../services/useRequiredContext';

export const LoadingPhotoCountContext = createContext<Dispatch<SetStateAction<number>> | undefined>(
  undefined,
);

/**
 * A photo that counts itself while it loads, so that the card is not captured with a blank frame.
 * Its key must be the asset id. It is never blurred, because the user switched it on.
 */
export function CardPhoto(photoProps: Pick<PhotoProps, 'photo' | 'fit' | 'style'>): ReactNode {
  const setLoadingCount = useRequiredContext(LoadingPhotoCountContext, 'LoadingPhotoCountContext');
  const [isLoaded, setIsLoaded] = useState(false);

  useLayoutEffect(() => {
    if (isLoaded) {
      return undefined;
    }
    setLoadingCount((count) => count + 1);
    return () => setLoadingCount((count) => count - 1);
  }, [isLoaded, setLoadingCount]);

  return <Photo isRevealed {...photoProps} onLoad={() => setIsLoaded(true)} />;
}
