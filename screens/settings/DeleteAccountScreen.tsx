// Says what deleting the account removes and keeps, and deletes it after a confirmation.
import { XStack } from 'tamagui';
import { useDeleteAccountMutation } from '../../api/generated';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Footer } from '../../components/Footer';
import { Icon, type IconName } from '../../components/Icon';
import { ErrorNotice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch } from '../../store/hooks';
import { endSession } from '../../store/session';

const SECTIONS: { title: string; icon: IconName; items: string[] }[] = [
  {
    title: 'What goes',
    icon: 'trash-outline',
    items: [
      'Your profile, collection, boards and wishlist',
      'Your listings, follows, scans and photos',
      'Your name and words in comments and messages',
    ],
  },
  {
    title: 'Open orders and trades',
    icon: 'cube-outline',
    items: [
      'Unpaid orders are cancelled and unshipped ones refunded',
      'Shipped orders run to completion',
      'Trades are cancelled, or go to a moderator once pins are sent',
    ],
  },
  {
    title: 'What stays',
    icon: 'archive-outline',
    items: [
      'Orders, for 7 years, for our accounts',
      'Past trades and ratings you gave, without your name',
      'Pins and photos you added to the catalog',
    ],
  },
];

export function DeleteAccountScreen() {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const confirmation = useDisclosure();
  const [deleteAccount, { error, isLoading }] = useDeleteAccountMutation();

  async function confirmDeletion() {
    if ((await deleteAccount()).error) return;
    dispatch(endSession());
    showToast({ message: 'Your account has been deleted.' });
  }

  return (
    <Screen>
      <StackHeader />
      <ScrollBody>
        <PageTitle title="Delete your account" subtitle="It takes effect at once and can’t be undone." />
        {SECTIONS.map(({ title, icon, items }) => (
          <RowGroup key={title} title={title}>
            {items.map((item) => (
              <XStack key={item} alignItems="center" gap="$md" paddingVertical="$md">
                <Icon name={icon} size="small" color="$textSecondary" />
                <Text variant="label" weight="regular" flex={1}>
                  {item}
                </Text>
              </XStack>
            ))}
          </RowGroup>
        ))}
      </ScrollBody>
      <Footer>
        <ErrorNotice error={error} />
        <Button
          label="Delete my account"
          variant="danger"
          isLoading={isLoading}
          onPress={confirmation.open}
        />
      </Footer>
      <ConfirmSheet
        {...confirmation.sheetProps}
        title="Delete everything?"
        message="Your collection can’t be brought back afterwards."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        onConfirm={() => void confirmDeletion()}
      />
    </Screen>
  );
}
