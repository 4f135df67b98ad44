// The rules that a collector accepts by setting up a profile.
import { XStack, YStack } from 'tamagui';
import { Icon } from '../../components/Icon';
import { PageTitle } from '../../components/PageTitle';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';

const RULES = [
  {
    icon: 'ribbon-outline',
    title: 'Real pins only',
    text: 'No counterfeits or scrappers. Use your own photos, show the back, and describe any flaws.',
  },
  {
    icon: 'cube-outline',
    title: 'Keep your word',
    text: 'Send what you sold or agreed to trade, promptly and well packed.',
  },
  {
    icon: 'card-outline',
    title: 'Pay in the app',
    text: 'Never ask for payment elsewhere. We can only refund orders placed here.',
  },
  {
    icon: 'heart-outline',
    title: 'Be kind',
    text: 'No harassment, threats, hate, spam or sexual content, and don’t share anyone’s private details.',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'Keep children safe',
    text: 'Anything that exploits or endangers a child is banned. Meet for trades in public places.',
  },
  {
    icon: 'flag-outline',
    title: 'Tell us',
    text: 'Report or block anyone who breaks these rules. Moderators remove content and suspend accounts.',
  },
] as const;

export function CommunityRulesScreen() {
  const { contactEmail } = useServices();
  return (
    <Screen>
      <StackHeader />
      <ScrollBody>
        <PageTitle title="Community rules" subtitle="Pin trading runs on trust." />
        <RowGroup>
          {RULES.map(({ icon, title, text }) => (
            <XStack key={title} gap="$md" paddingVertical="$md">
              <Icon name={icon} color="$link" />
              <YStack flex={1}>
                <Text weight="semibold">{title}</Text>
                <Text variant="label" weight="regular" secondary>
                  {text}
                </Text>
              </YStack>
            </XStack>
          ))}
        </RowGroup>
        <Text variant="caption" secondary centered selectable>
          Questions or appeals: {contactEmail}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
