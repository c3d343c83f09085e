import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { Chip, ChipScroller } from '../../components/common/Chip';
import { DateTimeField } from '../../components/common/DateTimeField';
import { IconCircle } from '../../components/common/IconCircle';
import { Notice } from '../../components/common/Notice';
import { PickerRow } from '../../components/common/PickerRow';
import { Row } from '../../components/common/Row';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { TextField } from '../../components/common/TextField';
import { EditorFallback, EditorLayout } from '../../components/layout/EditorLayout';
import { AmountField } from '../../components/payments/AmountField';
import { BalancePreview } from '../../components/payments/BalancePreview';
import { parseDateKey, toDateKey } from '../../domain/dateKey';
import {
  COMMON_PAYMENT_METHODS,
  createPaymentFormSchema,
  PAYMENT_KIND_LABELS,
  toPaymentFormValues,
} from '../../domain/paymentForm';
import { PAYMENT_KINDS } from '../../domain/records';
import { useRootNavigation } from '../../hooks/useDetailNavigation';
import { usePaymentSnapshot, type PaymentSnapshot } from '../../hooks/usePaymentSnapshot';
import { useRunAction } from '../../hooks/useRunAction';
import { useSubmission } from '../../hooks/useSubmission';
import type { RootScreenProps } from '../../navigation/routes';
import { recordPayment, setPaymentDeleted } from '../../services/paymentService';
import { useLocale, useToday } from '../../store/environmentStore';
import { useShowToast } from '../../store/toastStore';

const KIND_OPTIONS = PAYMENT_KINDS.map((value) => ({ value, label: PAYMENT_KIND_LABELS[value] }));

function PaymentEditorForm({
  title,
  snapshot,
}: {
  title: string;
  snapshot: PaymentSnapshot;
}): ReactElement {
  const { session, original } = snapshot;
  const navigation = useRootNavigation();
  const locale = useLocale();
  const today = useToday();
  const submission = useSubmission();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const resolver = useMemo(() => zodResolver(createPaymentFormSchema(locale)), [locale]);
  const form = useForm({ resolver, defaultValues: toPaymentFormValues(snapshot.draft, locale) });
  const [amount, kind, paidOn, method] = useWatch({
    control: form.control,
    name: ['amount', 'kind', 'paidOn', 'method'],
  });

  const submitForm = form.handleSubmit((draft) =>
    submission.submit(async (services) => {
      await recordPayment(services, { sessionId: session.id, original, draft });
      return navigation.goBack;
    }),
  );

  function deletePayment(paymentId: string): void {
    void submission.submit(async (services) => {
      await setPaymentDeleted(services, paymentId, true);
      showToast({
        message: 'Payment deleted',
        onUndo: () => runAction(() => setPaymentDeleted(services, paymentId, false)),
      });
      return navigation.goBack;
    });
  }

  return (
    <EditorLayout
      title={title}
      isDirty={form.formState.isDirty}
      submission={submission}
      onSave={submitForm}
    >
      <RowGroup>
        <Row
          isEmphasized
          title={session.displayTitle}
          subtitle={session.clientName}
          leading={<IconCircle name="camera" color={session.typeColor} />}
        />
      </RowGroup>
      <AmountField form={form} name="amount" label="Amount">
        <BalancePreview
          session={session}
          replacedAmount={original?.amount ?? 0}
          amountText={amount}
        />
      </AmountField>
      <SegmentedControl
        options={KIND_OPTIONS}
        selectedValue={kind}
        onChange={(value) => form.setValue('kind', value, { shouldDirty: true })}
      />
      <RowGroup>
        <PickerRow title="Date">
          <DateTimeField
            mode="date"
            label="Payment date"
            value={parseDateKey(paidOn)}
            onChange={(date) => form.setValue('paidOn', toDateKey(date), { shouldDirty: true })}
          />
        </PickerRow>
      </RowGroup>
      {paidOn > today && (
        <Notice
          icon="time-outline"
          title="This date is in the future. The payment still counts as received."
        />
      )}
      <TextField
        form={form}
        name="method"
        nextName="note"
        label="Method"
        placeholder="Choose below or type your own"
      >
        <ChipScroller>
          {COMMON_PAYMENT_METHODS.map((choice) => (
            <Chip
              key={choice}
              label={choice}
              isChecked={choice === method}
              onPress={() => form.setValue('method', choice, { shouldDirty: true })}
            />
          ))}
        </ChipScroller>
      </TextField>
      <TextField
        form={form}
        name="note"
        label="Note"
        placeholder="Invoice number, who paid…"
        multiline
      />
      {original && (
        <Button
          variant="danger"
          label="Delete payment"
          className="mt-2"
          onPress={() => deletePayment(original.id)}
        />
      )}
    </EditorLayout>
  );
}

export function PaymentEditorScreen({ route }: RootScreenProps<'PaymentEditor'>): ReactElement {
  const { sessionId, paymentId } = route.params;
  const title = paymentId ? 'Edit payment' : 'Record payment';
  const query = usePaymentSnapshot(sessionId, paymentId);
  if (!query.data) return <EditorFallback title={title} query={query} />;
  return <PaymentEditorForm title={title} snapshot={query.data} />;
}
