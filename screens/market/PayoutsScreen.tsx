// What I have earned, and the account that it is paid to.
import { XStack } from 'tamagui';
import { ALWAYS_REFETCH } from '../../api/cache';
import { useGetPayoutsQuery, useStartPayoutOnboardingMutation, type Payouts } from '../../api/generated';
import { AccountScreen, useSkipForGuest } from '../../components/AccountScreen';
import { Card } from '../../components/Card';
import { Footer } from '../../components/Footer';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice, Notice, OfflineNotice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { ScrollBody } from '../../components/ScrollBody';
import { RowsSkeleton } from '../../components/Skeleton';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/types';
import { formatPrice } from '../../utils/format';
import { useProcessorPage } from '../../views/market/useProcessorPage';

const ACCOUNT_NOTICES = {
  ready: { tone: 'success', icon: 'checkmark-circle-outline', message: 'Your payout account is connected.' },
  missing: {
    tone: 'warning',
    icon: 'wallet-outline',
    message: 'Connect a payout account before you ship your first order.',
  },
  incomplete: {
    tone: 'warning',
    icon: 'time-outline',
    message: 'Your payout account isn’t ready yet. It may need more details.',
  },
  unsupported: {
    tone: 'info',
    icon: 'globe-outline',
    message: 'We can’t send payouts to your country yet, so your listings are for trade only.',
  },
} as const;

function AmountCard({ label, amount, caption }: { label: string; amount: string; caption: string }) {
  return (
    <Card flexGrow={1} minWidth="45%" gap="$xxs">
      <Text variant="caption" weight="semibold">
        {label}
      </Text>
      <Text variant="subtitle">{amount}</Text>
      <Text variant="caption" secondary>
        {caption}
      </Text>
    </Card>
  );
}

function OnboardingFooter({ accountStatus }: Pick<Payouts, 'accountStatus'>) {
  const [startOnboarding, { isLoading, error }] = useStartPayoutOnboardingMutation();
  const openProcessorPage = useProcessorPage();

  async function connectAccount() {
    const { data } = await startOnboarding();
    if (data) await openProcessorPage(data.url);
  }

  if (accountStatus === 'ready' || accountStatus === 'unsupported') return null;
  return (
    <Footer>
      <OfflineNotice />
      <ErrorNotice error={error} />
      <SubmitButton
        label={accountStatus === 'missing' ? 'Connect a payout account' : 'Finish setting up'}
        isLoading={isLoading}
        onPress={() => void connectAccount()}
      />
    </Footer>
  );
}

export function PayoutsScreen({ navigation }: ScreenProps<'Payouts'>) {
  const query = useGetPayoutsQuery(undefined, { ...ALWAYS_REFETCH, ...useSkipForGuest() });
  return (
    <AccountScreen title="Payouts">
      <QueryView query={query} skeleton={<RowsSkeleton rowCount={3} />}>
        {({ accountStatus, currency, pendingCents, paidOutCents, feeBasisPoints }) => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <XStack gap="$md" flexWrap="wrap">
                <AmountCard
                  label="Pending"
                  amount={formatPrice(pendingCents, currency)}
                  caption="From open orders"
                />
                <AmountCard
                  label="Paid out"
                  amount={formatPrice(paidOutCents, currency)}
                  caption="Sent to your account"
                />
              </XStack>
              <Notice {...ACCOUNT_NOTICES[accountStatus]} />
              <Text secondary>
                You’re paid when the buyer confirms that the pins arrived, or 21 days after you ship them.{' '}
                {feeBasisPoints === 0
                  ? 'Lanyard takes no fee.'
                  : `Lanyard keeps ${feeBasisPoints / 100}% of each order.`}
              </Text>
              <RowGroup>
                <ListRow
                  icon="receipt-outline"
                  label="See your sales"
                  onPress={() => navigation.navigate('Orders', { role: 'seller' })}
                />
              </RowGroup>
            </ScrollBody>
            <OnboardingFooter accountStatus={accountStatus} />
          </>
        )}
      </QueryView>
    </AccountScreen>
  );
}
