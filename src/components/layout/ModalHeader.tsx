import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useRootNavigation } from '../../hooks/useDetailNavigation';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function ModalHeader({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}): ReactElement {
  const navigation = useRootNavigation();
  return (
    <View className="flex-row items-center gap-2 px-gutter pb-2.5 pt-3.5">
      <View className="min-w-[74px] items-start">
        <Touchable label="Cancel" className="justify-center" onPress={navigation.goBack}>
          <Text tone="textSecondary" maxFontSizeMultiplier={1.3}>
            Cancel
          </Text>
        </Touchable>
      </View>
      <Text
        role="heading"
        variant="heading"
        className="flex-1 text-center"
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
      <View className="min-w-[74px] items-end">{action}</View>
    </View>
  );
}
