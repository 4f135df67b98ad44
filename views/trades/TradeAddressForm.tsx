// The address that the other side of a postal trade sends its pins to.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useSetTradeAddressMutation, type Address, type Trade } from '../../api/generated';
import { AddressFields } from '../../components/AddressFields';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Footer } from '../../components/Footer';
import { ErrorNotice, Notice, OfflineNotice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { SubmitButton } from '../../components/SubmitButton';

export function TradeAddressForm({ trade, initialAddress }: { trade: Trade; initialAddress: Address }) {
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useForm({ defaultValues: initialAddress });
  const [setTradeAddress, { error, isLoading, isSuccess }] = useSetTradeAddressMutation();
  const submitForm = handleSubmit((address) =>
    setTradeAddress({ tradeId: trade.id, tradeAddressInput: { address } }),
  );

  // Leaving waits for the render that turns the discard guard off.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  return (
    <>
      <ScrollBody>
        <Notice
          tone="muted"
          icon="lock-closed-outline"
          message={`Only ${trade.partnerSide.collector.displayName} sees this, and only until the trade ends.`}
        />
        <AddressFields control={control} />
      </ScrollBody>
      <Footer>
        <OfflineNotice />
        <ErrorNotice error={error} />
        <SubmitButton label="Save address" isLoading={isLoading} onPress={() => void submitForm()} />
      </Footer>
      <DiscardGuard isActive={formState.isDirty && !isSuccess} />
    </>
  );
}
