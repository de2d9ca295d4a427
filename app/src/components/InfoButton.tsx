import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';

type InfoButtonProps = {
  title: string;
  explanation: string;
  size?: number;
  style?: StyleProp<ViewStyle>;
};

export function InfoButton({ title, explanation, size = 18, style }: InfoButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="information-circle-outline"
        label={`About ${title}`}
        size={size}
        color="secondaryText"
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <AppText>{explanation}</AppText>
        </Sheet>
      )}
    </>
  );
}
