import type { ReactElement } from 'react';

import type { SessionType } from '../../domain/records';
import { formatCount } from '../../domain/textFormat';
import { useTypeSessionCount } from '../../hooks/useSessionTypes';
import { useSheet } from '../../hooks/useSheet';
import { ActionSheet } from '../common/ActionSheet';
import { Button } from '../common/Button';
import { ColorDot } from '../common/ColorDot';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Footnote } from '../common/Footnote';

interface DeleteTypeButtonProps {
  type: SessionType;
  otherTypes: SessionType[];
  onDelete: (replacementTypeId: string | null) => void;
}

export function DeleteTypeButton({
  type,
  otherTypes,
  onDelete,
}: DeleteTypeButtonProps): ReactElement | null {
  const sheet = useSheet();
  const sessionCount = useTypeSessionCount(type.id);
  if (otherTypes.length === 0)
    return <Footnote>This is your only session type, so it can&apos;t be deleted.</Footnote>;
  if (sessionCount === undefined) return null;

  return (
    <>
      <Button variant="danger" label="Delete type" className="mt-2" onPress={sheet.open} />
      {sessionCount === 0 ? (
        <ConfirmSheet
          controller={sheet}
          title={`Delete ${type.name}?`}
          message="No sessions use this type."
          choices={[
            { label: 'Delete', variant: 'danger', onPress: () => onDelete(null) },
            { label: 'Keep type', variant: 'secondary' },
          ]}
        />
      ) : (
        <ActionSheet
          controller={sheet}
          title={`Delete ${type.name}?`}
          message={`Choose the type that takes its ${formatCount(sessionCount, 'session')}.`}
          items={otherTypes.map(({ id, name, colorHex }) => ({
            title: `Move to ${name}`,
            leading: <ColorDot color={colorHex} size={12} />,
            onPress: () => onDelete(id),
          }))}
        />
      )}
    </>
  );
}
