import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { DURATION_PRESETS, durationFormSchema } from '../../domain/sessionForm';
import { formatDuration, joinTexts } from '../../domain/textFormat';
import { useSheet } from '../../hooks/useSheet';
import { Button } from '../common/Button';
import { Chip, ChipGroup } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { NumberField } from '../common/TextField';
import { Touchable } from '../common/Touchable';

interface DurationProps {
  durationMin: number;
  onChange: (durationMin: number) => void;
}

function DurationPicker({ durationMin, onChange }: DurationProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(durationFormSchema),
    defaultValues: {
      hours: String(Math.floor(durationMin / 60)),
      minutes: String(durationMin % 60),
    },
  });

  return (
    <>
      <ChipGroup label="Common durations">
        {DURATION_PRESETS.map((preset) => (
          <Chip
            key={preset}
            isNarrow
            label={formatDuration(preset)}
            isChecked={preset === durationMin}
            onPress={() => onChange(preset)}
          />
        ))}
      </ChipGroup>
      <View className="flex-row gap-3">
        <NumberField form={form} name="hours" label="Hours" />
        <NumberField form={form} name="minutes" label="Minutes" />
      </View>
      <Button
        label="Set duration"
        onPress={form.handleSubmit((values) => onChange(values.durationMin))}
      />
    </>
  );
}

interface DurationRowProps extends DurationProps {
  title: string;
  /** Shown after the duration, such as the end time. */
  note?: string;
}

export function DurationRow({
  title,
  note,
  durationMin,
  onChange,
}: DurationRowProps): ReactElement {
  const sheet = useSheet();
  const durationText = formatDuration(durationMin);

  return (
    <>
      <Touchable
        label={joinTexts([title, durationText, note], ', ')}
        className="flex-row items-center gap-3 px-4 py-[15px]"
        onPress={sheet.open}
      >
        <Text>{title}</Text>
        <Text className="flex-1 text-right">
          {durationText}
          {note ? <Text tone="textMuted"> · {note}</Text> : null}
        </Text>
        <Icon name="chevron-forward" size={18} tone="textMuted" />
      </Touchable>
      <Sheet controller={sheet} title={title}>
        <DurationPicker
          durationMin={durationMin}
          onChange={(value) => {
            onChange(value);
            sheet.close();
          }}
        />
      </Sheet>
    </>
  );
}
