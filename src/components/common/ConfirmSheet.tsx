import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SheetController } from '../../hooks/useSheet';
import { Button, type ButtonVariant } from './Button';
import { Sheet } from './Sheet';

export interface Choice {
  label: string;
  variant: ButtonVariant;
  /** Omitted for a choice that only closes the sheet. */
  onPress?: () => void;
}

interface ConfirmSheetProps {
  controller: SheetController;
  title: string;
  message: string;
  choices: Choice[];
}

/** A question. The chosen answer runs after the sheet has closed. */
export function ConfirmSheet({ choices, ...sheetProps }: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View className="gap-2">
        {choices.map(({ label, variant, onPress }) => (
          <Button
            key={label}
            label={label}
            variant={variant}
            onPress={() => sheetProps.controller.close(onPress)}
          />
        ))}
      </View>
    </Sheet>
  );
}
