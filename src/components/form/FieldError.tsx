import { useEffect, type ReactNode } from 'react';
import { useServices } from '../../services/useServices';
import { Text, type TextProps } from '../Text';

interface FieldErrorProps extends Pick<TextProps, 'align'> {
  message: string | undefined;
}

export function FieldError({ message, align }: FieldErrorProps): ReactNode {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message !== undefined) {
      screenReader.announceText(message);
    }
  }, [message, screenReader]);

  return (
    message !== undefined && (
      <Text role="alert" preset="detail" color="danger" align={align}>
        {message}
      </Text>
    )
  );
}
